import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { sql } from 'kysely';
import { createClock } from '../../src/clock.js';
import { prepareDatabase } from '../../src/commands/lifecycle.js';
import { buildProductionApp } from '../../src/commands/serve.js';
import { readSettings } from '../../src/commands/settings.js';
import { createGateway } from '../../src/gateways/local/index.js';
import { openTestDatabase } from '../support/database.js';
import { REQUIRED_ENV } from '../support/production.js';
import { START, bodyOf, clientOver, injectInto } from '../support/server.js';

const FIXTURES = new URL('../fixtures/database/', import.meta.url);

/** `actual` without the fields that `saved` lacks: a later version may add some. */
function asFarAs(saved, actual) {
  if (Array.isArray(actual)) return actual.map((item, index) => asFarAs(saved?.[index], item));
  if (!saved || !actual || typeof actual !== 'object') return actual;
  return Object.fromEntries(
    Object.keys(saved).map((key) => [key, asFarAs(saved[key], actual[key])]),
  );
}

for (const version of readdirSync(FIXTURES)) {
  test(`a database written by ${version} opens whole, and can still refund`, async (t) => {
    const read = (file) => readFileSync(new URL(`${version}/${file}`, FIXTURES), 'utf8');
    const { db, close } = await openTestDatabase();
    t.after(close);
    await sql.raw(`set local check_function_bodies = off; ${read('dump.sql')}`).execute(db);
    await prepareDatabase(db, 'serve');

    const clock = createClock();
    clock.freeze(START);
    const settings = readSettings({ ...REQUIRED_ENV, LOG_LEVEL: 'error' });
    const app = await buildProductionApp(settings, {
      db,
      clock,
      gateway: await createGateway({ db }),
    });
    const { token, answers } = JSON.parse(read('answers.json'));
    const player = clientOver(injectInto(app), token);
    for (const [url, saved] of Object.entries(answers)) {
      assert.deepEqual(asFarAs(saved, bodyOf(await player.get(url))), saved, url);
    }

    const [changed] = answers['/reservations?view=upcoming'].items;
    const { payments } = bodyOf(await player.post(`/reservations/${changed.id}/cancel`, {}));
    assert.deepEqual(
      payments.map(({ refundedKRW }) => refundedKRW),
      [18_000, 6000],
    );
  });
}
