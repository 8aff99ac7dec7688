import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';
import { useTournament } from '../../hooks/useTournaments';

/** A titled page of skeleton or error until the tournament is there; then `children(tournament)`. */
export function WithTournament({ tournamentId, title, children }) {
  const query = useTournament(tournamentId);

  return query.data ? (
    children(query.data)
  ) : (
    <Page title={title}>
      <QueryView query={query} />
    </Page>
  );
}
