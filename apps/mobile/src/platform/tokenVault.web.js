import { deviceStorage } from './deviceStorage';

const KEY = 'session-token';

/** A browser has no secure store. */
export const tokenVault = {
  read: () => deviceStorage.getItem(KEY),
  write: (token) => deviceStorage.setItem(KEY, token),
  erase: () => deviceStorage.removeItem(KEY),
};
