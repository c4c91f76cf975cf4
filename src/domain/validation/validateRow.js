import { FIELD_RULES } from './fieldRules';

// The server counts code points, and `length` counts UTF-16 units.
const countCharacters = text => [...text].length;

const validateText = (rule, text) => {
  const { minLength, maxLength } = rule;
  if (minLength && countCharacters(text.trim()) < minLength) {
    return { code: 'tooShort', min: minLength };
  }
  if (text.length > maxLength && countCharacters(text) > maxLength) {
    return { code: 'tooLong', max: maxLength };
  }
  return rule.pattern?.test(text) === false ? { code: rule.patternCode } : null;
};

const validateNumber = ({ integer, minimum, maximum }, number) => {
  if (!Number.isFinite(number)) {
    return { code: 'notNumber' };
  }
  if (integer && !Number.isInteger(number)) {
    return { code: 'notInteger' };
  }
  if (number < minimum) {
    return { code: 'tooSmall', min: minimum };
  }
  return number > maximum ? { code: 'tooLarge', max: maximum } : null;
};

const validateChoice = ({ choices }, value) =>
  choices.includes(value) ? null : { code: 'invalidChoice' };

const VALIDATORS = {
  text: validateText,
  number: validateNumber,
  choice: validateChoice,
};

const isBlank = value =>
  value === null ||
  value === undefined ||
  (typeof value === 'string' && value.trim() === '');

/** Returns `{ code, ...values }` if `value` breaks `rule`, otherwise null. */
export const validateValue = (rule, value) => {
  if (isBlank(value)) {
    return rule.required ? { code: 'required' } : null;
  }
  return VALIDATORS[rule.type](rule, value);
};

/** Returns `{ [field]: { code, ...values } }`, empty if `row` is valid. */
export const validateRow = (table, row) => {
  const errors = {};
  for (const [field, rule] of Object.entries(FIELD_RULES[table])) {
    const error = validateValue(rule, row[field]);
    if (error) {
      errors[field] = error;
    }
  }
  return errors;
};
