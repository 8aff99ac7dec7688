import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';

/** Airplane mode, as netinfo reports it. While offline, the fake API gives no answer. */
export const setOnline = (online) =>
  act(async () => NetInfo.emit({ isConnected: online, isInternetReachable: online }));

/** Everything in async-storage as one text, to search for what must or must not be there. */
export const storedText = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
