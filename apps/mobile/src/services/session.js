import { tokenVault } from '../platform/tokenVault';
import {
  createDeviceStore,
  erasePlayerStores,
  loadPlayerStores,
  loadSharedStores,
} from './deviceStore';
import { loadPlayerCache } from './queryCache';

const NOBODY = 'nobody';

/** Who is signed in. It is kept on the device, so the app opens without asking the server. */
export const useSession = createDeviceStore('session', () => ({ user: null }));

let token = null;

export const sessionToken = () => token;

const loadPlayerData = (userId) => Promise.all([loadPlayerCache(userId), loadPlayerStores(userId)]);

/** Picks up the session of the last launch. */
export async function restoreSession() {
  // Android cannot decrypt a token restored from another phone's backup.
  [token] = await Promise.all([tokenVault.read().catch(() => null), loadSharedStores()]);
  const { user } = useSession.getState();

  // The Keychain outlives an uninstall, so either half can be there without the other.
  await (token && user ? loadPlayerData(user.id) : endSession());
}

/** @param {{token: string, user: object}} session the server's answer to a sign-in */
export async function beginSession(session) {
  await Promise.all([tokenVault.write(session.token), loadPlayerData(session.user.id)]);
  token = session.token;
  useSession.setState({ user: session.user });
}

export const updateSessionUser = (user) => useSession.setState({ user });

/** Signs out on this device. Rounds not yet uploaded wait there for the same player's return. */
export async function endSession() {
  token = null;
  useSession.setState({ user: null });
  await Promise.all([tokenVault.erase(), loadPlayerData(NOBODY)]);
}

/** Signs out, and erases everything that the device kept for the account. */
export async function forgetPlayer() {
  const { user } = useSession.getState();
  await endSession();
  await erasePlayerStores(user.id);
}
