import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { STANDING_TONES } from '../../components/ReservationBadge';
import { moneyTotals } from '../../helpers/reservationMoney.helper';
import { useFormat } from '../../hooks/useFormat';

function refundSentence(payments, { t, format }) {
  const { chargedKRW, refundedKRW, refundingKRW } = moneyTotals(payments);
  if (chargedKRW === 0) return t('standing.nothingCharged');
  if (refundingKRW > 0) return t('standing.refunding', { amount: format.won(refundingKRW) });
  if (refundedKRW > 0) return t('standing.refunded', { amount: format.won(refundedKRW) });
  return t('standing.noRefund');
}

function changeSentence(changedKRW, payments, { t, format }) {
  const amount = format.won(Math.abs(changedKRW));
  if (changedKRW > 0) return t('changed.charged', { amount });
  if (changedKRW === 0) return t('changed.even');
  const onItsWay = moneyTotals(payments).refundingKRW > 0;
  return t(onItsWay ? 'changed.refunding' : 'changed.refunded', { amount });
}

/**
 * The band that says how a reservation stands and, once it is cancelled, where the money is.
 * @param {{standing: string, changedKRW: number}} props `changedKRW` is the difference of a change
 *   that was just made, or NaN
 */
export function StandingNotice({ reservation, standing, changedKRW }) {
  const { t } = useTranslation('reservationDetail');
  const language = { t, format: useFormat() };
  const { payments, cancelNote } = reservation;
  const band = { testID: 'reservation-standing', tone: STANDING_TONES[standing] };

  if (standing === 'confirmed' && Number.isInteger(changedKRW)) {
    const message = changeSentence(changedKRW, payments, language);
    return <Notice {...band} role="status" title={t('changed.title')} message={message} />;
  }

  const cancelled = ['cancelled', 'cancelled_by_venue', 'expired'].includes(standing);
  const sentences = cancelled
    ? [cancelNote && t('standing.reason', { cancelNote }), refundSentence(payments, language)]
    : [t(`standing.${standing}`)];
  return (
    <Notice
      {...band}
      title={t(`reservations:status.${standing}`)}
      message={sentences.filter(Boolean).join('\n')}
    />
  );
}
