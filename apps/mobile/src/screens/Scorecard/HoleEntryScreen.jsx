import { Page } from '../../components/Page';

export function HoleEntryScreen() {
  return <Page title="HoleEntry" />;
}
