import { FIELD_RULES } from '../../../src/domain/validation/fieldRules';
import {
  formatValues,
  parseInputs,
  validateInputs,
} from '../../../src/domain/validation/formInput';

const PRODUCT_RULES = FIELD_RULES.tradeProducts;

test('blank and 0 stay distinct through a form', () => {
  const values = { phiDays: null, reiHours: 0 };
  const inputs = formatValues(PRODUCT_RULES, values);
  expect(inputs).toEqual({ phiDays: '', reiHours: '0' });
  expect(parseInputs(PRODUCT_RULES, inputs)).toEqual(values);
});

test('blank text is null unless the data model requires a string', () => {
  expect(parseInputs(PRODUCT_RULES, { phiNote: ' ', rateText: ' ' })).toEqual({
    phiNote: null,
    rateText: '',
  });
});

test('a typed group code is normalized', () => {
  expect(
    parseInputs(FIELD_RULES.activeIngredients, { groupCode: '7, m03' }),
  ).toEqual({ groupCode: '7+M3' });
});

test('the items of a list are converted by their own rules', () => {
  const rules = {
    images: { type: 'list', itemRules: FIELD_RULES.galleryImages },
  };
  expect(
    parseInputs(rules, { images: [{ key: 'a.jpg', caption: '' }] }),
  ).toEqual({ images: [{ key: 'a.jpg', caption: null }] });
});

test.each([
  ['1,000', 'ambiguousNumber'],
  ['-3', 'tooSmall'],
])('the input %j has the error %s', (input, code) => {
  expect(validateInputs(PRODUCT_RULES, { reiHours: input }).reiHours.code).toBe(
    code,
  );
});
