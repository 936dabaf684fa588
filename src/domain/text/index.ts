/** Lower-case text without diacritics. Unicode normalisation does not decompose "ł", so it is replaced separately. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ł/g, 'l');
}

/** Compares by code unit; `localeCompare` is slow on Hermes. */
export function compareCodes(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}
