import { Page } from '../../components/Page';

export function RoundDetailScreen() {
  return <Page title="RoundDetail" />;
}
