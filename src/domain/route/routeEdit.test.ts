import fc from 'fast-check';

import type {Aircraft} from '@/domain/aircraft/aircraft';

import {type RouteHistory, recordRoute, redoEdit, undoEdit} from './history';
import {MAX_POINT_COUNT, MAX_UNDO_COUNT} from './limits';
import {resolvePerformance} from './performance';
import {
  type Route,
  type RoutePoint,
  createEmptyRoute,
  routeSchema,
} from './route';
import {type RouteEdit, applyRouteEdit} from './routeEdit';
import {createCoordinatePoint} from './routePoint';

const AIRCRAFT: Aircraft = {
  id: 'cessna',
  registration: 'SP-ABC',
  type: 'C152',
  cruiseKt: 95,
  defaultAltFt: 2500,
  silhouette: 'high-wing',
  createdAt: '2027-01-01T00:00:00Z',
  isDeleted: false,
};
const CONTEXT = {
  fleet: [AIRCRAFT],
  nowMs: Date.UTC(2027, 0, 12),
  newRouteId: 'new',
};

function createPoint(label: string): RoutePoint {
  return createCoordinatePoint(
    {lat: 45 + label.charCodeAt(0) / 10, lon: 20},
    label,
  );
}

/** Each character of `labels` is a point. */
function createRoute(labels: string, legAltitudesFt?: number[]): Route {
  const points = [...labels].map(createPoint);
  return {
    ...createEmptyRoute('route', 0),
    points,
    legAltitudesFt: legAltitudesFt ?? points.slice(1).map(() => 2000),
  };
}

function applyOrThrow(route: Route, edit: RouteEdit): Route {
  const result = applyRouteEdit(route, edit, CONTEXT);
  if (!result.ok) {
    throw new Error(`edit ${edit.type} was refused: ${result.refusal.code}`);
  }
  return result.route;
}

function summarizePath({points, legAltitudesFt}: Route): [string, number[]] {
  return [points.map(point => point.label).join(''), legAltitudesFt];
}

describe('applyRouteEdit', () => {
  it.each<[string, RouteEdit, string, number[]]>([
    [
      'gives an appended leg the default altitude',
      {type: 'appendPoints', points: [createPoint('X')]},
      'ABCDX',
      [1000, 4000, 3000, 2000],
    ],
    [
      'gives a prepended leg the default altitude',
      {type: 'insertPoint', index: 0, point: createPoint('X')},
      'XABCD',
      [2000, 1000, 4000, 3000],
    ],
    [
      'keeps the altitude on both halves of a split leg',
      {type: 'insertPoint', index: 2, point: createPoint('X')},
      'ABXCD',
      [1000, 4000, 4000, 3000],
    ],
    [
      'keeps the higher altitude of two joined legs',
      {type: 'deletePoint', index: 1},
      'ACD',
      [4000, 3000],
    ],
    [
      'removes the first leg with the first point',
      {type: 'deletePoint', index: 0},
      'BCD',
      [4000, 3000],
    ],
    [
      'removes the last leg with the last point',
      {type: 'deletePoint', index: 3},
      'ABC',
      [1000, 4000],
    ],
    [
      'keeps the altitudes of legs that survive a move',
      {type: 'movePoint', fromIndex: 0, toIndex: 1},
      'BACD',
      [1000, 4000, 3000],
    ],
    [
      'keeps the altitudes when a point is replaced',
      {type: 'replacePoint', index: 1, point: createPoint('X')},
      'AXCD',
      [1000, 4000, 3000],
    ],
    [
      'reverses the altitudes with the points',
      {type: 'reverse'},
      'DCBA',
      [3000, 4000, 1000],
    ],
    [
      'changes the altitude of one leg',
      {type: 'setLegAltitude', legIndex: 1, altitudeFt: 500},
      'ABCD',
      [1000, 500, 3000],
    ],
    [
      'changes the altitude of all legs',
      {type: 'setAllAltitudes', altitudeFt: 19500},
      'ABCD',
      [19500, 19500, 19500],
    ],
    [
      'keeps edited altitudes when the aircraft changes',
      {type: 'setAircraft', aircraftId: 'cessna'},
      'ABCD',
      [1000, 4000, 3000],
    ],
  ])('%s', (_name, edit, labels, legAltitudesFt) => {
    const route = applyOrThrow(createRoute('ABCD', [1000, 4000, 3000]), edit);
    expect(summarizePath(route)).toEqual([labels, legAltitudesFt]);
  });

  it.each<[RouteEdit, string]>([
    [
      {type: 'appendPoints', points: [createPoint('X'), createPoint('X')]},
      'consecutiveDuplicate',
    ],
    [{type: 'movePoint', fromIndex: 2, toIndex: 1}, 'consecutiveDuplicate'],
    [
      {type: 'setLegAltitude', legIndex: 0, altitudeFt: 499},
      'altitudeOutOfRange',
    ],
    [{type: 'setAllAltitudes', altitudeFt: 19501}, 'altitudeOutOfRange'],
    [{type: 'setOverrides', cruiseKt: 39, altitudeFt: null}, 'speedOutOfRange'],
    [
      {type: 'setOverrides', cruiseKt: 251, altitudeFt: null},
      'speedOutOfRange',
    ],
  ])('refuses edit %# with its cause', (edit, code) => {
    expect(applyRouteEdit(createRoute('ABA'), edit, CONTEXT)).toMatchObject({
      ok: false,
      refusal: {code},
    });
  });

  it('refuses point 51', () => {
    const route = createRoute('AB'.repeat(MAX_POINT_COUNT / 2));
    expect(
      applyRouteEdit(
        route,
        {type: 'appendPoints', points: [createPoint('X')]},
        CONTEXT,
      ),
    ).toEqual({
      ok: false,
      refusal: {code: 'tooManyPoints'},
    });
  });

  it('leaves A after deleting B from A–B–A', () => {
    expect(
      summarizePath(
        applyOrThrow(createRoute('ABA'), {type: 'deletePoint', index: 1}),
      ),
    ).toEqual(['A', []]);
  });

  it('moves unedited legs to the default altitude of a selected aircraft', () => {
    const route = applyOrThrow(createRoute('ABC'), {
      type: 'setAircraft',
      aircraftId: 'cessna',
    });
    expect(route.legAltitudesFt).toEqual([2500, 2500]);
  });

  it('gives a replaced route a new id, the same aircraft and its default altitude', () => {
    const {points} = createRoute('XYZ');
    const route = applyOrThrow(
      {...createRoute('AB'), aircraftId: 'cessna'},
      {
        type: 'replaceRoute',
        name: 'Imported',
        points,
        legAltitudesFt: [null, 3000],
      },
    );
    expect(route).toMatchObject({
      id: 'new',
      aircraftId: 'cessna',
      legAltitudesFt: [2500, 3000],
    });
  });

  it('returns the same route for an edit without effect', () => {
    const route = createRoute('AB');
    expect(
      applyOrThrow(route, {
        type: 'setLegAltitude',
        legIndex: 0,
        altitudeFt: 2000,
      }),
    ).toBe(route);
  });
});

