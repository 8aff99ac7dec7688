import { Page } from '../../components/Page';

export function BookingConfirmedScreen() {
  return <Page title="BookingConfirmed" />;
}
