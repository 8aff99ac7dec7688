import { createInstance } from 'i18next';
import * as en from './en/namespaces';
import * as ko from './ko/namespaces';

export const DEFAULT_LANGUAGE = 'ko';

/** Each language under its own name, so that it can be found from the other. */
export const LANGUAGE_NAMES = { ko: '한국어', en: 'English' };

export const i18n = createInstance();

i18n.init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  resources: { ko: { ...ko }, en: { ...en } },
  initAsync: false,
  // React renders values as text already.
  interpolation: { escapeValue: false },
});
