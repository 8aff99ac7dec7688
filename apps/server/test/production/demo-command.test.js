import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { openPglite } from '../../src/db/pglite.js';
import { runCommand, signInToDemo, startDemo } from '../support/processes.js';
import { START, bodyOf } from '../support/server.js';
import { addVenue, book, reread } from '../support/steps.js';

let folder;
before(async () => (folder = await mkdtemp(join(tmpdir(), 'golf-demo-'))));
after(() => rm(folder, { recursive: true }));

async function assertOneLine(args, line) {
  const { exitCode, output } = await runCommand(['demo', ...args]);
  assert.deepEqual({ exitCode, output }, { exitCode: 1, output: `${line}\n` });
}

// Two of these wait out a folder's lock, so they wait side by side.
describe('the demo command', { concurrency: true }, () => {
  test('after kill -9, starts again by itself with its paid booking and sessions', async (t) => {
    const data = join(folder, 'killed');
    const first = await startDemo({ data });
    t.after(() => first.stop('SIGKILL'));
    bodyOf(await first.stranger.post('/demo/clock', { now: START }));
    const admin = await signInToDemo(first, 'admin@example.com');
    const booking = await book(admin, await addVenue(admin));
    const venues = bodyOf(await first.stranger.get('/venues'));
    await first.stop('SIGKILL');

    const second = await startDemo({ data });
    t.after(() => second.stop());
    const { code, payments } = await reread(second.withToken(admin.token), booking);
    assert.deepEqual([code, payments], [booking.code, booking.payments]);
    assert.equal(payments[0].status, 'paid');
    assert.deepEqual(bodyOf(await second.stranger.get('/demo/gateway')).items, [
      { paymentId: booking.paymentId, chargedKRW: 18_000, refundedKRW: 0 },
    ]);
    assert.deepEqual(bodyOf(await second.stranger.get('/venues')), venues);
  });

  test("refuses a folder in use, a busy port and production's database, in a line each", async (t) => {
    const data = join(folder, 'shared');
    const running = await startDemo({ data });
    t.after(() => running.stop());
    const { port } = new URL(running.url);
    await Promise.all([
      assertOneLine(
        ['--port', '0', '--data', data],
        `Another demo is using ${data}. Stop it, or choose another folder with --data.`,
      ),
      assertOneLine(
        ['--port', port, '--data', ':memory:'],
        `Port ${port} is already in use. Choose another with --port.`,
      ),
    ]);
    bodyOf(await running.stranger.get('/health'));
    assert.equal((await running.stop()).exitCode, 0);

    const db = await openPglite(join(data, 'database'));
    await db.updateTable('installation').set({ mode: 'serve' }).execute();
    await db.destroy();
    await assertOneLine(
      ['--port', '0', '--data', data],
      'This database was made by "serve", so "demo" will not use it.',
    );
  });

  test('explains a data folder that is a file, and a port that is no number', async () => {
    const file = join(folder, 'file');
    await writeFile(file, '');
    assert.match((await runCommand(['demo', '--data', file])).output, /^Cannot keep data in .*\n$/);
    assert.match((await runCommand(['demo', '--port', '80a'])).output, /A port is a number/);
  });
});
