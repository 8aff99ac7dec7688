import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { TabStrip } from '../../components/TabStrip';
import { tournamentStyles as styles } from '../../styles/tournaments.styles';
import { WithTournament } from '../Tournaments/WithTournament';
import { EntrantList } from './EntrantList';
import { SubmittedRounds } from './SubmittedRounds';
import { TournamentPicker } from './TournamentPicker';

const VIEWS = ['entrants', 'rounds'];

/** First the tournaments to pick from; with a `tournamentId`, its entrants and their rounds. */
export function StaffResultsScreen({ route }) {
  const { t } = useTranslation('tournaments');
  const [view, setView] = useState('entrants');
  const tournamentId = route.params?.tournamentId;
  if (!tournamentId) return <TournamentPicker />;

  const List = view === 'entrants' ? EntrantList : SubmittedRounds;
  return (
    <WithTournament tournamentId={tournamentId} title={t('staff.title')}>
      {({ name }) => (
        <Page scroll={false} title={name}>
          <TabStrip
            value={view}
            onChange={setView}
            options={VIEWS.map((value) => ({ value, label: t(`staff.${value}.tab`) }))}
            style={styles.underHeader}
          />
          <List tournamentId={tournamentId} />
        </Page>
      )}
    </WithTournament>
  );
}
