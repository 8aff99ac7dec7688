/**
 * The one place where a card gateway's own screen belongs. It is given the payment's `checkout`,
 * and may be given the same one again after a restart. The local gateway has no screen.
 * @returns {Promise<object | null>} the proof that confirms the payment; null if the player backed out
 */
export const collectProof = async () => ({});
