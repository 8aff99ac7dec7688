import { cacheKeys } from '../constants/cacheKeys.constants';
import { forgetAttempt, useAttemptStore } from '../services/paymentAttempts';
import { queryClient } from '../services/queryCache';

const CHANGED_BY_PAYING = [cacheKeys.reservations, cacheKeys.tournaments, cacheKeys.payments];

/** This device's attempt to pay for a reservation or entry, until its outcome has been told. */
export const usePaymentAttempt = (refId) => useAttemptStore(({ attempts }) => attempts[refId]);

/** Ends an attempt whose outcome the player has been told, and refreshes what it touched. */
export function closeAttempt(refId) {
  forgetAttempt(refId);
  CHANGED_BY_PAYING.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
}
