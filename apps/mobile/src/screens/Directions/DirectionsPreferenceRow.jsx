export function DirectionsPreferenceRow() {
  return null;
}
