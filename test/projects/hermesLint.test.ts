import {Linter} from 'eslint';

import eslintConfig from '../../eslint.config';

function listRestrictions(expression) {
  return new Linter()
    .verify(
      `export const value = ${expression};`,
      eslintConfig,
      'src/sample.ts',
    )
    .filter(({ruleId}) => ruleId?.startsWith('no-restricted-'));
}

it.each([
  'new TextDecoder()',
  'structuredClone({})',
  'crypto.randomUUID()',
  "new URL('https://api.test')",
  '[1].toSorted()',
  'Object.groupBy([1], String)',
  'AbortSignal.timeout(1)',
  'new Intl.RelativeTimeFormat()',
  'new Intl.NumberFormat().formatToParts(1)',
])('rejects %s', expression => {
  expect(listRestrictions(expression)).toHaveLength(1);
});

it('accepts an Intl constructor that Hermes has', () => {
  expect(listRestrictions('new Intl.NumberFormat()')).toEqual([]);
});
