import { Page } from '../../components/Page';

export function CheckoutScreen() {
  return <Page title="Checkout" />;
}
