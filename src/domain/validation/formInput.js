import { normalizeGroupCode } from '../groups';
import { parseNumber } from './parseNumber';
import { validateValue } from './validateRow';

const parseInput = (rule, input) => {
  if (rule.type === 'number') {
    return parseNumber(input);
  }
  if (rule.type === 'text') {
    const text = rule.isGroupCode ? normalizeGroupCode(input) : input.trim();
    return { value: text || (rule.blankValue ?? null) };
  }
  return { value: input };
};

const validateInput = (rule, input) => {
  if (rule.type === 'list') {
    return input.flatMap(item =>
      Object.values(validateInputs(rule.itemRules, item)),
    )[0];
  }
  const { value, error } = parseInput(rule, input);
  return error ?? validateValue(rule, value);
};

/** Returns `{ [field]: { code, ...values } }`. A list has its first item's error. */
export const validateInputs = (rules, inputs) =>
  Object.fromEntries(
    Object.keys(inputs)
      .map(field => [
        field,
        rules[field] && validateInput(rules[field], inputs[field]),
      ])
      .filter(([, error]) => error),
  );

const convertFields = (rules, fields, convert) =>
  Object.fromEntries(
    Object.entries(fields).map(([field, value]) => {
      const rule = rules[field];
      if (rule?.type === 'list') {
        return [
          field,
          value.map(item => convertFields(rule.itemRules, item, convert)),
        ];
      }
      return [field, rule ? convert(rule, value) : value];
    }),
  );

/** Converts stored values to form inputs. A field with no rule is unchanged. */
export const formatValues = (rules, values) =>
  convertFields(rules, values, (rule, value) =>
    rule.type === 'choice' ? value : String(value ?? ''),
  );

/** Converts valid form inputs to stored values. */
export const parseInputs = (rules, inputs) =>
  convertFields(rules, inputs, (rule, input) => parseInput(rule, input).value);
