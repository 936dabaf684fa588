import fc from 'fast-check';

import {decodeMetar} from './decodeMetar';
import {decodeTaf} from './decodeTaf';
import {isWorseCategory} from './flightCategory';
import {buildForecastTimeline} from './forecast';
import {summarizeMetar} from './summarizeMetar';

const PARAMETERS = {seed: 20270111, numRuns: 1000};
const REFERENCE_MS = Date.parse('2027-01-12T06:00:00Z');

function padNumber(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

function encodeTemperature(degrees: number): string {
  return (degrees < 0 ? 'M' : '') + padNumber(Math.abs(degrees), 2);
}

const observationArbitrary = fc.record({
  windDirectionDeg: fc.integer({min: 1, max: 36}).map(tens => tens * 10),
  windSpeedKt: fc.integer({min: 1, max: 99}),
  visibilityM: fc.integer({min: 0, max: 90}).map(hundreds => hundreds * 100),
  ceilingFt: fc.integer({min: 0, max: 200}).map(hundreds => hundreds * 100),
  temperatureC: fc.integer({min: -40, max: 45}),
  dewPointC: fc.integer({min: -40, max: 30}),
  qnhHpa: fc.integer({min: 940, max: 1060}),
});
type Observation =
  typeof observationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function encodeObservation(observation: Observation): string[] {
  return [
    `${padNumber(observation.windDirectionDeg, 3)}${padNumber(observation.windSpeedKt, 2)}KT`,
    padNumber(observation.visibilityM, 4),
    `BKN${padNumber(observation.ceilingFt / 100, 3)}`,
    `${encodeTemperature(observation.temperatureC)}/${encodeTemperature(observation.dewPointC)}`,
    `Q${padNumber(observation.qnhHpa, 4)}`,
  ];
}

const tokenArbitrary = fc.oneof(
  fc.constantFrom(
    'BECMG',
    'TEMPO',
    'PROB30',
    'CAVOK',
    '9999',
    '0400N',
    '220V280',
    'BKN008',
    '-SHRA',
    'NSC',
    '//////',
  ),
  fc.stringMatching(/^(12[01]\d\/12[012]\d|FM12[012]\d00)$/),
  fc.stringMatching(/^[A-Z0-9/+-]{5,10}$/),
);

const changeArbitrary = fc
  .tuple(
    fc.constantFrom('TEMPO', 'PROB30', 'PROB40 TEMPO', 'BECMG'),
    fc.integer({min: 6, max: 20}),
    fc.integer({min: 1, max: 4}),
    observationArbitrary,
  )
  .map(([keyword, hour, durationHours, observation]) =>
    [
      keyword,
      `12${padNumber(hour, 2)}/12${padNumber(hour + durationHours, 2)}`,
      ...encodeObservation(observation).slice(0, 3),
    ].join(' '),
  );

describe('METAR decoder properties', () => {
  it('returns the values that were encoded', () => {
    fc.assert(
      fc.property(observationArbitrary, observation => {
        const metar = decodeMetar(
          `EPWA 120600Z ${encodeObservation(observation).join(' ')}`,
          REFERENCE_MS,
        );
        expect(summarizeMetar(metar)).toMatchObject({
          ...observation,
          unrecognizedTokens: [],
        });
      }),
      PARAMETERS,
    );
  });

  it('reports a group with a doubled or dropped character, and gives no wrong value', () => {
    fc.assert(
      fc.property(
        observationArbitrary,
        fc.nat(4),
        fc.nat(),
        fc.boolean(),
        (observation, tokenIndex, offset, isDoubled) => {
          const tokens = encodeObservation(observation);
          const token = tokens[tokenIndex];
          const index = offset % token.length;
          // Without its M, a temperature is still a valid group.
          fc.pre(isDoubled || token[index] !== 'M');
          tokens[tokenIndex] =
            token.slice(0, isDoubled ? index + 1 : index) +
            token.slice(isDoubled ? index : index + 1);

          const summary = summarizeMetar(
            decodeMetar(`EPWA 120600Z ${tokens.join(' ')}`, REFERENCE_MS),
          );

          expect(summary.unrecognizedTokens).toEqual([tokens[tokenIndex]]);
          for (const [name, value] of Object.entries(observation)) {
            expect([value, null]).toContain(summary[name as keyof Observation]);
          }
        },
      ),
      PARAMETERS,
    );
  });

  it('keeps every token of an arbitrary body, in order', () => {
    fc.assert(
      fc.property(fc.array(tokenArbitrary), tokens => {
        const {groups, trends} = decodeMetar(
          `EPWA 120600Z ${tokens.join(' ')}`,
          REFERENCE_MS,
        );
        expect([
          ...groups.map(group => group.token),
          ...trends.flatMap(trend => [
            trend.kind,
            ...trend.groups.map(group => group.token),
          ]),
        ]).toEqual(tokens);
      }),
      PARAMETERS,
    );
  });

  it('keeps arbitrary text as the raw report without throwing', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary'}), raw => {
        expect(decodeMetar(raw, REFERENCE_MS).raw).toBe(raw);
        expect(decodeTaf(raw, REFERENCE_MS).raw).toBe(raw);
      }),
      PARAMETERS,
    );
  });
});

describe('TAF decoder properties', () => {
  it('covers the validity without gaps, whatever the body holds', () => {
    fc.assert(
      fc.property(
        fc.array(fc.oneof(tokenArbitrary, changeArbitrary)),
        parts => {
          const taf = decodeTaf(
            `TAF EPWA 120500Z 1206/1224 ${parts.join(' ')}`,
            REFERENCE_MS,
          );
          const timeline = buildForecastTimeline(taf);
          expect([
            ...timeline.map(segment => segment.fromMs),
            taf.validity?.toMs,
          ]).toEqual([
            taf.validity?.fromMs,
            ...timeline.map(segment => segment.toMs),
          ]);
          expect(timeline.every(segment => segment.fromMs < segment.toMs)).toBe(
            true,
          );
        },
      ),
      PARAMETERS,
    );
  });

  it('is never better at the start of a change than the change itself', () => {
    fc.assert(
      fc.property(
        fc.array(changeArbitrary, {minLength: 1, maxLength: 5}),
        fc.nat(),
        (changes, offset) => {
          const sortedChanges = [...changes].sort(
            (a, b) =>
              Number(/12(\d\d)\//.exec(a)?.[1]) -
              Number(/12(\d\d)\//.exec(b)?.[1]),
          );
          const taf = decodeTaf(
            `TAF EPWA 120500Z 1206/1224 CAVOK ${sortedChanges.join(' ')}`,
            REFERENCE_MS,
          );
          const change = taf.changes[offset % changes.length];
          const {category} = decodeMetar(
            `EPWA 120600Z ${change.groups.map(group => group.token).join(' ')}`,
            REFERENCE_MS,
          );
          const [segment] = buildForecastTimeline(taf).filter(
            ({toMs}) => toMs > (change.period?.fromMs ?? 0),
          );

          expect(taf.unrecognizedTokens).toEqual([]);
          expect(
            isWorseCategory(
              category,
              segment.temporaryCategory ?? segment.prevailingCategory,
            ),
          ).toBe(false);
        },
      ),
      PARAMETERS,
    );
  });
});
