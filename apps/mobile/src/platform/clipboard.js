import * as Clipboard from 'expo-clipboard';

/** Resolves to whether the text was copied. */
export const copyText = (text) => Clipboard.setStringAsync(text);
