import { Text, Textarea } from '@mantine/core';
import { staffCancelInput } from '@screen-park-golf/domain/schemas/reservations';
import { toMs } from '@screen-park-golf/domain/time';
import { useRead, useRecordId } from '../../api/hooks.js';
import { serverNow } from '../../api/http.js';
import { ConfirmButton, Dialog, DialogButton } from '../../components/Dialog.jsx';
import { Facts, Page, Panel, Status } from '../../components/Layout.jsx';
import { Loaded } from '../../components/Loaded.jsx';
import { useSchemaForm } from '../../forms/useSchemaForm.js';
import { useWords } from '../../locales/useWords.js';
import { ChangeHistory, PaymentHistory } from './BookingHistories.jsx';

function CancelDialog({ booking, onClose }) {
  const { t, won, slot, player } = useWords();
  const { field, dialog } = useSchemaForm({
    schema: staffCancelInput,
    initialValues: { reason: '' },
    requestFor: (data) => ({
      method: 'post',
      url: `/staff/reservations/${booking.id}/cancel`,
      data,
    }),
    onSaved: onClose,
  });
  const action = t('bookings.cancelAndRefund', { amount: won(booking.netPaidKRW) });
  return (
    <Dialog {...dialog} danger title={t('bookings.cancel')} action={action} onClose={onClose}>
      <Text fw={600}>{`${player(booking.nickname)} · ${slot(booking)}`}</Text>
      <Text>{t('bookings.cancelHint')}</Text>
      <Textarea
        {...field('reason', 'cancelNote')}
        description={t('bookings.reasonHint')}
        data-autofocus
      />
    </Dialog>
  );
}

function Actions({ booking }) {
  const { t } = useWords();
  if (booking.status === 'cancelled') return null;

  const started = booking.paymentId !== null && toMs(booking.start) <= serverNow();
  const [change, method] =
    booking.status === 'no_show' ? ['unmarkNoShow', 'delete'] : ['markNoShow', 'post'];
  return (
    <>
      {started && (
        <ConfirmButton
          label={t(`bookings.${change}`)}
          question={t(`bookings.${change}Question`)}
          request={{ method, url: `/staff/reservations/${booking.id}/no-show` }}
        />
      )}
      <DialogButton
        variant="default"
        c="bad"
        dialog={(close) => <CancelDialog booking={booking} onClose={close} />}
      >
        {t('bookings.cancel')}
      </DialogButton>
    </>
  );
}

function Booking({ booking }) {
  const { t, slot, won, player, dateTime } = useWords();
  const { cancelReason, cancelledBy } = booking;
  return (
    <Page
      title={t('bookings.one', { code: booking.code })}
      badge={<Status of="booking" value={booking.status} />}
      actions={<Actions booking={booking} />}
    >
      <Panel>
        <Facts
          facts={{
            customer: `${player(booking.nickname)} · ${t('format.players', { count: booking.players })}`,
            time: slot(booking),
            venue: `${booking.venueName} · ${booking.bayName}`,
            price: won(booking.priceKRW),
            netPaid: won(booking.netPaidKRW),
            bookedAt: dateTime(booking.createdAt),
            cancelledBy:
              cancelReason &&
              t(`bookings.cancelledBy.${cancelReason}`, { name: player(cancelledBy?.name) }),
            cancelledAt: cancelReason && dateTime(booking.cancelledAt),
            cancelNote: booking.cancelNote,
          }}
        />
      </Panel>
      <PaymentHistory payments={booking.payments} />
      <ChangeHistory changes={booking.changes} />
    </Page>
  );
}

export function BookingPage() {
  const query = useRead(`/staff/reservations/${useRecordId()}`);
  return <Loaded query={query}>{(booking) => <Booking booking={booking} />}</Loaded>;
}
