export const CODE_LENGTH = 6;

const PASTED_CODE_PATTERN = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/;

/** Returns the digits typed so far, or the code inside pasted text such as "123 456" or the mail's whole sentence. */
export function extractCode(text: string): string {
  const match = PASTED_CODE_PATTERN.exec(text);
  return match
    ? `${match[1]}${match[2]}`
    : text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
