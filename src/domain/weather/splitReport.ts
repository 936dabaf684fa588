import {parseReportTimeMs} from './reportTime';

const REPORT_FLAGS = ['SPECI', 'AUTO', 'COR', 'AMD', 'NIL', 'CNL'] as const;
export type ReportFlag = (typeof REPORT_FLAGS)[number];

export type ReportHeader = {
  station: string | null;
  /** The observation or issue time; null when the report has none that can be read. */
  issuedMs: number | null;
  flags: ReportFlag[];
  /** The text after `RMK`, never decoded. */
  remarks: string | null;
};

/** Wind shear is the only group that contains spaces. */
const TOKEN_PATTERN = /WS ALL RWY(?= |$)|WS R\S+|\S+/g;
const STATION_PATTERN = /^[A-Z][A-Z0-9]{3}$/;

function isReportFlag(token: string): token is ReportFlag {
  return (REPORT_FLAGS as readonly string[]).includes(token);
}

/** Separates the parts that METAR and TAF share from the tokens of the body. */
export function splitReport(
  raw: string,
  referenceMs: number,
): {header: ReportHeader; bodyTokens: string[]} {
  const allTokens: string[] =
    raw
      .toUpperCase()
      .replace(/[\s=]+/g, ' ')
      .match(TOKEN_PATTERN) ?? [];
  const remarksIndex = allTokens.indexOf('RMK');
  const tokens =
    remarksIndex < 0 ? allTokens : allTokens.slice(0, remarksIndex);
  const bodyTokens = tokens.filter(
    token => token !== 'METAR' && token !== 'TAF' && !isReportFlag(token),
  );

  const station = STATION_PATTERN.test(bodyTokens[0] ?? '')
    ? bodyTokens.shift()
    : null;
  const timeDigits = /^(\d{6})Z$/.exec(bodyTokens[0] ?? '')?.[1];
  const issuedMs = timeDigits
    ? parseReportTimeMs(timeDigits, referenceMs)
    : null;
  return {
    header: {
      station: station ?? null,
      issuedMs,
      flags: REPORT_FLAGS.filter(flag => tokens.includes(flag)),
      remarks:
        remarksIndex < 0 ? null : allTokens.slice(remarksIndex + 1).join(' '),
    },
    bodyTokens: issuedMs === null ? bodyTokens : bodyTokens.slice(1),
  };
}

/** Splits `tokens` before each one that starts a section. The first section can be empty. */
export function splitSections(
  tokens: readonly string[],
  isSectionStart: (token: string, previousToken: string) => boolean,
): [string[], ...string[][]] {
  let section: string[] = [];
  const sections: [string[], ...string[][]] = [section];
  tokens.forEach((token, index) => {
    if (isSectionStart(token, tokens[index - 1] ?? '')) {
      section = [];
      sections.push(section);
    }
    section.push(token);
  });
  return sections;
}
