import {toInstant} from '@/domain/time';
import type {Activation} from '@/generated';

import {
  createActivation,
  createUsePlan,
  createZone,
  toTimeMs,
  toUtc,
} from '../../../test/fixtures/airspace';
import {getZoneActivity, type ZoneActivity} from './activity';
import {buildPlanTimeline, parsePlans} from './plans';
import type {AirspaceZone} from './zone';

const RESERVED = [createActivation('08:00', '12:00')];

/** `activations` null: no plan is held. */
function getActivity(
  fields: Partial<AirspaceZone>,
  activations: Activation[] | null,
  time = '10:00',
): ZoneActivity {
  const timeline = buildPlanTimeline(
    parsePlans(activations ? [createUsePlan({activations})] : []),
    null,
  );
  return getZoneActivity(
    createZone(fields),
    timeline,
    toInstant(toTimeMs(time)),
  );
}

it.each(['CTR', 'MATZ', 'TMA', 'P', 'R', 'RMZ', 'TMZ', 'ADIZ'] as const)(
  'keeps a %s active without activations',
  type => {
    expect(getActivity({type}, [])).toMatchObject({
      state: 'ACTIVE',
      reason: 'ALWAYS_ACTIVE',
    });
  },
);

it.each(['TSA', 'TRA', 'MRT', 'ATZ'] as const)(
  'makes a %s follow the use plan',
  type => {
    expect(
      [RESERVED, [], null].map(
        activations => getActivity({type}, activations).state,
      ),
    ).toEqual(['ACTIVE', 'INACTIVE', 'UNKNOWN']);
  },
);

it('starts an activation at its start and ends it at its end', () => {
  expect(
    ['07:59', '08:00', '11:59', '12:00'].map(
      time => getActivity({}, RESERVED, time).state,
    ),
  ).toEqual(['INACTIVE', 'ACTIVE', 'ACTIVE', 'INACTIVE']);
});

it('makes a D zone active when reserved, else unknown', () => {
  expect(getActivity({type: 'D'}, RESERVED).state).toBe('ACTIVE');
  expect(getActivity({type: 'D'}, [])).toMatchObject({
    state: 'UNKNOWN',
    reason: 'PUBLISHED_HOURS',
  });
});

it('makes another type an advisory unless a plan reserves it', () => {
  expect(
    [[], null, RESERVED].map(
      activations => getActivity({type: 'OTHER'}, activations).state,
    ),
  ).toEqual(['ADVISORY', 'ADVISORY', 'ACTIVE']);
});

it.each(['FIR', 'FIS'] as const)('treats a %s as information', type => {
  expect(getActivity({type}, RESERVED)).toMatchObject({
    state: 'INFORMATION',
    volumes: [],
  });
});

it.each([
  ['ENDED', {activeUntilUtc: toUtc('09:00')}],
  ['NOT_STARTED', {activeFromUtc: toUtc('11:00')}],
])(
  'makes an always active zone unknown when its validity is %s',
  (validity, fields) => {
    expect(getActivity({type: 'R', ...fields}, [])).toMatchObject({
      state: 'UNKNOWN',
      validity,
    });
  },
);

it("keeps following the plan outside a TRA's validity", () => {
  expect(
    getActivity({type: 'TRA', activeUntilUtc: toUtc('09:00')}, RESERVED),
  ).toMatchObject({state: 'ACTIVE', validity: 'ENDED'});
});

it('activates a NOTAM area in its periods only, with or without a plan', () => {
  const fields = {
    type: 'R' as const,
    notam: {
      id: 'D0001/27',
      qCode: 'QRTCA',
      outline: 'EXACT',
      periods: [{fromMs: toTimeMs('09:00'), toMs: toTimeMs('11:00')}],
    },
  };
  expect(
    ['10:00', '12:00'].map(time => getActivity(fields, null, time).state),
  ).toEqual(['ACTIVE', 'INACTIVE']);
});
