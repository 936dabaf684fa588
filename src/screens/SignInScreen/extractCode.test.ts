import {extractCode} from './extractCode';

it.each([
  ['12', '12'],
  ['012345', '012345'],
  [' 123 456\n', '123456'],
  ['123-456', '123456'],
  ['1234567', '123456'],
  ['Within 10 minutes, enter 654321.', '654321'],
  ['abc', ''],
])('reads %j as %j', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});
