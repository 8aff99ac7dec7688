import { sql } from 'kysely';

export async function up(db) {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      auth_id text unique,
      nickname text,
      nickname_key text unique,
      home_venue_id uuid references venues on delete set null,
      role text not null default 'player' check (role in ('player', 'staff', 'admin')),
      created_at timestamptz not null,
      deleted_at timestamptz
    );
    create index on users (home_venue_id);

    create table staff_venues (
      user_id uuid not null references users,
      venue_id uuid not null references venues on delete cascade,
      primary key (user_id, venue_id)
    );

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users,
      last_used_at timestamptz not null
    );
    create index on sessions (user_id);
    create index on sessions (last_used_at);

    -- The next two hold hashes, never an e-mail or network address.
    create table email_codes (
      email_hash text primary key,
      salt text not null,
      code_hash text not null,
      tries_left integer not null,
      expires_at timestamptz not null
    );

    create table code_allowances (
      subject_hash text not null,
      rule text not null,
      used integer not null,
      resets_at timestamptz not null,
      primary key (subject_hash, rule)
    );

    -- A deleted account's Kakao id, kept only until Kakao has confirmed the unlink.
    create table kakao_unlinks (
      kakao_id text primary key,
      next_try_at timestamptz not null
    );

    create table idempotency_keys (
      user_id uuid not null,
      key text not null,
      fingerprint text not null,
      result json not null,
      created_at timestamptz not null,
      primary key (user_id, key)
    );
    create index on idempotency_keys (created_at);
  `.execute(db);
}
