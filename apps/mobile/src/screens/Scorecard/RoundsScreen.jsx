import { Page } from '../../components/Page';

export function RoundsScreen() {
  return <Page tab title="Rounds" />;
}
