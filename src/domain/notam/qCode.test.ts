import {parseQCode} from './qCode';

describe('parseQCode', () => {
  it.each([
    ['QMRLC', {subject: 'MR', condition: 'LC'}],
    ['QWPLW', {subject: 'WP', condition: null}],
    ['QLRXX', {subject: 'L', condition: null}],
    ['QXXXX', {subject: null, condition: null}],
    [null, {subject: null, condition: null}],
  ])('splits %s', (qCode, expectedParts) => {
    expect(parseQCode(qCode)).toEqual(expectedParts);
  });
});
