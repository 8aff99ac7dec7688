import { Page } from '../../components/Page';

export function ReservationDetailScreen() {
  return <Page title="ReservationDetail" />;
}
