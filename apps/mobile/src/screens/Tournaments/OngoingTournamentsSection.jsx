export function OngoingTournamentsSection() {
  return null;
}
