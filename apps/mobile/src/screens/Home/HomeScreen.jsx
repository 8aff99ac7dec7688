import { mdiAccountCircleOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { ROUTES } from '../../constants/routes.constants';
import { useAccount } from '../../hooks/useAccount';
import { useRefreshVisible } from '../../hooks/useRefreshVisible';
import { homeStyles as styles } from '../../styles/home.styles';
import { NextReservationSection } from '../Reservations/NextReservationSection';
import { LatestRoundSection } from '../Scorecard/LatestRoundSection';
import { OngoingTournamentsSection } from '../Tournaments/OngoingTournamentsSection';
import { HomeTiles } from './HomeTiles';

export function HomeScreen() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { nickname } = useAccount();
  const refresh = useRefreshVisible();

  return (
    <Page
      tab
      title={t('title')}
      onRefresh={refresh}
      action={
        <Button
          compact
          testID="home-profile"
          variant="secondary"
          icon={mdiAccountCircleOutline}
          label={t('profile')}
          style={styles.profileButton}
          onPress={() => navigation.navigate(ROUTES.Profile)}
        />
      }
    >
      <AppText variant="heading">{t('greeting', { nickname })}</AppText>
      <HomeTiles />
      <NextReservationSection />
      <OngoingTournamentsSection />
      <LatestRoundSection />
    </Page>
  );
}