describe('resolvePerformance', () => {
  const route = {...createRoute('AB'), aircraftId: 'cessna'};

  it('uses 100 kt and 2,000 ft without an aircraft', () => {
    expect(resolvePerformance(createRoute('AB'), [AIRCRAFT])).toEqual({
      aircraft: null,
      cruiseKt: 100,
      defaultAltitudeFt: 2000,
    });
  });

  it('prefers an override to the aircraft', () => {
    expect(
      resolvePerformance({...route, cruiseKtOverride: 80}, [AIRCRAFT]).cruiseKt,
    ).toBe(80);
  });

  it('keeps the values of a deleted aircraft', () => {
    expect(
      resolvePerformance(route, [{...AIRCRAFT, isDeleted: true}]),
    ).toMatchObject({cruiseKt: 95, defaultAltitudeFt: 2500});
  });
});

describe('any sequence of edits', () => {
  const stepArbitrary = fc.record({
    editIndex: fc.nat(12),
    firstIndex: fc.nat(),
    secondIndex: fc.nat(),
    point: fc.constantFrom(...'ABCDE').map(createPoint),
    altitudeFt: fc.integer({min: 0, max: 21000}),
  });
  type Step =
    typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
  const stepsArbitrary = fc.array(stepArbitrary, {
    maxLength: MAX_UNDO_COUNT,
    size: 'max',
  });
  const START: RouteHistory = {
    past: [],
    present: createRoute('ABC', [1500, 3500]),
    future: [],
  };

  function createEdit(
    {points}: Route,
    {editIndex, firstIndex, secondIndex, point, altitudeFt}: Step,
  ): RouteEdit {
    const index = firstIndex % points.length;
    const edits: RouteEdit[] = [
      {type: 'appendPoints', points: [point]},
      {type: 'insertPoint', index: firstIndex % (points.length + 1), point},
      {type: 'replacePoint', index, point},
      {type: 'deletePoint', index},
      {
        type: 'movePoint',
        fromIndex: index,
        toIndex: secondIndex % points.length,
      },
      {type: 'reverse'},
      {type: 'clear'},
      {type: 'setLegAltitude', legIndex: index, altitudeFt},
      {type: 'setAllAltitudes', altitudeFt},
      {type: 'setAircraft', aircraftId: 'cessna'},
      {type: 'setOverrides', cruiseKt: secondIndex % 300, altitudeFt},
      {type: 'setTakeOff', takeOffMs: secondIndex},
      {
        type: 'replaceRoute',
        name: '',
        points: createRoute('EDCBA').points,
        legAltitudesFt: [altitudeFt],
      },
    ];
    return edits[points.length === 0 ? editIndex % 2 : editIndex];
  }

  function applySteps(steps: Step[]): RouteHistory {
    return steps.reduce((history, step) => {
      const result = applyRouteEdit(
        history.present,
        createEdit(history.present, step),
        CONTEXT,
      );
      return result.ok ? recordRoute(history, result.route) : history;
    }, START);
  }

  it('keeps one valid altitude per leg', () => {
    fc.assert(
      fc.property(stepsArbitrary, steps => {
        const {past, present} = applySteps(steps);
        for (const route of [...past, present]) {
          expect(route.legAltitudesFt).toHaveLength(
            Math.max(0, route.points.length - 1),
          );
          expect(routeSchema.safeParse(route).success).toBe(true);
        }
      }),
      {seed: 2027},
    );
  });

  it('is undone to the start and redone to the end', () => {
    fc.assert(
      fc.property(stepsArbitrary, steps => {
        const edited = applySteps(steps);
        const undone = steps.reduce(undoEdit, edited);
        expect(undone.present).toEqual(createRoute('ABC', [1500, 3500]));
        expect(steps.reduce(redoEdit, undone)).toEqual(edited);
      }),
      {seed: 2027},
    );
  });
});
