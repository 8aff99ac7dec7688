import { Page } from '../../components/Page';

export function TournamentsScreen() {
  return <Page tab title="Tournaments" />;
}
