import * as Location from 'expo-location';
import { usePositionStore } from '../../src/services/playerPosition';

const never = () => new Promise(() => {});

/**
 * Scripts what the phone says about the player's position.
 * @param {object} phone
 * @param {object} [phone.permission] What the system answers, asked or not
 * @param {{lat: number, lng: number}} [phone.at] Without it, the position never arrives
 */
export function setWhereabouts({
  permission = { status: 'granted' },
  switchedOn = true,
  at,
  accuracy,
  lastKnown = null,
}) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.hasServicesEnabledAsync.mockResolvedValue(switchedOn);
  Location.getLastKnownPositionAsync.mockResolvedValue(lastKnown);
  Location.getCurrentPositionAsync.mockImplementation(
    at ? async () => positionAt(at, { accuracy }) : never,
  );
}

/** A position as expo-location gives it. */
export const positionAt = ({ lat, lng }, { accuracy = 30, ageMs = 0 } = {}) => ({
  coords: { latitude: lat, longitude: lng, accuracy },
  timestamp: Date.now() - ageMs,
});

export const DENIED = { permission: { status: 'denied', canAskAgain: false } };

beforeEach(() => {
  usePositionStore.setState(usePositionStore.getInitialState());
  setWhereabouts(DENIED);
});
