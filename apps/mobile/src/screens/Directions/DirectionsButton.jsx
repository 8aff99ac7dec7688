export function DirectionsButton() {
  return null;
}
