import { Page } from '../../components/Page';

export function MapScreen() {
  return <Page tab title="Map" />;
}
