import { sql } from 'kysely';

export async function up(db) {
  await sql`
    create table tournaments (
      id uuid primary key default gen_random_uuid(),
      scope text not null check (scope in ('venue', 'national')),
      venue_id uuid references venues,
      course_id uuid not null references courses,
      name text not null,
      rules text,
      starts_at timestamptz not null,
      ends_at timestamptz not null,
      fee_krw integer not null check (fee_krw >= 0),
      max_entrants integer check (max_entrants > 0),
      status text not null check (status in ('upcoming', 'open', 'closed', 'finished')),
      called_off_at timestamptz check (called_off_at is null or status = 'finished'),
      check ((scope = 'venue') = (venue_id is not null)),
      check (starts_at < ends_at)
    );
    create index on tournaments (starts_at, id);
    create index tournaments_unfinished on tournaments (starts_at, id) where status <> 'finished';
    alter table rounds add foreign key (tournament_id) references tournaments;

    create table entries (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      tournament_id uuid not null references tournaments,
      user_id uuid not null references users,
      status text not null check (status in ('pending_payment', 'registered', 'withdrawn')),
      withdraw_reason text check (withdraw_reason in ('expired', 'player', 'called_off')),
      fee_krw integer not null,
      hold_expires_at timestamptz,
      -- Later than hold_expires_at only while a capture that began in time is unresolved.
      held_until timestamptz,
      payment_id uuid references payments,
      created_at timestamptz not null,
      check ((status = 'pending_payment') = (held_until is not null)),
      check ((status = 'withdrawn') = (withdraw_reason is not null))
    );
    create unique index one_live_entry on entries (tournament_id, user_id)
      where status <> 'withdrawn';
    create index on entries (tournament_id, seq) include (status, held_until);
    create index on entries (user_id, tournament_id);
    create index entries_held on entries (held_until) where held_until is not null;

    -- Written once, when a tournament is finished. It outlives edits and deletions of its rounds.
    create table final_standings (
      tournament_id uuid not null references tournaments,
      user_id uuid not null references users,
      rank integer not null,
      round_id uuid not null,
      total integer not null,
      total_to_par integer not null,
      last_nine integer not null,
      holes integer not null,
      played_at timestamptz not null,
      primary key (tournament_id, user_id)
    );

    -- The first day of the Korean month. Each index below holds a month's scores in ranking order.
    alter table round_players add month date not null generated always as
      (date_trunc('month', played_at at time zone interval '9 hours')::date) stored;
    create index national_order on round_players (month, to_par, last_nine, played_at, user_id)
      include (round_id) where counts;
    create index venue_order on round_players (venue_id, month, to_par, last_nine, played_at, user_id)
      include (round_id) where counts;
    create index player_order on round_players (user_id, month, to_par, last_nine, played_at, round_id)
      include (venue_id) where counts;

    create view counted_scores as
      select round_id, user_id, venue_id, course_id, month, played_at, holes, total,
        to_par as total_to_par, last_nine
      from round_players where counts;
  `.execute(db);
}
