import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { isOutage } from '../../src/db/outage.js';
import { openPostgres } from '../../src/db/postgres.js';
import { createPostgresDatabase, needsPostgres } from '../support/database.js';
import { relayTo } from '../support/relay.js';

const coded = (code) => Object.assign(new Error('failed'), { code });

test("a restarting database is an outage, and a query's own fault is not", () => {
  const restarting = [
    coded('ECONNREFUSED'),
    coded('57P03'),
    new Error('Connection terminated unexpectedly'),
  ];
  assert.deepEqual(restarting.map(isOutage), [true, true, true]);
  assert.deepEqual([coded('23505'), coded('08P01'), new TypeError('bug')].map(isOutage), [
    false,
    false,
    false,
  ]);
});

test('work that failed in several places is an outage only if each failure is', () => {
  assert.ok(isOutage(new AggregateError([coded('57P01'), coded('ECONNRESET')])));
  assert.ok(!isOutage(new AggregateError([coded('57P01'), coded('23505')])));
});

test(
  'a database that hangs is an outage, and its connection is not reused',
  needsPostgres,
  async (t) => {
    const database = await createPostgresDatabase();
    const relay = await relayTo(database.url);
    const db = openPostgres(relay.url, { poolSize: 1, statementLimitMs: 2000 });
    t.after(() => db.destroy().then(relay.cut).then(database.drop));

    const hanging = db.transaction().execute(async (trx) => {
      await sql`create table unfinished ()`.execute(trx);
      relay.freeze();
      await sql`select 1`.execute(trx);
    });
    await assert.rejects(hanging, isOutage);
    const { rows } = await sql`select to_regclass('unfinished') as found`.execute(db);
    assert.deepEqual(rows, [{ found: null }]);
  },
);
