// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import i18next from 'i18next';
import moment from 'moment';
import 'moment/locale/es-us';
import { initReactI18next } from 'react-i18next';
import en from './locales/en';
import es from './locales/es';

const MOMENT_LOCALES = { en: 'en', es: 'es-us' };

export const LANGUAGES = Object.keys(MOMENT_LOCALES);

/** Returns the first supported language among the phone's, or English. */
export const findSupportedLanguage = languageCodes =>
  languageCodes.find(code => LANGUAGES.includes(code)) ?? 'en';

export const setLanguage = language => {
  moment.locale(MOMENT_LOCALES[language]);
  if (i18next.language !== language) {
    i18next.changeLanguage(language);
  }
};

i18next.use(initReactI18next).init({
  resources: { en, es },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text as text.
  interpolation: { escapeValue: false },
});

// Importing a moment locale also selects it.
setLanguage('en');
