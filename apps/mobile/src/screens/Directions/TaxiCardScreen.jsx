import { Page } from '../../components/Page';

export function TaxiCardScreen() {
  return <Page title="TaxiCard" />;
}
