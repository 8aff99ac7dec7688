import { readVenue } from './catalog.js';

/** @param {Object<string, object[]>} parts by table, rows that belong to the venue */
export async function insertParts(trx, venueId, parts) {
  for (const [table, rows] of Object.entries(parts)) {
    if (rows.length === 0) continue;
    await trx
      .insertInto(table)
      .values(rows.map((row) => ({ ...row, venueId })))
      .execute();
  }
}

/**
 * Saves a new venue with its bays, rates and closures.
 * @param {object} input as parsed by the domain's `venueInput`
 */
export async function createVenue(trx, { bays, rates, closures, hours, ...details }) {
  const { id } = await trx
    .insertInto('venues')
    .values({ ...details, hours: JSON.stringify(hours) })
    .returning('id')
    .executeTakeFirstOrThrow();
  const placedBays = bays.map((bay, position) => ({ ...bay, position }));
  await insertParts(trx, id, { bays: placedBays, rates, closures });
  return readVenue(trx, id);
}
