import {decodeMetar} from '@/domain/weather/decodeMetar';
import {
  summarizeMetar,
  type MetarSummary,
} from '@/domain/weather/summarizeMetar';

/** Accepts a report with or without its station and time. The category ignores the report's age. */
export default function inspectMetar(text: string): MetarSummary {
  if (/^\s*TAF\b/i.test(text)) {
    throw new Error('This is a TAF, not a METAR.');
  }
  const metar = decodeMetar(text, Date.now());
  const hasContent =
    metar.issuedMs !== null ||
    metar.flags.includes('NIL') ||
    metar.groups.some(group => group.kind !== 'UNRECOGNIZED');
  if (!hasContent) {
    throw new Error(
      'This is not a METAR: none of its groups can be read. Example: EPWA 111230Z 27009KT 9999 BKN035 12/05 Q1018',
    );
  }
  return summarizeMetar(metar);
}
