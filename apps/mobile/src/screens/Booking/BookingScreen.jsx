import { Page } from '../../components/Page';

export function BookingScreen() {
  return <Page title="Booking" />;
}
