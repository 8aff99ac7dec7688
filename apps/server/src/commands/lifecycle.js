import closeWithGrace from 'close-with-grace';
import { claimDatabase, migrate } from '../db/migrate.js';
import { StartProblem } from './problem.js';

const SHUTDOWN_LIMIT_MS = 25_000;

/** @param {'demo' | 'serve'} mode */
export async function prepareDatabase(db, mode) {
  await migrate(db);
  const owner = await claimDatabase(db, mode);
  if (owner !== mode) {
    throw new StartProblem(`This database was made by "${owner}", so "${mode}" will not use it.`);
  }
}

/**
 * Listens and sweeps until a signal comes, then finishes the requests under way and cleans up.
 * @param {{host: string, port: number, cleanUp: () => Promise<void>}} options
 * @returns {Promise<string>} the address
 */
export async function runUntilStopped(app, { host, port, cleanUp }) {
  const address = await app.listen({ host, port }).catch((error) => {
    throw new StartProblem(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Choose another with --port.`
        : `Cannot listen on ${host}:${port}: ${error.message}`,
    );
  });
  app.sweeper.start();
  closeWithGrace({ delay: SHUTDOWN_LIMIT_MS, logger: app.log }, async ({ err }) => {
    if (err) app.log.error({ err }, 'stopping after an unexpected error');
    await app.close();
    await cleanUp();
  });
  return address;
}
