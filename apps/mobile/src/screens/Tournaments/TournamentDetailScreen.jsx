import { Page } from '../../components/Page';

export function TournamentDetailScreen() {
  return <Page title="TournamentDetail" />;
}
