import type {Page} from '@playwright/test';

import {resources} from '@/i18n/resources';

const MIN_TARGET_SIZE = 44;
const ROOT_KEYS = new Set(
  Object.values(resources.en).flatMap(namespace => Object.keys(namespace)),
);

/** A key differs from a word by a dot or an inner capital, as in `plan.title` or `notChecked`. */
function isRawKey(word: string): boolean {
  return ROOT_KEYS.has(word.split('.')[0]) && /\.\w|[a-z][A-Z]/.test(word);
}

/** Translation keys and unfilled placeholders in the page's text and accessible names. */
export async function findRawKeys(page: Page): Promise<string[]> {
  const text = await page.evaluate(() =>
    [
      document.body.innerText,
      ...Array.from(
        document.querySelectorAll('[aria-label]'),
        element => element.ariaLabel,
      ),
    ].join('\n'),
  );
  return (text.match(/{{\w+}}|[\w.]+/g) ?? []).filter(
    word => word.startsWith('{{') || isRawKey(word),
  );
}

/** Visible text that ends in an ellipsis. */
export function findTruncatedText(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    Array.from(document.querySelectorAll<HTMLElement>('[dir]'))
      .filter(
        element =>
          getComputedStyle(element).textOverflow === 'ellipsis' &&
          (element.scrollWidth > element.clientWidth ||
            element.scrollHeight > element.clientHeight + 4),
      )
      .map(element => element.innerText),
  );
}

/** Names and sizes of the controls under `MIN_TARGET_SIZE`. Map markers are left out. */
export function findSmallTargets(page: Page): Promise<string[]> {
  return page.evaluate(
    minSize =>
      Array.from(
        document.querySelectorAll<HTMLElement>(
          ':is([role=button], [role=tab], [role=radio], [role=checkbox], [role=slider], [role=link]):not([data-marker])',
        ),
      )
        .filter(
          ({offsetWidth, offsetHeight}) =>
            offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minSize,
        )
        .map(
          ({ariaLabel, innerText, offsetWidth, offsetHeight}) =>
            `${ariaLabel ?? innerText} (${offsetWidth}×${offsetHeight})`,
        ),
    MIN_TARGET_SIZE,
  );
}
