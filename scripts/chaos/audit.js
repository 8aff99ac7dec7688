import { sql } from 'kysely';

/**
 * Holds the database against what players were told and against the gateway's own book.
 * @returns {Promise<Record<string, number>>} by kind of fault, how many there are
 */
export async function audit(db, { bookings, payments }) {
  const count = async (query) => (await query.execute(db)).rows.length;
  const told = (records) => sql`jsonb_array_elements(${JSON.stringify(records)}::jsonb) told`;

  return {
    'Acknowledged bookings lost or altered': await count(sql`
      select from ${told(bookings)} where not exists (
        select from reservations where id = (told->>'id')::uuid and status = told->>'status'
          and status in ('confirmed', 'cancelled') and price_krw = (told->>'priceKRW')::int
          and start_at = (told->>'start')::timestamptz)`),

    'Acknowledged payments lost or altered': await count(sql`
      select from ${told(payments)} where not exists (
        select from payments where id = (told->>'id')::uuid and failure_reason is null
          and charged_krw = (told->>'amountKRW')::int)`),

    'Reservations that no player was told of': await count(sql`
      select id from reservations except select (told->>'id')::uuid from ${told(bookings)}`),

    "Orders on which the ledger and the gateway's book differ": await count(sql`
      select from (
        select payment_id, sum(greatest(amount_krw, 0)) charged, -sum(least(amount_krw, 0)) refunded
        from ledger group by payment_id) ours
      full join (select * from local_gateway.orders where state = 'charged') book
        on book.order_id::uuid = ours.payment_id
      where (charged, refunded) is distinct from (charged_krw, refunded_krw)`),

    'Bookings for which the wrong amount is kept': await count(sql`
      select from reservations
      where (case when status = 'confirmed' then price_krw else 0 end) <> (
        select coalesce(sum(ledger.amount_krw), 0)
        from payments join ledger on payment_id = payments.id where ref_id = reservations.id)`),

    'Payments and refunds left pending': await count(sql`
      select from payments where status = 'pending'
      union all select from refunds where status = 'pending'`),
  };
}
