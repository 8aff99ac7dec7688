import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';
import { openPglite } from '../../src/db/pglite.js';
import { openPostgres } from '../../src/db/postgres.js';

const { TEST_DATABASE_URL } = process.env;

/** Options for a test that needs several connections or processes. */
export const needsPostgres = { skip: !TEST_DATABASE_URL && 'TEST_DATABASE_URL is not set' };

async function administer(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Makes an empty database on the PostgreSQL server that TEST_DATABASE_URL names. */
export async function createPostgresDatabase() {
  const name = `golf_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(TEST_DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

/** An empty database: on PostgreSQL when TEST_DATABASE_URL is set, otherwise on PGlite. */
export async function openTestDatabase() {
  if (!TEST_DATABASE_URL) {
    const db = await openPglite();
    return { db, close: () => db.destroy() };
  }
  const { url, drop } = await createPostgresDatabase();
  const db = openPostgres(url);
  return { db, url, close: () => db.destroy().then(drop) };
}

/** Resolves once some connection to this database is waiting for a lock. */
export async function untilBlocked(db) {
  const waiting = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  while ((await waiting.execute(db)).rows.length === 0) await sleep(10);
}
