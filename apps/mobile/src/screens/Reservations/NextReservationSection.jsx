export function NextReservationSection() {
  return null;
}
