import { sql } from 'kysely';

export async function up(db) {
  await sql`
    create table payments (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      user_id uuid not null references users,
      venue_id uuid references venues,
      purpose text not null check (purpose in ('reservation', 'tournament')),
      ref_id uuid not null,
      hold_id uuid not null,
      hold_expires_at timestamptz not null,
      title text not null,
      amount_krw integer not null check (amount_krw > 0),
      status text not null default 'pending'
        check (status in ('pending', 'paid', 'failed', 'refunded', 'partially_refunded')),
      failure_reason text,
      provider_ref text,
      charged_krw integer not null default 0,
      -- Refunds in flight and done, which together may never pass the charge.
      refund_ordered_krw integer not null default 0,
      refunded_krw integer not null default 0,
      terms_version text not null,
      created_at timestamptz not null,
      capture_started_at timestamptz,
      paid_at timestamptz,
      constraint refunds_within_charge
        check (0 <= refunded_krw and refunded_krw <= refund_ordered_krw
          and refund_ordered_krw <= charged_krw)
    );
    create index on payments (ref_id);
    create index on payments (venue_id);
    create index on payments (user_id, seq);
    create index payments_unsettled on payments (hold_expires_at) where status = 'pending';

    create table refunds (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      payment_id uuid not null references payments,
      amount_krw integer not null check (amount_krw > 0),
      reason text not null,
      status text not null default 'pending' check (status in ('pending', 'done')),
      attempts integer not null default 0,
      next_attempt_at timestamptz not null,
      created_at timestamptz not null,
      done_at timestamptz
    );
    create index on refunds (payment_id);
    create index refunds_unsent on refunds (next_attempt_at) where status = 'pending';

    create function count_refund() returns trigger language plpgsql as $$
    begin
      update payments set refund_ordered_krw = refund_ordered_krw + new.amount_krw
        where id = new.payment_id;
      return null;
    end $$;
    create trigger count_refund after insert on refunds
      for each row execute function count_refund();

    -- A charge is positive and a refund negative, so any sum of lines is money kept.
    create table ledger (
      id bigint generated always as identity primary key,
      at timestamptz not null,
      venue_id uuid references venues,
      payment_id uuid not null references payments,
      refund_id uuid unique references refunds,
      amount_krw integer not null,
      check (case when refund_id is null then amount_krw > 0 else amount_krw < 0 end)
    );
    create unique index one_charge_per_payment on ledger (payment_id) where refund_id is null;
    create index on ledger (at);
    create index on ledger (venue_id, at);

    create function refuse_rewrite() returns trigger language plpgsql as $$
    begin
      raise exception '% on % is refused: money records are kept as written', tg_op, tg_table_name;
    end $$;
    create trigger append_only before update or delete or truncate on ledger
      for each statement execute function refuse_rewrite();
    create trigger kept before update of payment_id, amount_krw or delete or truncate on refunds
      for each statement execute function refuse_rewrite();
    create trigger kept before delete or truncate on payments
      for each statement execute function refuse_rewrite();
  `.execute(db);
}
