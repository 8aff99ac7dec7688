import { Page } from '../../components/Page';

export function ReservationsScreen() {
  return <Page tab title="Reservations" />;
}
