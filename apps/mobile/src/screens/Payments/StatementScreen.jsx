import { Page } from '../../components/Page';

export function StatementScreen() {
  return <Page title="Statement" />;
}
