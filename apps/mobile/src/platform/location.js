import * as Location from 'expo-location';

const LAST_KNOWN_MAX_AGE_MS = 30 * 60_000;

const toFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  at: timestamp,
});

/**
 * What the player allows. With `ask` the system is always asked, because `canAskAgain` is wrongly
 * false once a one-time permission has lapsed.
 * @returns {Promise<'precise'|'approximate'|'denied'>}
 */
export async function locationAccess({ ask }) {
  const { status, ios, android } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (status !== 'granted') return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'precise';
}

export const isLocationSwitchedOn = () => Location.hasServicesEnabledAsync();

/** A recent fix that the system already has, or null. It answers at once. */
export async function lastKnownFix() {
  const position = await Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS });
  return position && toFix(position);
}

/** A new fix. It may never answer. */
export const currentFix = async () =>
  toFix(
    await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
      // Browsers only: expo-location would accept a position of any age there.
      maximumAge: 60_000,
    }),
  );
