import { Page } from '../../components/Page';

export function VenueDetailScreen() {
  return <Page title="VenueDetail" />;
}
