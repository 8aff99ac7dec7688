import { create } from 'zustand';

// Smaller differences are the network's delay, and not worth a render.
const TOLERANCE_MS = 1000;

export const useClockOffset = create(() => ({ offsetMs: 0 }));

/** Epoch milliseconds by the server's clock, so that a wrong phone clock moves no deadline. */
export const serverNow = () => Date.now() + useClockOffset.getState().offsetMs;

/** @param {string | undefined} serverTime a response's `X-Server-Time` */
export function noteServerTime(serverTime) {
  const serverMs = Date.parse(serverTime);
  if (Math.abs(serverMs - serverNow()) > TOLERANCE_MS) {
    useClockOffset.setState({ offsetMs: serverMs - Date.now() });
  }
}
