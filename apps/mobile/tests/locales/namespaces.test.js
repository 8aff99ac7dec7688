import * as en from '../../src/locales/en/namespaces';
import * as ko from '../../src/locales/ko/namespaces';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const withoutPlural = (key) => key.replace(/_(ordinal_)?(zero|one|two|few|other)$/, '');

const keysOf = (tree) => [...new Set(flatten(tree).map(([key]) => withoutPlural(key)))].sort();

test.each(Object.keys(ko))('%s has the same keys in Korean and English', (namespace) => {
  expect(keysOf(en[namespace])).toEqual(keysOf(ko[namespace]));
});

test('no Korean key has a plural suffix, since Hermes has no Korean plural rules', () => {
  expect(flatten({ ...ko }).filter(([key]) => /_(one|other)$/.test(key))).toEqual([]);
});
