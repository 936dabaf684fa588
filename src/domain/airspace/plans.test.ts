import {toInstant} from '@/domain/time';
import type {PlanType, UsePlan} from '@/generated';

import {
  createActivation,
  createStrip,
  createUsePlan,
  createZone,
  toTimeMs,
  toUtc,
} from '../../../test/fixtures/airspace';
import {mergeZones} from './mergeZones';
import {
  buildPlanTimeline,
  getLastPlanChangeMs,
  getPlanOptions,
  getPlanView,
  getReservations,
  parsePlans,
  type PlanOption,
  selectPlanOption,
} from './plans';

const AUP = createUsePlan({activations: [createActivation('07:00', '12:00')]});
const UUP = createUsePlan({
  planType: 'UUP',
  validFromUtc: toUtc('09:00'),
  updatedUtc: toUtc('08:00'),
});
const NEXT_AUP = createUsePlan({planType: 'NEXT_AUP'}, 1);

function selectOption(
  usePlans: UsePlan[],
  chosen: PlanType | null,
  nowMs: number,
): PlanOption {
  return selectPlanOption(
    getPlanOptions(parsePlans(usePlans), nowMs),
    chosen,
    nowMs,
  );
}

describe('plan selection', () => {
  it('selects the newest plan that covers now until the pilot chooses', () => {
    expect(
      selectOption([AUP, UUP, NEXT_AUP], null, toTimeMs('10:00')).planType,
    ).toBe('UUP');
  });

  it('keeps the AUP until the validity of the UUP starts', () => {
    expect(selectOption([AUP, UUP], null, toTimeMs('08:30'))).toMatchObject({
      planType: 'AUP',
      isSuperseded: false,
    });
  });

  it('marks a chosen AUP as superseded by a UUP in force', () => {
    expect(selectOption([AUP, UUP], 'AUP', toTimeMs('10:00'))).toMatchObject({
      planType: 'AUP',
      isSuperseded: true,
    });
  });

  it.each(['UUP', 'NEXT_AUP'] as const)(
    'has no plan for an unpublished %s',
    planType => {
      expect(selectOption([AUP], planType, toTimeMs('10:00'))).toMatchObject({
        planType,
        plan: null,
      });
    },
  );

  it("makes yesterday's Next AUP the AUP at 06:01Z", () => {
    const options = getPlanOptions(
      parsePlans([AUP, UUP, NEXT_AUP]),
      toTimeMs('06:01', 1),
    );
    expect(options.map(({plan}) => plan?.fromMs)).toEqual([
      toTimeMs('06:00', 1),
      undefined,
      undefined,
    ]);
  });

  it.each(['05:59', '06:00', '08:59', '09:00', '23:00'])(
    'has the same options at %s as at the last plan change',
    time => {
      const plans = parsePlans([AUP, UUP, NEXT_AUP]);
      expect(
        getPlanOptions(plans, getLastPlanChangeMs(plans, toTimeMs(time))),
      ).toEqual(getPlanOptions(plans, toTimeMs(time)));
    },
  );
});

describe('plan timeline', () => {
  const plans = parsePlans([AUP, UUP, NEXT_AUP]);

  it('lets the UUP cancel a reservation from the start of its validity', () => {
    const timeline = buildPlanTimeline(plans, null);
    expect(
      getReservations(timeline, 'zone', toInstant(toTimeMs('08:00'))),
    ).toHaveLength(1);
    expect(
      getReservations(timeline, 'zone', toInstant(toTimeMs('10:00'))),
    ).toHaveLength(0);
  });

  it('uses the selected plan for the time that it covers', () => {
    const timeline = buildPlanTimeline(
      plans,
      getPlanOptions(plans, toTimeMs('10:00'))[0].plan,
    );
    expect(
      getReservations(timeline, 'zone', toInstant(toTimeMs('10:00'))),
    ).toHaveLength(1);
  });

  it('shows a selected Next AUP over its whole validity', () => {
    const {window} = getPlanView(
      selectOption([AUP, NEXT_AUP], 'NEXT_AUP', toTimeMs('10:00')),
      toInstant(toTimeMs('10:00')),
    );
    expect(window).toEqual({
      fromMs: toTimeMs('06:00', 1),
      toMs: toTimeMs('06:00', 2) - 1,
    });
  });
});

describe('mergeZones', () => {
  it("prefers a plan's geometry to the published one", () => {
    const planZone = createZone({geometry: createStrip(5, 6)});
    expect(
      mergeZones(
        [createZone()],
        parsePlans([createUsePlan({zones: [planZone]})]),
      ),
    ).toEqual([planZone]);
  });

  it('adds a zone known only to a plan', () => {
    const plans = parsePlans([
      createUsePlan({zones: [createZone({id: 'plan-only'})]}),
    ]);
    expect(mergeZones([createZone()], plans).map(zone => zone.id)).toEqual([
      'zone',
      'plan-only',
    ]);
  });
});
