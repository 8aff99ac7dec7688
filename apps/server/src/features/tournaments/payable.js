import { sql } from 'kysely';
import { TERMS_VERSION } from '@screen-park-golf/domain/cancellation';
import { lockTournamentRow } from './queries.js';

const updateEntry = (trx, id, fields) =>
  trx.updateTable('entries').set(fields).where('id', '=', id).execute();

/**
 * An entry is held once: entering again makes a new one. So its id is also its hold's.
 * @type {import('../payments/payable.js').Payable}
 */
export const entryPayable = {
  async lock(trx, id) {
    const tournament = await lockTournamentRow(
      trx,
      sql`(select tournament_id from entries where id = ${id})`,
    );
    const { userId, status, paymentId, feeKRW, holdExpiresAt, heldUntil } = await trx
      .selectFrom('entries')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const hold = { id, amountKRW: feeKRW, expiresAt: holdExpiresAt, heldUntil };
    return {
      userId,
      venueId: tournament.venueId,
      title: tournament.name,
      termsVersion: TERMS_VERSION,
      hold: status === 'pending_payment' ? hold : null,
      lapsed: status === 'withdrawn' && !paymentId,
    };
  },

  keep: (trx, { id }, heldUntil) => updateEntry(trx, id, { heldUntil }),

  fulfil: (trx, { id }, paymentId) =>
    updateEntry(trx, id, { status: 'registered', paymentId, heldUntil: null }),
};
