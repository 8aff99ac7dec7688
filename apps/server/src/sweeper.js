import { setTimeout as sleep } from 'node:timers/promises';

const SWEEP_EVERY_MS = 5000;

/**
 * Runs the features' background jobs, one sweep at a time. Every job is safe to run in several
 * processes at once.
 * @param {{jobs: Map<string, Function>, log: object}} ctx
 */
export function createSweeper({ jobs, log }) {
  const stopping = new AbortController();
  let latest = Promise.resolve();

  async function runJobs() {
    const failed = [];
    for (const [name, job] of jobs) {
      await job().catch((err) => {
        log.error({ err, job: name }, 'background job failed');
        failed.push(name);
      });
    }
    return failed;
  }

  /** Sweeps after any sweep under way, and resolves to the names of the jobs that failed. */
  function run() {
    latest = latest.then(runJobs);
    return latest;
  }

  async function start() {
    while (!stopping.signal.aborted) {
      await run();
      await sleep(SWEEP_EVERY_MS, null, { signal: stopping.signal }).catch(() => {});
    }
  }

  function stop() {
    stopping.abort();
    return latest;
  }

  return { run, start, stop };
}
