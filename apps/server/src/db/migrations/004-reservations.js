import { sql } from 'kysely';

export async function up(db) {
  await sql`
    create extension if not exists btree_gist;

    create sequence booking_numbers;

    create table reservations (
      id uuid primary key default gen_random_uuid(),
      -- The multiplier is coprime with a million: codes look unrelated and repeat only after that many.
      code text not null
        default lpad((nextval('booking_numbers') * 738219 % 1000000)::text, 6, '0'),
      user_id uuid not null references users,
      venue_id uuid not null,
      bay_id uuid not null,
      start_at timestamptz not null,
      duration_min integer not null check (duration_min > 0),
      players integer not null check (players between 1 and 4),
      block_prices integer[] not null,
      price_krw integer not null check (price_krw > 0),
      status text not null
        check (status in ('pending_payment', 'confirmed', 'cancelled', 'completed', 'no_show')),
      hold_expires_at timestamptz not null,
      -- Later than hold_expires_at only while a capture that began in time is unresolved.
      held_until timestamptz,
      payment_id uuid references payments,
      cancel_reason text check (cancel_reason in ('expired', 'player', 'venue')),
      cancel_note text,
      cancelled_by uuid references users,
      cancelled_at timestamptz,
      created_at timestamptz not null,
      foreign key (venue_id, bay_id) references bays (venue_id, id),
      check ((status = 'pending_payment') = (held_until is not null)),
      check ((status = 'cancelled') = (cancel_reason is not null))
    );
    create index on reservations (user_id, start_at, id);
    create index on reservations (venue_id, start_at);
    create index on reservations (code);
    create index reservations_held on reservations (venue_id, held_until)
      where status = 'pending_payment';
    create index reservations_confirmed on reservations (start_at) where status = 'confirmed';

    create table reservation_changes (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      reservation_id uuid not null references reservations,
      venue_id uuid not null,
      from_bay_id uuid not null,
      from_start_at timestamptz not null,
      from_duration_min integer not null,
      from_players integer not null,
      bay_id uuid not null,
      start_at timestamptz not null,
      duration_min integer not null,
      players integer not null,
      block_prices integer[] not null,
      price_krw integer not null,
      difference_krw integer not null,
      status text not null check (status in ('pending', 'applied', 'expired', 'dropped')),
      hold_expires_at timestamptz,
      held_until timestamptz,
      created_at timestamptz not null,
      foreign key (venue_id, bay_id) references bays (venue_id, id),
      foreign key (venue_id, from_bay_id) references bays (venue_id, id),
      check ((status = 'pending') = (held_until is not null))
    );
    create index on reservation_changes (reservation_id, seq);
    create index on reservation_changes (venue_id);
    create unique index one_pending_change on reservation_changes (reservation_id)
      where status = 'pending';
    create index changes_held on reservation_changes (venue_id, held_until) where status = 'pending';

    create table blocks (
      id uuid primary key default gen_random_uuid(),
      venue_id uuid not null,
      bay_id uuid not null,
      start_at timestamptz not null,
      duration_min integer not null check (duration_min between 1 and 1440),
      note text,
      created_by uuid references users,
      created_at timestamptz not null,
      foreign key (venue_id, bay_id) references bays (venue_id, id)
    );
    create index on blocks (venue_id, start_at);

    -- Who has a bay when: reservations, pending changes and blocks under one constraint.
    -- Only the triggers below write here. A change shares its reservation's owner_id, so that a
    -- booking can move onto its own old time.
    create table occupancy (
      id uuid primary key,
      owner_id uuid not null,
      venue_id uuid not null,
      bay_id uuid not null,
      start_at timestamptz not null,
      end_at timestamptz not null,
      held_until timestamptz,
      constraint one_owner_per_block exclude using gist
        (bay_id with =, tstzrange(start_at, end_at) with &&, owner_id with <>)
    );
    create index occupancy_by_day on occupancy (venue_id, start_at)
      include (bay_id, end_at, held_until);

    create function occupy(slot anyelement, owner_id uuid, held_until timestamptz) returns void
    language plpgsql as $$
    begin
      insert into occupancy values (slot.id, owner_id, slot.venue_id, slot.bay_id, slot.start_at,
        slot.start_at + make_interval(mins => slot.duration_min), held_until);
    end $$;

    create function track_occupancy() returns trigger language plpgsql as $$
    begin
      if tg_op <> 'INSERT' then
        delete from occupancy where id = old.id;
      end if;
      if tg_op = 'DELETE' then
        return null;
      elsif tg_table_name = 'blocks' then
        perform occupy(new, new.id, null);
      elsif tg_table_name = 'reservations' and new.status <> 'cancelled' then
        perform occupy(new, new.id, new.held_until);
      elsif new.status = 'pending' then
        perform occupy(new, new.reservation_id, new.held_until);
      end if;
      return null;
    end $$;
    create trigger track_occupancy after insert or update or delete on blocks
      for each row execute function track_occupancy();
    create trigger track_occupancy after insert or update or delete on reservation_changes
      for each row execute function track_occupancy();
    create trigger track_occupancy after insert or delete on reservations
      for each row execute function track_occupancy();
    create trigger track_moves after update on reservations for each row
      when ((old.bay_id, old.start_at, old.duration_min, old.held_until, old.cancel_reason)
        is distinct from (new.bay_id, new.start_at, new.duration_min, new.held_until, new.cancel_reason))
      execute function track_occupancy();
  `.execute(db);
}
