/** Phones need nothing here: Paper's modal handles Back and the screen reader's escape gesture. */
export const useDialogKeys = () => ({});
