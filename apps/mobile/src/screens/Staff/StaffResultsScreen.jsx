import { Page } from '../../components/Page';

export function StaffResultsScreen() {
  return <Page title="StaffResults" />;
}
