import {foldText} from '@/domain/text';

/** Splits `text` into lower-case words without diacritics or leading zeros. */
export function normalizeWords(text: string): string[] {
  return foldText(text)
    .replace(/(^|\D)0+/g, '$1')
    .split(/[^a-z0-9\u00df-\u052f]+/)
    .filter(word => word !== '');
}

/** "TSA 02" and "tsa2" have the same key. */
export function createKey(text: string): string {
  return normalizeWords(text).join('');
}

/** One key from each word to the end, so that a query can start at any word. */
export function createWordKeys(text: string): string[] {
  const words = normalizeWords(text);
  return words.map((_, index) => words.slice(index).join(''));
}
