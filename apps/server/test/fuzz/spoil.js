/** What no part of a URL may hold. */
export const NEVER_VALID_TEXT = ['a\0b', 'x'.repeat(5000)];

/** What no field of a body may hold. */
export const NEVER_VALID = [...NEVER_VALID_TEXT, '\uD800', [[{}]], 1e300, -1e300];

/** What some field may hold, and others must survive. */
export const ODD_VALUES = [
  ...[undefined, null, true, [], {}, 0, -1, 1.5, 2 ** 31 - 1, 2 ** 31, Number.MAX_SAFE_INTEGER],
  ...['', ' ', '%_\\\'";--', '=1+1', '🏌️‍♀️', 'NaN', '24:00', '100000000', 'constructor'],
  ...['0000-01-01', '2000-01-01', '2027-02-30', '2099-12-31', '2099-12', '9999-12-31'],
  ...['0000-01-01T00:00:00Z', '2000-01-01T00:00:00+23:59', '2099-12-31T23:59:59.999999Z'],
  '00000000-0000-0000-0000-000000000000',
];

export const BROKEN_BODIES = [
  '{"a":',
  '\0',
  '{"__proto__":{"role":"admin"}}',
  `"${'x'.repeat(70_000)}"`,
];

/** The path of every value inside `value`. Of a list, the first item stands for all. */
export function placesIn(value, path = []) {
  if (typeof value !== 'object' || value === null) return [];
  const keys = Array.isArray(value) ? [0] : Object.keys(value);
  return keys.flatMap((key) => [[...path, key], ...placesIn(value[key], [...path, key])]);
}

/** A copy of `whole` with `value` at one place. */
export function withValueAt(whole, [key, ...rest], value) {
  if (key === undefined) return value;
  return Object.assign(structuredClone(whole), { [key]: withValueAt(whole[key], rest, value) });
}
