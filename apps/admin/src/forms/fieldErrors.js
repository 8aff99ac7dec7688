const isBlank = (input) => input == null || (typeof input === 'string' && input.trim() === '');

/** The keys under `invalid` that could word a zod issue, most exact first. */
function keysFor({ code, params, input, origin, expected, format, path }) {
  if (params?.problem) return [params.problem];
  if (isBlank(input)) return ['required'];
  return [`field.${path.at(-1)}`, `${code}.${origin ?? expected}`, `format.${format}`];
}

/**
 * Checks values with one of the domain's schemas, and words what is wrong in the user's language.
 * @returns {Object<string, string>} by dotted path
 */
export function fieldErrors(schema, values, t) {
  const { error } = schema.safeParse(values, { reportInput: true });
  const worded = (error?.issues ?? []).map((issue) => {
    const { minimum, maximum, params } = issue;
    const keys = [...keysFor(issue), 'other'].map((key) => `invalid.${key}`);
    return [issue.path.join('.'), t(keys, { minimum, maximum, ...params })];
  });
  // Reversed, so that a field's first issue is the one that stays.
  return Object.fromEntries(worded.reverse());
}
