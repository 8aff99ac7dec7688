export function AverageRow() {
  return null;
}
