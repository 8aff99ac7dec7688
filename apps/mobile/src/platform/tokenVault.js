import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';

/** The session token, in the Keychain or the Android Keystore. */
export const tokenVault = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (token) => SecureStore.setItemAsync(KEY, token),
  erase: () => SecureStore.deleteItemAsync(KEY),
};
