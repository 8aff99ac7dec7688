import { mdiClipboardCheckOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/EmptyView';
import { PagedList } from '../../components/PagedList';
import { useSubmittedRounds } from '../../hooks/useStaffResults';
import { ViewChips } from '../Tournaments/ViewChips';
import { SubmittedRoundCard } from './SubmittedRoundCard';

const VIEWS = ['waiting', 'all'];

export function SubmittedRounds({ tournamentId }) {
  const { t } = useTranslation('tournaments');
  const [view, setView] = useState('waiting');

  return (
    <PagedList
      query={useSubmittedRounds(tournamentId, view)}
      header={
        <ViewChips textKey="staff.rounds.views" choices={VIEWS} value={view} onChange={setView} />
      }
      renderItem={({ item }) => <SubmittedRoundCard tournamentId={tournamentId} round={item} />}
      empty={
        <EmptyView
          icon={mdiClipboardCheckOutline}
          title={t('staff.rounds.empty')}
          message={t('staff.rounds.hint')}
        />
      }
    />
  );
}
