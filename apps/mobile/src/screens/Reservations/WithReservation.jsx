import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';
import { useWatchedReservation } from '../../hooks/useWatchedReservation';

/** A titled page of skeleton or error until the reservation is there; then `children(reservation)`. */
export function WithReservation({ reservationId, title, children }) {
  const query = useWatchedReservation(reservationId);
  if (query.data) return children(query.data);

  return (
    <Page title={title}>
      <QueryView query={query} />
    </Page>
  );
}
