/** The server's only source of time. The demo and the tests can freeze it. */
export function createClock() {
  let frozenAt = null;
  return {
    now: () => new Date(frozenAt ?? Date.now()),
    /** @param {Date|string|number|null} instant null returns to real time */
    freeze(instant) {
      frozenAt = instant;
    },
  };
}
