import { mdiAccountSearchOutline, mdiClockOutline } from '@mdi/js';
import { phaseAt } from '@screen-park-golf/domain/tournaments';
import { useTranslation } from 'react-i18next';
import { AwaitedPage } from '../../components/AwaitedPage';
import { EmptyView } from '../../components/EmptyView';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';
import { useServerNow } from '../../hooks/useServerNow';
import { useEntrant } from '../../hooks/useStaffResults';
import { useTournament } from '../../hooks/useTournaments';
import { ResultForm } from './ResultForm';

export function StaffScoreEntryScreen({ route }) {
  const { t } = useTranslation('tournaments');
  const { tournamentId, userId } = route.params;
  const now = useServerNow();
  const query = useTournament(tournamentId);
  const entrant = useEntrant(tournamentId, userId);
  const title = t('staff.form.title');

  return (
    <AwaitedPage query={query} title={title}>
      {(tournament) =>
        entrant.data && phaseAt(tournament, now) !== 'upcoming' ? (
          <ResultForm tournament={tournament} entrant={entrant.data} />
        ) : (
          <Page title={title}>
            <QueryView query={entrant}>
              {(found) =>
                found ? (
                  <EmptyView icon={mdiClockOutline} title={t('staff.form.notStarted')} />
                ) : (
                  <EmptyView icon={mdiAccountSearchOutline} title={t('errors.not_an_entrant')} />
                )
              }
            </QueryView>
          </Page>
        )
      }
    </AwaitedPage>
  );
}
