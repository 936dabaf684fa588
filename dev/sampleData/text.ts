/** Removes diacritics, for identifiers and for the PDF standard fonts. */
export function convertToAscii(text: string): string {
  return text
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .replace(/ł/g, 'l')
    .replace(/Ł/g, 'L');
}

export function createSlug(text: string): string {
  return convertToAscii(text)
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-');
}
