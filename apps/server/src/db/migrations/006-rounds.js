import { sql } from 'kysely';

export async function up(db) {
  await sql`
    create table courses (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      holes integer not null check (holes in (9, 18)),
      pars integer[] not null check (cardinality(pars) = holes)
    );

    create table rounds (
      id uuid primary key,
      owner_id uuid not null references users,
      venue_id uuid not null references venues,
      course_id uuid not null references courses,
      reservation_id uuid references reservations,
      tournament_id uuid,
      played_at timestamptz not null,
      holes integer not null check (holes in (9, 18)),
      complete boolean not null,
      verified boolean not null,
      unverified_reason text,
      review text check (review in ('confirmed', 'rejected')),
      reviewed_by uuid references users,
      -- The time of the edit, by the device that made it.
      updated_at timestamptz not null,
      -- When the scores as they now stand reached the server.
      received_at timestamptz not null,
      check (verified = (unverified_reason is null)),
      unique (id, venue_id, course_id, played_at, holes, complete, verified)
    );
    create index on rounds (course_id);
    create index on rounds (venue_id);
    create index on rounds (reservation_id) where reservation_id is not null;
    create index on rounds (tournament_id) where tournament_id is not null;

    -- Lists and rankings read this table alone, so it repeats the round's columns that they filter
    -- on. The foreign key keeps the copies true.
    create table round_players (
      id uuid primary key default gen_random_uuid(),
      round_id uuid not null,
      position integer not null,
      user_id uuid references users,
      guest_name text check (guest_name is null or user_id is null),
      -- A companion who took themselves off the round. The owner keeps the strokes.
      departed boolean not null default false,
      strokes integer[] not null check (cardinality(strokes) = holes),
      total integer not null,
      to_par integer not null,
      last_nine integer not null,
      venue_id uuid not null,
      course_id uuid not null,
      played_at timestamptz not null,
      holes integer not null,
      complete boolean not null,
      verified boolean not null,
      counts boolean not null generated always as
        (verified and complete and user_id is not null and not departed) stored,
      unique (round_id, position),
      foreign key (round_id, venue_id, course_id, played_at, holes, complete, verified)
        references rounds (id, venue_id, course_id, played_at, holes, complete, verified)
        on update cascade on delete cascade
    );
    create index on round_players (user_id, played_at, round_id);
    create index scores_by_time on round_players (played_at) where counts;

    -- Outlives its round, so that deleting rejected scores does not let them be sent again.
    create table rejections (
      round_id uuid not null,
      reservation_id uuid not null references reservations,
      rejected_at timestamptz not null
    );
    create index on rejections (round_id);
    create index on rejections (reservation_id);

    -- A deletion is an edit: its time is kept, so that an older upload cannot undo it.
    create table deleted_rounds (
      owner_id uuid not null references users,
      id uuid not null,
      updated_at timestamptz not null,
      primary key (owner_id, id)
    );
  `.execute(db);
}
