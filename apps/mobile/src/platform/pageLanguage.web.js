/** Tells screen readers which language the page is in. */
export function declareLanguage(language) {
  document.documentElement.lang = language;
}
