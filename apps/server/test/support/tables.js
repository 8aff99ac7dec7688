import { sql } from 'kysely';

/** Every row of every table as JSON text, by `schema.table`, in an order that can be compared. */
export async function readAllTables(db) {
  const tables = await db.introspection.getTables();
  const contents = {};
  for (const { schema, name } of tables.filter(({ isView }) => !isView)) {
    const query = sql`select to_jsonb(t)::text as json from ${sql.id(schema, name)} t`;
    const { rows } = await query.execute(db);
    contents[`${schema}.${name}`] = rows.map(({ json }) => json).sort();
  }
  return contents;
}

/** The names of the tables in which any row contains this text, whatever its case. */
export async function tablesContaining(db, text) {
  const contains = (row) => row.toLowerCase().includes(text.toLowerCase());
  return Object.entries(await readAllTables(db))
    .filter(([, rows]) => rows.some(contains))
    .map(([name]) => name);
}
