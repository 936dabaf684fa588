import {getPhoneUrl, isWebUrl} from './links';

it.each(['http://example.org', 'HTTPS://example.org/a'])('accepts %s', url => {
  expect(isWebUrl(url)).toBe(true);
});

it.each(['file:///data/a.pdf', 'intent://scan', 'tel:112', 'example.org'])(
  'refuses %s',
  url => {
    expect(isWebUrl(url)).toBe(false);
  },
);

it.each([
  ['AFIS: +48 (22) 000-20-14, ext. 5', 'tel:+48220002014'],
  ['+48 (0) 22 000 20 14', 'tel:+48220002014'],
  ['on request', null],
])('dials "%s" as %s', (text, expected) => {
  expect(getPhoneUrl(text)).toBe(expected);
});
