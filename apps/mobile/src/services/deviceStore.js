import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from '../platform/deviceStorage';

const stores = [];

const unreadKeys = new Set();

/** A player's data may exist nowhere else, so what could not be read is not written over. */
const playerStorage = {
  getItem(key) {
    unreadKeys.delete(key);
    return deviceStorage.getItem(key).catch(() => {
      unreadKeys.add(key);
      return null;
    });
  },
  async setItem(key, value) {
    if (unreadKeys.has(key)) throw new Error(`${key} could not be read at launch.`);
    await deviceStorage.setItem(key, value);
  },
};

const playerKey = (name, userId) => `${name}:${userId}`;

/**
 * A zustand store kept on the device. Create it at module level, so it loads before any screen.
 * @param {string} name its storage key
 * @param {Function} initializer zustand's `(set, get) => state`
 * @param {{perPlayer?: boolean}} [options] `perPlayer` keeps a separate copy for each account
 */
export function createDeviceStore(name, initializer, { perPlayer = false } = {}) {
  const store = create(
    persist(initializer, {
      name,
      storage: createJSONStorage(() => (perPlayer ? playerStorage : deviceStorage)),
      skipHydration: true,
      // Over the initial state, not the current one, which may be the previous player's.
      merge: (stored) => ({ ...store.getInitialState(), ...stored }),
    }),
  );
  stores.push({ name, store, perPlayer });
  return store;
}

const playerStores = () => stores.filter(({ perPlayer }) => perPlayer);

export const loadSharedStores = () =>
  Promise.all(
    stores.filter(({ perPlayer }) => !perPlayer).map(({ store }) => store.persist.rehydrate()),
  );

/** Switches every per-player store to this account's copy. */
export const loadPlayerStores = (userId) =>
  Promise.all(
    playerStores().map(({ name, store }) => {
      store.persist.setOptions({ name: playerKey(name, userId) });
      return store.persist.rehydrate();
    }),
  );

export const erasePlayerStores = (userId) =>
  deviceStorage.multiRemove(playerStores().map(({ name }) => playerKey(name, userId)));
