import { mdiShareVariantOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { groupMessage, groupOf } from '../../helpers/groupMessage.helper';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';
import { useUpcoming } from '../../hooks/useUpcoming';
import { useVenue } from '../../hooks/useVenues';
import { shareText } from '../../platform/shareText';

/** Shares the date, every bay booked for that time, each person's share and the way there. */
export function ShareWithGroupButton({ reservation, ...props }) {
  const { t } = useTranslation('booking');
  const format = useFormat();
  const toast = useToast();
  const { data: venue } = useVenue(reservation.venueId);
  const { reservations } = useUpcoming();

  async function share() {
    const message = groupMessage(groupOf(reservation, reservations), venue, { t, format });
    if ((await shareText(message)) === 'copied') toast(t('group.copied'));
  }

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
