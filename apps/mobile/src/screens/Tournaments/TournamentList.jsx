import { mdiTrophyOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/EmptyView';
import { PagedList } from '../../components/PagedList';
import { useTournamentList } from '../../hooks/useTournaments';
import { TournamentCard } from './TournamentCard';
import { ViewChips } from './ViewChips';

const VIEWS = ['current', 'entered'];

export function TournamentList() {
  const { t } = useTranslation('tournaments');
  const [view, setView] = useState('current');
  const query = useTournamentList(view);

  return (
    <PagedList
      query={query}
      header={<ViewChips textKey="list.views" choices={VIEWS} value={view} onChange={setView} />}
      renderItem={({ item }) => <TournamentCard tournament={item} />}
      empty={
        <EmptyView
          icon={mdiTrophyOutline}
          title={t(`list.empty.${view}.title`)}
          message={t(`list.empty.${view}.message`)}
          actionLabel={view === 'entered' && t('list.browse')}
          onAction={() => setView('current')}
        />
      }
    />
  );
}
