import { createClock } from '../src/clock.js';
import { migrate } from '../src/db/migrate.js';
import { buildDemoApp } from '../src/demo/index.js';
import { createGateway } from '../src/gateways/local/index.js';
import { openTestDatabase } from '../test/support/database.js';
import { addUser, clientOver, injectInto } from '../test/support/server.js';

const GATEWAY_CALLS = ['prepare', 'confirm', 'lookUp', 'void', 'refund'];

/**
 * Kills the server partway through a request: from the chosen step on, nothing that it does
 * reaches the database or the gateway, and its open transaction rolls back.
 */
function createFuse() {
  let stepsLeft = Infinity;
  return {
    step() {
      stepsLeft -= 1;
      if (stepsLeft < 0) throw new Error('simulated crash');
    },
    /** Resolves to the request's response, or to null if the server died first. */
    async run(steps, request) {
      stepsLeft = steps;
      const response = await request();
      const blown = stepsLeft < 0;
      stepsLeft = Infinity;
      return blown ? null : response;
    },
  };
}

/**
 * The real server, with a fuse before each SQL statement and on both sides of each gateway call.
 * @param {(parts: {db, gateway}) => Promise<void>} [sabotage] breaks a guard, to test the checks
 */
export async function createWorld(sabotage) {
  const database = await openTestDatabase();
  const { db } = database;
  await migrate(db);
  const clock = createClock();
  const gateway = await createGateway({ db, approvalDelayMs: 0 });
  await sabotage?.({ db, gateway });

  const fuse = createFuse();
  const fusedDb = db.withPlugin({
    transformQuery({ node }) {
      fuse.step();
      return node;
    },
    transformResult: async ({ result }) => result,
  });
  const fusedCall = (call) => async (order) => {
    fuse.step();
    const answer = await gateway[call](order);
    fuse.step();
    return answer;
  };
  const fusedGateway = {
    ...gateway,
    ...Object.fromEntries(GATEWAY_CALLS.map((call) => [call, fusedCall(call)])),
  };
  const app = await buildDemoApp({ db: fusedDb, clock, gateway: fusedGateway });
  const send = injectInto(app);

  return {
    db,
    clock,
    gateway,
    fuse,
    stranger: clientOver(send),
    async newUser(fields) {
      const user = await addUser(db, clock.now(), fields);
      return { ...user, ...clientOver(send, user.token) };
    },
    close: () => app.close().then(database.close),
  };
}
