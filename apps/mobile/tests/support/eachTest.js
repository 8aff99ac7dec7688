import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

// Generous, for a busy CI machine; a passing test never waits this long.
configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => act(() => notify()));

// Writes reach the stand-in disk at once, so no timer outlives its test.
jest.mock('@tanstack/query-async-storage-persister', () => {
  const { createAsyncStoragePersister } = jest.requireActual(
    '@tanstack/query-async-storage-persister',
  );
  return {
    createAsyncStoragePersister: (options) =>
      createAsyncStoragePersister({ ...options, throttleTime: 0 }),
  };
});

// These library components finish an animation or a batch on a timer, which no test can wrap.
const TIMER_DRIVEN = /^(Animated|BottomTabView|Modal|Snackbar|VirtualizedList)/;
const reportError = console.error;
console.error = (message, ...details) => {
  const unwrappable =
    String(message).includes('not wrapped in act') && TIMER_DRIVEN.test(details[0]);
  if (!unwrappable) reportError(message, ...details);
};

beforeEach(async () => {
  jest.clearAllMocks();
  NetInfo.emit({ isConnected: true, isInternetReachable: true });
  SecureStore.items.clear();
  await AsyncStorage.clear();
});
