const EVENTS = ['online', 'offline'];

// netinfo's web build ignores these events wherever `navigator.connection` exists.
export function watchConnection(report) {
  const update = () => report(navigator.onLine);
  update();
  EVENTS.forEach((name) => window.addEventListener(name, update));
  return () => EVENTS.forEach((name) => window.removeEventListener(name, update));
}
