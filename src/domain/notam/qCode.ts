/** Second and third letters of a Q-code (ICAO Doc 8400) that have a title of their own. */
const Q_SUBJECTS = [
  'AC',
  'AD',
  'AE',
  'AF',
  'AN',
  'AP',
  'AR',
  'AT',
  'AZ',
  'CA',
  'CD',
  'CG',
  'CP',
  'CS',
  'FA',
  'FF',
  'FM',
  'FP',
  'FU',
  'FW',
  'GW',
  'IC',
  'ID',
  'IG',
  'IL',
  'KK',
  'LA',
  'LC',
  'LE',
  'LP',
  'LT',
  'LX',
  'LY',
  'LZ',
  'MA',
  'MD',
  'MG',
  'MH',
  'MK',
  'MN',
  'MP',
  'MR',
  'MT',
  'MX',
  'NB',
  'ND',
  'NM',
  'NN',
  'NV',
  'OB',
  'OL',
  'PA',
  'PD',
  'PI',
  'PK',
  'PO',
  'RA',
  'RD',
  'RM',
  'RP',
  'RR',
  'RT',
  'SA',
  'SB',
  'SE',
  'SF',
  'SP',
  'ST',
  'WA',
  'WB',
  'WC',
  'WD',
  'WE',
  'WG',
  'WL',
  'WM',
  'WP',
  'WS',
  'WU',
  'WV',
  'WZ',
] as const;

/** The second letter alone, for every other subject. */
const Q_SUBJECT_GROUPS = [
  'A',
  'C',
  'F',
  'G',
  'I',
  'L',
  'M',
  'N',
  'O',
  'P',
  'R',
  'S',
  'W',
] as const;

/** Fourth and fifth letters that add something to the title. */
const Q_CONDITIONS = [
  'AH',
  'AK',
  'AP',
  'AS',
  'AU',
  'AW',
  'CA',
  'CD',
  'CF',
  'CG',
  'CH',
  'CS',
  'CT',
  'HW',
  'HX',
  'LB',
  'LC',
  'LL',
  'LN',
  'LP',
  'LS',
  'LT',
  'LV',
  'TT',
] as const;

export type QSubject =
  (typeof Q_SUBJECTS)[number] | (typeof Q_SUBJECT_GROUPS)[number];
export type QCondition = (typeof Q_CONDITIONS)[number];
export type QCodeParts = {
  subject: QSubject | null;
  condition: QCondition | null;
};

export function parseQCode(qCode: string | null): QCodeParts {
  const [, subjectCode = '', conditionCode] =
    /^Q([A-Z]{2})([A-Z]{2})$/.exec(qCode ?? '') ?? [];
  return {
    subject:
      Q_SUBJECTS.find(code => code === subjectCode) ??
      Q_SUBJECT_GROUPS.find(code => code === subjectCode[0]) ??
      null,
    condition: Q_CONDITIONS.find(code => code === conditionCode) ?? null,
  };
}
