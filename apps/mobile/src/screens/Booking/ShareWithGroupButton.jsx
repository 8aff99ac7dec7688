import { mdiShareVariantOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { groupMessage, groupOf } from '../../helpers/groupMessage.helper';
import { useFormat } from '../../hooks/useFormat';
import { useShareText } from '../../hooks/useShareText';
import { useUpcoming } from '../../hooks/useUpcoming';
import { useVenue } from '../../hooks/useVenues';

/** Shares the date, every bay booked for that time, each person's share and the way there. */
export function ShareWithGroupButton({ reservation, ...props }) {
  const { t } = useTranslation('booking');
  const format = useFormat();
  const shareText = useShareText(t('group.copied'));
  const { data: venue } = useVenue(reservation.venueId);
  const { reservations } = useUpcoming();

  const share = () =>
    shareText(groupMessage(groupOf(reservation, reservations), venue, { t, format }));

  return (
    <Button
      testID="share-with-group"
      variant="secondary"
      icon={mdiShareVariantOutline}
      label={t('group.action')}
      disabled={!venue}
      onPress={share}
      {...props}
    />
  );
}
