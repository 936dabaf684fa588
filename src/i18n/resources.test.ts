import {resources} from './resources';

const PLURAL_SUFFIX = /_(zero|one|few|many|other)$/;

const listKeys = (value, prefix = '') =>
  typeof value === 'string'
    ? [prefix]
    : Object.entries(value).flatMap(([key, child]) =>
        listKeys(child, `${prefix}.${key}`),
      );

const listBaseKeys = language =>
  [
    ...new Set(
      listKeys(resources[language]).map(key => key.replace(PLURAL_SUFFIX, '')),
    ),
  ].sort();

it('has the same keys in English and Polish', () => {
  expect(listBaseKeys('pl')).toEqual(listBaseKeys('en'));
});

it('has the three Polish plural forms of every counted text', () => {
  const expectedKeys = listKeys(resources.en)
    .filter(key => key.endsWith('_other'))
    .flatMap(key =>
      ['_one', '_few', '_many'].map(suffix =>
        key.replace(PLURAL_SUFFIX, suffix),
      ),
    );
  const polishKeys = listKeys(resources.pl);

  expect(expectedKeys.filter(key => !polishKeys.includes(key))).toEqual([]);
});
