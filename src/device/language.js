import { getLocales } from 'react-native-localize';

/** Returns the user's languages in order of preference, such as `['es', 'en']`. */
export const getLanguageCodes = () =>
  getLocales().map(locale => locale.languageCode);
