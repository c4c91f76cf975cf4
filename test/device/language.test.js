import { nativeModules } from '../fakes/nativeModules';
import { getLanguageCodes } from '../../src/device/language';

test('returns language codes without regions, in order of preference', () => {
  nativeModules.RNLocalize.getLocales.mockReturnValue([
    { languageCode: 'es', countryCode: 'MX', languageTag: 'es-MX' },
    { languageCode: 'en', countryCode: 'US', languageTag: 'en-US' },
  ]);
  expect(getLanguageCodes()).toEqual(['es', 'en']);
});
