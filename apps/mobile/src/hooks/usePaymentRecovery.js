export function usePaymentRecovery() {}
