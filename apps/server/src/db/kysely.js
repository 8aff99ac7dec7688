import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';

const INT8 = 20;
const DATE = 1082;

/** By type id. Counts and sums of won fit a double, and a calendar date has no time zone. */
export const COLUMN_PARSERS = { [INT8]: Number, [DATE]: String };

/** `price_krw` reads as `priceKRW`, the name that the API uses. */
class FieldNames extends CamelCasePlugin {
  camelCase(column) {
    return super.camelCase(column).replace('Krw', 'KRW');
  }
}

/** @param {{connect: Function, end: Function}} pool a pg pool, or anything shaped like one */
export const kyselyOver = (pool) =>
  new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new FieldNames({ maintainNestedObjectKeys: true })],
  });
