/** Phones take the spoken language from the text itself. */
export function declareLanguage() {}
