import {parseStartOptions} from './options';

it('uses the sample by default', () => {
  expect(parseStartOptions([])).toEqual({
    dataSource: {mode: 'sample'},
    isBackendOnly: false,
  });
});

it('refuses two data modes', () => {
  expect(() => parseStartOptions(['--live', '--fake-api'])).toThrow(
    'Choose one data mode',
  );
});

it.each(['--dataset', '--unknown'])(
  'names %s when it cannot be parsed',
  argument => {
    expect(() => parseStartOptions([argument])).toThrow(argument);
  },
);
