import { sql } from 'kysely';

/**
 * The local gateway's own record of money, in a schema of its own: apart from our tables and
 * transactions, as a real gateway's is, yet shared by every process.
 */
export async function openBook(db) {
  await sql`
    select pg_advisory_xact_lock(hashtext('local_gateway'));
    create schema if not exists local_gateway;
    create table if not exists local_gateway.orders (
      order_id text primary key,
      state text not null check (state in ('charged', 'declined', 'cancelled', 'voided')),
      charged_krw integer not null,
      refunded_krw integer not null default 0 check (refunded_krw <= charged_krw)
    );
    create table if not exists local_gateway.refunds (
      refund_key text primary key,
      order_id text not null references local_gateway.orders
    );
  `.execute(db);

  const rowsOf = async (query) => (await query.execute(db)).rows;

  return {
    find: async (orderId) =>
      (await rowsOf(sql`select * from local_gateway.orders where order_id = ${orderId}`))[0],

    /** Ends an open order in the given state. An order that has ended stays as it is. */
    close: async (orderId, state, chargedKRW = 0) =>
      (
        await rowsOf(sql`
          insert into local_gateway.orders values (${orderId}, ${state}, ${chargedKRW})
          on conflict (order_id) do update set state = orders.state returning *`)
      )[0],

    /** Takes an order's money once, whatever was said of it before. */
    forceCharge: (orderId, chargedKRW) =>
      rowsOf(sql`
        insert into local_gateway.orders values (${orderId}, 'charged', ${chargedKRW})
        on conflict (order_id) do update set state = 'charged', charged_krw = ${chargedKRW}
        where orders.state <> 'charged'`),

    refundOnce: (orderId, refundKey, amountKRW) =>
      rowsOf(sql`
        with first_time as (
          insert into local_gateway.refunds values (${refundKey}, ${orderId})
          on conflict do nothing returning order_id)
        update local_gateway.orders set refunded_krw = refunded_krw + ${amountKRW}
        where order_id in (select order_id from first_time)`),

    charges: () => rowsOf(sql`select * from local_gateway.orders where state = 'charged'`),
  };
}
