import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HoldCountdown } from '../../components/HoldCountdown';
import { Notice } from '../../components/Notice';
import { ROUTES } from '../../constants/routes.constants';
import { useErrorText } from '../../hooks/useErrorText';
import { useFormat } from '../../hooks/useFormat';
import { useReleaseHold } from '../../hooks/useHoldSlot';
import { useOnline } from '../../hooks/useOnline';

/**
 * Leads back to checkout, or lets the slot go.
 * @param {{hold: object}} props from `unpaidHoldOf`
 */
export function UnpaidHoldCard({ reservation, hold }) {
  const { t } = useTranslation('reservationDetail');
  const format = useFormat();
  const errorText = useErrorText('reservationDetail');
  const navigation = useNavigation();
  const online = useOnline();
  const release = useReleaseHold();
  const isChange = hold !== reservation;
  const words = isChange ? 'pendingChange' : 'hold';

  return (
    <Card testID="unpaid-hold" title={isChange && t('pendingChange.title')}>
      {isChange && (
        <>
          <AppText variant="strong">
            {format.date(hold.start)} {format.timeRange(hold.start, hold.durationMin)} ·{' '}
            {hold.bayName}
          </AppText>
          <AppText tone="secondary">{t('pendingChange.message')}</AppText>
        </>
      )}
      <HoldCountdown until={hold.holdExpiresAt} />
      {release.error && <Notice tone="bad" message={errorText(release.error)} />}
      <Button
        testID="hold-pay"
        label={t(`${words}.pay`)}
        amount={hold.differenceKRW ?? hold.priceKRW}
        disabled={!online || release.isPending}
        onPress={() => navigation.navigate(ROUTES.Checkout, { reservationId: reservation.id })}
      />
      <Button
        testID="hold-release"
        variant="secondary"
        label={t(`${words}.release`)}
        busy={release.isPending}
        disabled={!online}
        onPress={() => release.mutate(reservation.id)}
      />
    </Card>
  );
}
