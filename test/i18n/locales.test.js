import { findSupportedLanguage } from '../../src/i18n';
import en from '../../src/i18n/locales/en';
import es from '../../src/i18n/locales/es';

/** Returns "key: placeholder names" for every text in `node`. */
const listSignatures = (node, path = '') =>
  typeof node === 'string'
    ? [`${path}: ${[...new Set(node.match(/{{\w+/g))].sort()}`]
    : Object.entries(node).flatMap(([key, child]) =>
        listSignatures(child, `${path}.${key}`),
      );

test('Spanish has every English text, with the same placeholders', () => {
  expect(listSignatures(es).sort()).toEqual(listSignatures(en).sort());
});

test("uses the phone's first supported language", () => {
  expect(findSupportedLanguage(['fr', 'es', 'en'])).toBe('es');
});

test('uses English on a phone with no supported language', () => {
  expect(findSupportedLanguage(['fr'])).toBe('en');
});
