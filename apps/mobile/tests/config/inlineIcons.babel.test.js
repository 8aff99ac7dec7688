import { transformSync } from '@babel/core';
import inlineIcons from '../../config/inlineIcons.babel';

const compile = (source) =>
  transformSync(source, { configFile: false, plugins: [inlineIcons] }).code;

test('only the icon that is imported ships', () => {
  expect(compile("import { mdiMinus as minus } from '@mdi/js';")).toBe(
    'const minus = "M19,13H5V11H19V13Z";',
  );
});

test('a misspelt icon fails the build', () => {
  expect(() => compile("import { mdiHoem } from '@mdi/js';")).toThrow('has no icon mdiHoem');
});
