import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { ownParticipation } from '../../helpers/tournament.helper';
import { useRefreshVisible } from '../../hooks/useRefreshVisible';
import { useServerNow } from '../../hooks/useServerNow';
import { ParticipationNotice } from './ParticipationNotice';
import { RegisterButton } from './RegisterButton';
import { Standings } from './Standings';
import { TournamentFacts } from './TournamentFacts';
import { WithdrawButton } from './WithdrawButton';
import { WithTournament } from './WithTournament';

const FACTS = ['period', 'place', 'course', 'fee', 'entrants'];
const WITH_BUTTON = ['open', 'pending_payment'];

export function TournamentDetailScreen({ route }) {
  const { t } = useTranslation('tournaments');

  return (
    <WithTournament tournamentId={route.params.tournamentId} title={t('detail.title')}>
      {(tournament) => <TournamentDetail key={tournament.id} tournament={tournament} />}
    </WithTournament>
  );
}

function TournamentDetail({ tournament }) {
  const { t } = useTranslation('tournaments');
  const refresh = useRefreshVisible();
  const held = tournament.myEntry?.status === 'pending_payment';
  const now = useServerNow(held ? 1000 : undefined);
  const participation = ownParticipation(tournament, now);

  return (
    <Page
      testID="tournament-detail"
      title={t('detail.title')}
      onRefresh={refresh}
      footer={
        WITH_BUTTON.includes(participation) && (
          <RegisterButton tournament={tournament} held={participation === 'pending_payment'} />
        )
      }
    >
      <ParticipationNotice tournament={tournament} participation={participation} />
      <TournamentFacts tournament={tournament} facts={FACTS} />
      <Card title={t('detail.rules')}>
        {tournament.rules && <AppText>{tournament.rules}</AppText>}
        <AppText tone="secondary">{t('detail.whatCounts')}</AppText>
      </Card>
      {participation === 'registered' && <WithdrawButton tournament={tournament} />}
      {participation !== 'called_off' && <Standings tournament={tournament} />}
    </Page>
  );
}
