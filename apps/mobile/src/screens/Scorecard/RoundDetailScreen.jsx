import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Page } from '../../components/Page';
import { ROUTES } from '../../constants/routes.constants';
import { canEdit } from '../../helpers/round.helper';
import { useAccount } from '../../hooks/useAccount';
import { useOpenTab } from '../../hooks/useOpenTab';
import { CompanionActions } from './CompanionActions';
import { ComparisonCard } from './ComparisonCard';
import { OwnerActions } from './OwnerActions';
import { RefusalNotice } from './RefusalNotice';
import { RoundPage } from './RoundPage';
import { RoundStanding } from './RoundStanding';
import { ShareButtons } from './ShareButtons';
import { StorageWarning } from './StorageWarning';
import { SummaryCard } from './SummaryCard';

export function RoundDetailScreen({ route }) {
  const { t } = useTranslation('scorecard');
  const userId = useAccount().id;
  const openTab = useOpenTab();
  const pictureRef = useRef(null);
  const showList = () => openTab(ROUTES.Scorecard);

  function actionsFor(round) {
    if (canEdit(round, userId)) return <OwnerActions round={round} onDeleted={showList} />;
    if (round.ownerId !== userId) return <CompanionActions round={round} onLeft={showList} />;
    return <AppText tone="secondary">{t('detail.locked')}</AppText>;
  }

  return (
    <RoundPage roundId={route.params.roundId} title={t('detail.title')}>
      {(round) => (
        <Page
          title={t('detail.title')}
          footer={<ShareButtons round={round} pictureRef={pictureRef} />}
        >
          <StorageWarning />
          {round.refusal && <RefusalNotice round={round} onDiscarded={showList} />}
          <SummaryCard round={round} pictureRef={pictureRef} />
          <RoundStanding round={round} />
          <ComparisonCard round={round} />
          {actionsFor(round)}
        </Page>
      )}
    </RoundPage>
  );
}
