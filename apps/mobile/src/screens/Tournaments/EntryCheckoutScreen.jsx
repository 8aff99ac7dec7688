import { Page } from '../../components/Page';

export function EntryCheckoutScreen() {
  return <Page title="EntryCheckout" />;
}
