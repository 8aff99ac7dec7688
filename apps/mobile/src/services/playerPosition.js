import { isInKorea } from '@screen-park-golf/domain/geo';
import { create } from 'zustand';
import {
  currentFix,
  isLocationSwitchedOn,
  lastKnownFix,
  locationAccess,
} from '../platform/location';

const PATIENCE_MS = 8000;
const APPROXIMATE_BEYOND_M = 1000;

/**
 * Where the player is. It lives in memory only, and is never saved or sent to our server.
 * `status` is unknown, locating, found, approximate, denied, off, silent or abroad; `position` is
 * `{lat, lng, at, approximate}` or null.
 */
export const usePositionStore = create(() => ({ status: 'unknown', position: null }));

const withoutPosition = (status) => usePositionStore.setState({ status, position: null });

function accept({ accuracyM, ...fix }, access) {
  if (!isInKorea(fix)) return withoutPosition('abroad');
  const approximate = access === 'approximate' || accuracyM > APPROXIMATE_BEYOND_M;
  usePositionStore.setState({
    status: approximate ? 'approximate' : 'found',
    position: { ...fix, approximate },
  });
}

function stopWaiting() {
  if (usePositionStore.getState().status === 'locating') withoutPosition('silent');
}

let patience;

function startWaiting() {
  if (!usePositionStore.getState().position) withoutPosition('locating');
  clearTimeout(patience);
  patience = setTimeout(stopWaiting, PATIENCE_MS);
}

async function readPosition({ ask }) {
  const access = await locationAccess({ ask });
  if (access === 'denied' && !ask) return;
  // iOS reports a switched-off service as a refusal, so this is checked first.
  if (!(await isLocationSwitchedOn())) return withoutPosition('off');
  if (access === 'denied') return withoutPosition('denied');

  // The time spent on the prompt, or in Settings, does not count.
  startWaiting();
  const known = await lastKnownFix();
  if (known) accept(known, access);
  accept(await currentFix(), access);
}

/** Updates the position if the player already allows it, and never shows a prompt. */
export const refreshPosition = () => readPosition({ ask: false }).catch(stopWaiting);

/** Asks for permission and finds the player. A fix that comes after we stop waiting still counts. */
export function locatePlayer() {
  // A browser's prompt also waits for the position, so it too may never answer.
  startWaiting();
  return readPosition({ ask: true }).catch(stopWaiting);
}
