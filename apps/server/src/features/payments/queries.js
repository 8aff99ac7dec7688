import { sql } from 'kysely';
import { notFound } from '../../http/errors.js';

/** The payment rows of some reservations or entries, in the order made. */
export const paymentsFor = (db, refIds) =>
  db
    .selectFrom('payments')
    .selectAll()
    .where('refId', '=', sql`any(${refIds})`)
    .orderBy('seq')
    .execute();

export const findOwnPayment = (db, userId, id) =>
  db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => notFound('payment'));

/** Payment rows, each with its `refunds`, ready for `paymentSchema`. */
export async function withRefunds(db, payments) {
  const ids = payments.filter((payment) => payment.refundOrderedKRW > 0).map(({ id }) => id);
  const refunds =
    ids.length === 0
      ? []
      : await db
          .selectFrom('refunds')
          .selectAll()
          .where('paymentId', '=', sql`any(${ids})`)
          .orderBy('seq')
          .execute();
  return payments.map((payment) => ({
    ...payment,
    refunds: refunds.filter(({ paymentId }) => paymentId === payment.id),
  }));
}
