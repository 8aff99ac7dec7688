import { buildApp } from '../app.js';
import { createClock } from '../clock.js';
import { openPostgres } from '../db/postgres.js';
import { loadGateway } from '../gateways/index.js';
import { prepareDatabase, runUntilStopped } from './lifecycle.js';
import { StartProblem } from './problem.js';

/** @param {{host: string, port: number}} options */
export async function serve({ host, port }) {
  const { env } = process;
  const missing = ['DATABASE_URL', 'PAYMENT_GATEWAY'].filter((name) => !env[name]);
  if (missing.length > 0) throw new StartProblem(`Set ${missing.join(' and ')}.`);

  const db = openPostgres(env.DATABASE_URL);
  await prepareDatabase(db, 'serve');
  const gateway = await loadGateway(env.PAYMENT_GATEWAY, { db, env });
  const settings = { demo: false, kakaoSignIn: 'off', corsOrigins: false, seller: {} };
  const app = await buildApp({ db, clock: createClock(), gateway, settings }, { logger: true });
  await runUntilStopped(app, { host, port, cleanUp: () => db.destroy() });
}
