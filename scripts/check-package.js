// Installs the package outside the checkout, as an operator would, and tries its demo. With no
// argument it packs this checkout; otherwise it installs what the argument names, such as a git URL.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { comingSlot, signInToDemo, startDemo } from '../apps/server/test/support/processes.js';
import { bodyOf } from '../apps/server/test/support/server.js';
import { addVenue, book } from '../apps/server/test/support/steps.js';

const CHECKOUT = fileURLToPath(new URL('..', import.meta.url));

const npm = (cwd, ...args) =>
  execFileSync('npm', [...args, '--loglevel=error'], {
    cwd,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

function pack(folder) {
  npm(CHECKOUT, 'pack', '--pack-destination', folder);
  return join(folder, readdirSync(folder)[0]);
}

async function assertServesPage({ stranger }, path) {
  const scripts = [...bodyOf(await stranger.get(path)).matchAll(/<script[^>]* src="([^"]+)"/g)];
  assert.ok(scripts.length > 0, `${path} loads no script`);
  for (const [, source] of scripts) {
    assert.match((await stranger.get(source)).headers['content-type'], /javascript/, source);
  }
}

async function tryDemo(demo) {
  await assertServesPage(demo, '/app/');
  await assertServesPage(demo, '/admin/');
  const venue = await addVenue(await signInToDemo(demo, 'admin@example.com'));
  const booking = await book(await signInToDemo(demo, 'player@example.com'), venue, comingSlot());
  assert.equal(booking.status, 'confirmed');
}

const folder = mkdtempSync(join(tmpdir(), 'golf-package-'));
try {
  const source = process.argv[2] ?? pack(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', '--no-audit', source);

  const command = join(folder, 'node_modules/.bin/screen-park-golf');
  const demo = await startDemo({ command, data: join(folder, 'data') });
  await tryDemo(demo).finally(demo.stop);
  console.log('The installed demo served the app and the admin, and took a booking.');
} finally {
  rmSync(folder, { recursive: true });
}
