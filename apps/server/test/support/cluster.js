import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL will not run as root, so root runs it as the `postgres` user. */
function clusterOwner() {
  const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return process.getuid() === 0
    ? { uid: idOf('-u'), gid: idOf('-g') }
    : { uid: process.getuid(), gid: process.getgid() };
}

/** Starts a PostgreSQL of its own in a temporary folder. */
export async function startCluster() {
  const folder = await mkdtemp(join(tmpdir(), 'golf-cluster-'));
  const owner = clusterOwner();
  await chown(folder, owner.uid, owner.gid);
  const programs = execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();
  const run = (command, ...args) =>
    promisify(execFile)(join(programs, command), ['--pgdata=data', ...args], {
      cwd: folder,
      ...owner,
    });
  const port = await freePort();
  const control = (...args) =>
    run('pg_ctl', '--log=log', `--options=-p ${port} -h 127.0.0.1 -k ${folder}`, ...args);

  await run('initdb', '--username=golf', '--auth=trust', '--encoding=UTF8', '--no-locale');
  await control('start');
  return {
    url: `postgres://golf@127.0.0.1:${port}/postgres`,
    /** With no checkpoint, so that it comes back through crash recovery. */
    crashAndRestart: () => control('--mode=immediate', 'restart'),
    async remove() {
      await control('--mode=immediate', 'stop');
      await rm(folder, { recursive: true });
    },
  };
}
