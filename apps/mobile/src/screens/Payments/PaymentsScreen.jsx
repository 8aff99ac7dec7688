import { Page } from '../../components/Page';

export function PaymentsScreen() {
  return <Page title="Payments" />;
}
