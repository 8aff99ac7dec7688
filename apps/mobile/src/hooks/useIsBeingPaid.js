import { isBeingChecked } from '../helpers/reservationMoney.helper';
import { usePaymentAttempt } from './usePaymentAttempt';

/** Whether a payment for a reservation, if there is one, has begun and its outcome is not known. */
export function useIsBeingPaid(reservation) {
  const attempt = usePaymentAttempt(reservation?.id);
  return Boolean(attempt || reservation?.payments.some(isBeingChecked));
}
