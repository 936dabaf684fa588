import {
  type AnalysisInput,
  analyzeRoute,
  shiftLegs,
} from '@/domain/routeAnalysis';

import {
  createActivation,
  createFlightInput,
  createStrip,
  createUsePlan,
  createZone,
  getNorthOfOrigin,
  toTimeMs,
} from '../../../test/fixtures/airspace';
import {buildTimeStrip, findFreeSlot} from './timeStrip';

const NOW_MS = toTimeMs('08:10');

function createInput(
  usePlans = [
    createUsePlan({
      activations: [
        createActivation('09:00', '14:00'),
        createActivation('15:00', '16:00', {zoneId: 'unlocated'}),
      ],
    }),
  ],
): AnalysisInput {
  const zones = [
    createZone(),
    createZone({
      id: 'near',
      type: 'TMA',
      lowerFt: 2200,
      lowerRef: 'AMSL',
      activeUntilUtc: '2027-01-12T18:00:00Z',
    }),
    createZone({id: 'unreserved', geometry: createStrip(35, 40)}),
  ];
  return createFlightInput({zones, usePlans});
}

it('starts now and continues on the half hours', () => {
  const timesMs = buildTimeStrip(createInput(), NOW_MS).map(
    slot => slot.takeOffMs,
  );
  expect(timesMs.slice(0, 3)).toEqual([
    NOW_MS,
    toTimeMs('08:30'),
    toTimeMs('09:00'),
  ]);
});

it('ends with the last flight that lands within the plans', () => {
  const slots = buildTimeStrip(
    createFlightInput({
      usePlans: [createUsePlan(), createUsePlan({}, 1)],
      positions: [0, 60].map(getNorthOfOrigin),
    }),
    NOW_MS,
  );
  expect(slots[slots.length - 1].takeOffMs).toBe(toTimeMs('05:00', 2));
});

it('has no slot without a plan', () => {
  expect(buildTimeStrip(createInput([]), NOW_MS)).toEqual([]);
});

it('has no slot without zones', () => {
  expect(buildTimeStrip(createFlightInput({zones: null}), NOW_MS)).toEqual([]);
});

it('finds the take-off from which a TSA is free', () => {
  const slots = buildTimeStrip(createInput(), NOW_MS);
  expect(findFreeSlot(slots, 'zone', toTimeMs('10:00'))?.takeOffMs).toBe(
    toTimeMs('14:00'),
  );
});

it('agrees with the full route check in every slot', () => {
  const input = createInput();
  const slots = buildTimeStrip(input, NOW_MS);
  expect(slots.some(slot => slot.conflictZoneIds.size > 0)).toBe(true);
  for (const {takeOffMs, ...result} of slots) {
    const legs = shiftLegs(input.legs, takeOffMs - input.legs[0].startMs);
    expect(analyzeRoute({...input, legs})).toMatchObject(result);
  }
});
