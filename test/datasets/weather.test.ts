import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import type {WeatherLocale} from '@/components/weather/describeGroup';
import {describeMetar, describeTaf} from '@/components/weather/describeReport';
import {decodeMetar} from '@/domain/weather/decodeMetar';
import {decodeTaf} from '@/domain/weather/decodeTaf';
import {buildForecastTimeline} from '@/domain/weather/forecast';
import {summarizeSigmet} from '@/domain/weather/sigmets';
import {summarizeMetar} from '@/domain/weather/summarizeMetar';

import {createWeatherLocale} from '../fixtures/weatherLocale';

interface Message {
  raw: string;
  issued_utc?: string | null;
  invalid_tokens?: string[];
  reference?: Record<string, string | number | null>;
}

/** For records without a month: January and its neighbours contain every day number. */
const DEFAULT_REFERENCE_UTC = '2027-01-15T00:00:00Z';
const HEADER_TOKEN_PATTERN =
  /^(METAR|SPECI|TAF|AUTO|COR|AMD|NIL|CNL|EP[A-Z]{2}|\d{6}Z)$/;
const CHANGE_TOKEN_PATTERN = /^(BECMG|TEMPO|PROB[34]0|\d{4}\/\d{4})$/;

function readMessages(...names: string[]): Message[] {
  return names.flatMap(name =>
    readFileSync(
      join(process.env.DATASET_DIRECTORY!, 'messages', `${name}.jsonl`),
      'utf8',
    )
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  );
}

function getReferenceMs(message: Message): number {
  return Date.parse(message.issued_utc ?? DEFAULT_REFERENCE_UTC);
}

function listBodyTokens(raw: string): string[] {
  return raw
    .split(' RMK')[0]
    .split(/[\s=]+/)
    .filter(
      token =>
        token !== '' &&
        !HEADER_TOKEN_PATTERN.test(token) &&
        !CHANGE_TOKEN_PATTERN.test(token),
    );
}

function decodeMessages<Report>(
  messages: Message[],
  decode: (raw: string, referenceMs: number) => Report,
) {
  return messages.map(message => ({
    message,
    report: decode(message.raw, getReferenceMs(message)),
  }));
}

const metars = decodeMessages(
  readMessages('metar-poland-civil', 'metar-poland-military'),
  decodeMetar,
);
const tafs = decodeMessages(readMessages('taf-poland'), decodeTaf);
const malformedMetars = decodeMessages(
  readMessages('metar-malformed'),
  decodeMetar,
);
const malformedTafs = decodeMessages(readMessages('taf-malformed'), decodeTaf);

function listDescriptions(locale: WeatherLocale): string[] {
  return [
    ...[...metars, ...malformedMetars].map(({report}) =>
      describeMetar(report, locale),
    ),
    ...[...tafs, ...malformedTafs].flatMap(({report}) =>
      describeTaf(report, locale).map(line => line.text),
    ),
  ];
}

describe('archived METARs and TAFs', () => {
  it('decodes all 1,537 reports, except a second wind and a period that ends before it starts', () => {
    const reports = [...metars, ...tafs].map(({report}) => report);
    expect(reports).toHaveLength(1537);
    expect(reports.flatMap(report => report.unrecognizedTokens)).toEqual([
      '22006KT',
      'TEMPO',
      '0823/0806',
    ]);
  });

  it('loses no token', () => {
    for (const {report} of [...metars, ...tafs]) {
      const sections = [
        report,
        ...('trends' in report ? report.trends : report.changes),
      ];
      expect(
        sections
          .flatMap(section => section.groups.map(group => group.token))
          .filter(token => !CHANGE_TOKEN_PATTERN.test(token)),
      ).toEqual(listBodyTokens(report.raw));
    }
  });

  it.each(['en', 'pl'] as const)(
    'has a complete description of each in %s',
    language => {
      const incompleteDescriptions = listDescriptions(
        createWeatherLocale(language),
      ).filter(text => /\{\{|undefined|null|NaN|[a-z]\.[a-zA-Z]/.test(text));
      expect(incompleteDescriptions).toEqual([]);
    },
  );

  it("agrees with the upstream feed's wind and temperatures", () => {
    const referencedMetars = metars.filter(({message}) => message.reference);
    expect(referencedMetars.length).toBeGreaterThan(0);
    for (const {message, report} of referencedMetars) {
      const summary = summarizeMetar(report);
      const values: Record<string, number | null> = {
        // The feed writes a variable direction as 0.
        wind_dir_degrees: summary.windDirectionDeg ?? 0,
        wind_speed_kt: summary.windSpeedKt,
        temp_c: summary.temperatureC,
        dewpoint_c: summary.dewPointC,
      };
      for (const name of Object.keys(values).filter(
        key => typeof message.reference![key] === 'number',
      )) {
        expect([report.raw, name, values[name]]).toEqual([
          report.raw,
          name,
          message.reference![name] || 0,
        ]);
      }
    }
  });

  it('has a timeline for every TAF that is neither NIL nor cancelled', () => {
    const withoutTimeline = tafs.filter(
      ({report}) => buildForecastTimeline(report).length === 0,
    );
    expect(
      withoutTimeline
        .map(({report}) => report.raw)
        .filter(raw => !/NIL|CNL/.test(raw)),
    ).toEqual([]);
  });
});

describe('malformed METARs and TAFs', () => {
  it.each([...malformedMetars, ...malformedTafs])(
    'shows the damaged tokens of $message.raw',
    ({message, report}) => {
      expect(report.unrecognizedTokens).toEqual(
        expect.arrayContaining(message.invalid_tokens!),
      );
    },
  );
});

describe('archived SIGMETs', () => {
  it('reads the hazard that the upstream feed gives', () => {
    const sigmets = readMessages('sigmet-epww', 'sigmet-neighbouring-firs');
    expect(
      sigmets.map(({raw}) =>
        summarizeSigmet(raw).hazard?.replace('TSGR', 'TS'),
      ),
    ).toEqual(
      sigmets.map(({reference}) =>
        String(reference!.hazard).replace('TSGR', 'TS'),
      ),
    );
  });
});
