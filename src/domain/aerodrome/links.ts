/** Link data comes from third parties, so no other scheme is ever opened. */
export function isWebUrl(url: string): boolean {
  return /^https?:\/\/[^\s/]/i.test(url);
}

/** `https://www.example.org/a` becomes `example.org`. */
export function getDisplayHost(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '').split(/[/?#]/)[0];
}

/** Dials the first number in text such as `AFIS: +48 (22) 000-20-14, ext. 5`. `null` if there is none. */
export function getPhoneUrl(text: string): string | null {
  const number = /\+?\(?\d[\d\s().-]{5,}\d/.exec(text.replace('(0)', ''))?.[0];
  return number === undefined ? null : `tel:${number.replace(/[^\d+]/g, '')}`;
}
