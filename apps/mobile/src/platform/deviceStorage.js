import AsyncStorage from '@react-native-async-storage/async-storage';

/** Unencrypted key-value storage; `localStorage` in a browser. */
export const deviceStorage = AsyncStorage;
