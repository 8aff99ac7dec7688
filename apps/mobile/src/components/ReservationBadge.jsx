import { useTranslation } from 'react-i18next';
import { standingOf } from '../helpers/reservation.helper';
import { StatusBadge } from './StatusBadge';

/** The tone of each result of `standingOf`. */
export const STANDING_TONES = {
  pending_payment: 'waiting',
  confirmed: 'good',
  completed: 'neutral',
  no_show: 'bad',
  cancelled: 'bad',
  cancelled_by_venue: 'bad',
  expired: 'neutral',
};

/** A reservation's status at `now`, in words. */
export function ReservationBadge({ reservation, now, ...props }) {
  const { t } = useTranslation('reservations');
  const standing = standingOf(reservation, now);

  return <StatusBadge tone={STANDING_TONES[standing]} label={t(`status.${standing}`)} {...props} />;
}
