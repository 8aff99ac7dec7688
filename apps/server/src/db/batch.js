import DataLoader from 'dataloader';

/**
 * Lets the reads that are asked for in one turn of the event loop share one statement, since a
 * round trip costs more than an index lookup. Nothing is cached, so no answer predates its request.
 * @param {(keys: any[]) => Promise<any[]>} readMany gives one answer for each key, in order
 * @returns {(key: any) => Promise<any>}
 */
export function batched(readMany) {
  const loader = new DataLoader(readMany, { cache: false, batchScheduleFn: setImmediate });
  return (key) => loader.load(key);
}
