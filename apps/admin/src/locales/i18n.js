import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './en.json';
import ko from './ko.json';

const STORAGE_KEY = 'admin-language';

i18next.on('languageChanged', (language) => {
  localStorage.setItem(STORAGE_KEY, language);
  document.documentElement.lang = language;
  document.title = i18next.t('appName');
});

i18next.use(initReactI18next).init({
  resources: { ko: { translation: ko }, en: { translation: en } },
  lng: localStorage.getItem(STORAGE_KEY) ?? 'ko',
  fallbackLng: 'ko',
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});
