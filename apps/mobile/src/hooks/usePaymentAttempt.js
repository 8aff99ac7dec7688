import { cacheKeys } from '../constants/cacheKeys.constants';
import { forgetAttempt, useAttemptStore } from '../services/paymentAttempts';
import { markStale } from '../services/queryCache';

/** This device's attempt to pay for a reservation or entry, until its outcome has been told. */
export const usePaymentAttempt = (refId) => useAttemptStore(({ attempts }) => attempts[refId]);

/** Ends an attempt whose outcome the player has been told, and refreshes what it touched. */
export function closeAttempt(refId) {
  forgetAttempt(refId);
  markStale(cacheKeys.reservations, cacheKeys.tournaments, cacheKeys.payments);
}
