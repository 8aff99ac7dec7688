import { http, withRequestKey } from './http';

/** @param {{purpose: string, refId: string, amountKRW: number, termsVersion: string}} order */
export const createPayment = (order, key) => http.post('/payments', order, withRequestKey(key));

/** Captures the payment or, once that has begun, reports how it stands. Safe to repeat. */
export const confirmPayment = (paymentId, proof) =>
  http.post(`/payments/${encodeURIComponent(paymentId)}/confirm`, proof);

export const fetchPayments = (cursor, signal) =>
  http.get('/payments', { params: { cursor }, signal });

/** Demo only: the local gateway's next answers. */
export const scriptDemoGateway = (next) => http.post('/demo/gateway', { next });
