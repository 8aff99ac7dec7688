import { useAccountRefresh } from '../hooks/useAccount';
import { NO_RESERVATIONS, useHomeWidget } from '../hooks/useHomeWidget';
import { usePaymentRecovery } from '../hooks/usePaymentRecovery';
import { useReservationList } from '../hooks/useReservations';
import { useRoundUploads } from '../hooks/useRoundUploads';

function SignedInWork() {
  useAccountRefresh();
  usePaymentRecovery();
  useRoundUploads();
  useHomeWidget(useReservationList('upcoming').data);
  return null;
}

function SignedOutWork() {
  useHomeWidget(NO_RESERVATIONS);
  return null;
}

/** What goes on behind whichever screen is open. */
export function BackgroundWork({ signedIn }) {
  return signedIn ? <SignedInWork /> : <SignedOutWork />;
}
