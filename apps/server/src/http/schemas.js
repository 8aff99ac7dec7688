import buildSerializer from 'fast-json-stringify';
import { z } from 'zod';
import { id } from '@screen-park-golf/domain/schemas/fields';

/** An instant in a response. Handlers may give a Date or an ISO string. */
export const timestamp = z.iso.datetime({ offset: true });

export const idParams = z.object({ id });

/** A body that may be left out, because all of its fields are optional. */
export const optionalBody = (schema) => z.preprocess((body) => body ?? {}, schema);

const withoutBlanks = (query) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

/** Checks and tidies each part of a request with its zod schema. `?cursor=` is no cursor. */
export const compileValidator =
  ({ schema, httpPart }) =>
  (data) => {
    const result = schema.safeParse(httpPart === 'querystring' ? withoutBlanks(data) : data);
    if (result.success) return { value: result.data };
    return { error: Object.assign(new Error('invalid request'), { issues: result.error.issues }) };
  };

/**
 * Writes only the fields that the response schema names, so a row's private columns cannot leak.
 * Use `.nullable()` and `.optional()` freely there, but no unions: they are checked at run time.
 */
export const compileSerializer = ({ schema }) =>
  buildSerializer(z.toJSONSchema(schema, { target: 'openapi-3.0' }));
