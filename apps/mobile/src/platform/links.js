import { Linking } from 'react-native';

/** Resolves to false when no app took the URL. */
export const openUrl = (url) =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );

/** On a phone the URL's scheme must be declared in the native configuration. */
export const canOpenUrl = (url) => Linking.canOpenURL(url).catch(() => false);

export const callPhone = (number) => openUrl(`tel:${number.replace(/[^\d+]/g, '')}`);

/** Phones only. */
export const openAppSettings = () => Linking.openSettings();
