import type {SourceHealth} from '@/generated';

/** The sources of `/health`, by the translation key of the row that shows them. */
export const SOURCE_GROUPS = [
  {key: 'airspace', sources: ['zones', 'aerodromes', 'navpoints']},
  {key: 'usePlans', sources: ['aup', 'uup', 'next_aup']},
  {key: 'weather', sources: ['metar', 'taf']},
  {key: 'hazards', sources: ['sigmet', 'gamet', 'sigwx']},
  {key: 'notams', sources: ['notams']},
  {key: 'aip', sources: ['aip']},
  {key: 'terrain', sources: ['terrain']},
  {key: 'fuel', sources: ['fuel']},
] as const;

export interface GroupStatus {
  /** The oldest time in the group; `null` if any of its sources has never been fetched. */
  asOfMs: number | null;
  isFailing: boolean;
}

export function getGroupStatus(
  sourceNames: readonly string[],
  sources: readonly SourceHealth[],
): GroupStatus {
  const members = sourceNames.map(name =>
    sources.find(({source}) => source === name),
  );
  const times = members.flatMap(member =>
    member?.asOfUtc ? [Date.parse(member.asOfUtc)] : [],
  );
  return {
    asOfMs: times.length === members.length ? Math.min(...times) : null,
    isFailing: members.some(member => Boolean(member?.lastError)),
  };
}
