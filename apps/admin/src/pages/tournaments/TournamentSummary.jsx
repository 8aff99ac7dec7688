import { Status } from '../../components/Layout.jsx';

export const TournamentStatus = ({ tournament: { calledOffAt, status } }) => (
  <Status of="tournament" value={calledOffAt ? 'called_off' : status} />
);

export const entrantsOf = ({ entrantCount, maxEntrants }) =>
  maxEntrants ? `${entrantCount} / ${maxEntrants}` : String(entrantCount);
