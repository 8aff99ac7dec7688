export function LatestRoundSection() {
  return null;
}
