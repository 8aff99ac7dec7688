import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { useTournamentText } from './useTournamentText';

/** A card of a tournament's name and some `facts`, which are keys of `useTournamentText`. */
export function TournamentFacts({ tournament, facts }) {
  const { t } = useTranslation('tournaments');
  const text = useTournamentText(tournament);

  return (
    <Card title={tournament.name}>
      {facts.map((fact) => (
        <DetailRow
          key={fact}
          testID={`tournament-${fact}`}
          caption={t(`facts.${fact}`)}
          value={text[fact]}
        />
      ))}
    </Card>
  );
}
