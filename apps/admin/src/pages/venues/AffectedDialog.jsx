import { Text } from '@mantine/core';
import { MINUTE_MS, toMs } from '@screen-park-golf/domain/time';
import { Dialog } from '../../components/Dialog.jsx';
import { PageLink } from '../../components/Layout.jsx';
import { Rows } from '../../components/Rows.jsx';
import { useWords } from '../../locales/useWords.js';

/**
 * The bookings that a change would affect, and the choice to go ahead.
 * @param {object} props the rest are the `Dialog`'s
 * @param {{bookings: object[], acknowledgement: string}} props.refusal a `bookings_affected`
 * @param {(extra: {acknowledgement: string}) => void} props.onAcknowledge
 */
export function AffectedDialog({
  refusal: { bookings, acknowledgement },
  onAcknowledge,
  ...dialog
}) {
  const { t, slot, player } = useWords();
  const codeLink = ({ reservationId, code }) => (
    <PageLink to={`/bookings/${reservationId}`} target="_blank">
      {code}
    </PageLink>
  );
  const customer = ({ code, nickname, note, unpaid }) => {
    if (!code) return note;
    return unpaid
      ? `${player(nickname)} (${t('status.booking.pending_payment')})`
      : player(nickname);
  };
  const columns = [
    {
      label: 'time',
      wraps: true,
      cell: ({ start, end }) => slot({ start, durationMin: (toMs(end) - toMs(start)) / MINUTE_MS }),
    },
    { label: 'bay', cell: (row) => row.bayName },
    { label: 'code', cell: (row) => (row.code ? codeLink(row) : t('status.booking.blocked')) },
    { label: 'customer', wraps: true, cell: customer },
    { label: 'reason', cell: (row) => t(`venues.loss.${row.loss}`) },
  ];
  return (
    <Dialog
      {...dialog}
      size="56rem"
      title={t('venues.affected', { count: bookings.length })}
      action={t('venues.goAhead')}
      onSubmit={() => onAcknowledge({ acknowledgement })}
    >
      <Text>{t('venues.affectedHint')}</Text>
      <Rows columns={columns} rows={bookings} />
    </Dialog>
  );
}
