import type {Size} from './viewport';

/** Labels are laid out before they are drawn, so the layout and the views share these sizes. */
export const LABEL_FONT_SIZE = 11;
export const LABEL_LINE_HEIGHT = 14;
export const ROUTE_LABEL_FONT_SIZE = 12;
const ROUTE_LABEL_HEIGHT = 22;
export const BADGE_FONT_SIZE = 9;
export const BADGE_GAP = 2;
export const FUEL_BADGE_SIZE = 14;
export const SYMBOL_SIZE = 24;

const HALO_PADDING = 4;
const BADGE_PADDING = 7;
const ROUTE_LABEL_PADDING = 14;
const MAX_LABEL_LENGTH = 18;

const WIDE_CHARACTERS = 'MWmw@…';
const NARROW_CHARACTERS = 'Iijlłtfr.,:/()- ';

/** An upper estimate for Pretendard SemiBold, in em. */
function getCharacterWidth(character: string): number {
  if (WIDE_CHARACTERS.includes(character)) {
    return 0.96;
  }
  if (NARROW_CHARACTERS.includes(character)) {
    return 0.36;
  }
  return character === character.toLowerCase() ? 0.62 : 0.68;
}

/** The same labels are measured after every pan and route edit. */
const widthsEmByText = new Map<string, number>();

function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = widthsEmByText.get(text);
  if (widthEm === undefined) {
    widthEm = [...text].reduce(
      (sum, character) => sum + getCharacterWidth(character),
      0,
    );
    widthsEmByText.set(text, widthEm);
  }
  return Math.ceil(widthEm * fontSize);
}

export function truncateLabel(text: string): string {
  if (text.length <= MAX_LABEL_LENGTH) {
    return text;
  }
  const characters = [...text];
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters
        .slice(0, MAX_LABEL_LENGTH - 1)
        .join('')
        .trimEnd()}…`
    : text;
}

export function getTextLabelSize(lines: readonly string[]): Size {
  const widths = lines.map(line => estimateTextWidth(line, LABEL_FONT_SIZE));
  return {
    width: Math.max(...widths) + HALO_PADDING,
    height: lines.length * LABEL_LINE_HEIGHT,
  };
}

export function getBadgeWidth(text: string): number {
  return estimateTextWidth(text, BADGE_FONT_SIZE) + BADGE_PADDING;
}

export function getRouteLabelSize(text: string): Size {
  return {
    width: estimateTextWidth(text, ROUTE_LABEL_FONT_SIZE) + ROUTE_LABEL_PADDING,
    height: ROUTE_LABEL_HEIGHT,
  };
}
