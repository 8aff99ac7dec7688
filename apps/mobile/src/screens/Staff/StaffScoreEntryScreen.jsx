import { Page } from '../../components/Page';

export function StaffScoreEntryScreen() {
  return <Page title="StaffScoreEntry" />;
}
