import { readVenue } from './catalog.js';

/**
 * Saves a new venue with its bays, rates and closures.
 * @param {object} input as parsed by the domain's `venueInput`
 */
export async function createVenue(trx, { bays, rates, closures, hours, ...details }) {
  const { id: venueId } = await trx
    .insertInto('venues')
    .values({ ...details, hours: JSON.stringify(hours) })
    .returning('id')
    .executeTakeFirstOrThrow();
  const parts = { bays: bays.map((bay, position) => ({ ...bay, position })), rates, closures };
  for (const [table, rows] of Object.entries(parts)) {
    if (rows.length === 0) continue;
    await trx
      .insertInto(table)
      .values(rows.map((row) => ({ ...row, venueId })))
      .execute();
  }
  return readVenue(trx, venueId);
}
