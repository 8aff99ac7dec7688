import { sql } from 'kysely';
import * as holidayYears from '@hyunbinseo/holidays-kr/all';

export async function up(db) {
  await sql`
    create table installation (
      only_row boolean primary key default true check (only_row),
      mode text not null check (mode in ('demo', 'serve'))
    );

    create sequence venue_revisions;

    create table venues (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      address text not null,
      lat double precision not null,
      lng double precision not null,
      phone text not null,
      hours jsonb not null,
      holiday_rates boolean not null default false,
      kiosk_enabled boolean not null default false,
      floor_note text,
      parking_note text,
      entrance_note text,
      sample boolean not null default false,
      archived boolean not null default false,
      revision bigint not null default nextval('venue_revisions')
    );

    create table bays (
      id uuid primary key default gen_random_uuid(),
      venue_id uuid not null references venues,
      name text not null,
      status text not null default 'open' check (status in ('open', 'maintenance')),
      position integer not null,
      archived boolean not null default false,
      unique (venue_id, id)
    );

    create table rates (
      id uuid primary key default gen_random_uuid(),
      venue_id uuid not null references venues on delete cascade,
      day_type text not null check (day_type in ('weekday', 'weekend')),
      from_time time not null,
      to_time time not null,
      price_per30_min integer not null check (price_per30_min > 0)
    );
    create index on rates (venue_id);

    create table closures (
      venue_id uuid not null references venues on delete cascade,
      date date not null,
      reason text,
      primary key (venue_id, date)
    );

    create table holidays (date date primary key, name text not null);

    -- Processes cache a venue by its revision. Triggers renew it, so that no edit can forget to.
    create function renew_revision() returns trigger language plpgsql as $$
    begin
      new.revision := nextval('venue_revisions');
      return new;
    end $$;
    create trigger renew_revision before update on venues
      for each row execute function renew_revision();

    create function touch_venue() returns trigger language plpgsql as $$
    begin
      update venues set revision = revision where id in (old.venue_id, new.venue_id);
      return null;
    end $$;
    create trigger touch_venue after insert or update or delete on bays
      for each row execute function touch_venue();
    create trigger touch_venue after insert or update or delete on rates
      for each row execute function touch_venue();
    create trigger touch_venue after insert or update or delete on closures
      for each row execute function touch_venue();

    create function touch_all_venues() returns trigger language plpgsql as $$
    begin
      perform from venues order by id for no key update;
      update venues set revision = revision;
      return null;
    end $$;
    create trigger touch_all_venues after insert or update or delete on holidays
      for each statement execute function touch_all_venues();
  `.execute(db);

  const holidays = Object.values(holidayYears)
    .flatMap((year) => Object.entries(year))
    .filter(([date]) => date >= '2026')
    .map(([date, names]) => ({ date, name: names.join(', ') }));
  await db.insertInto('holidays').values(holidays).execute();
}
