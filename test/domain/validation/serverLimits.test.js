import openApi from '../../../server/openapi.json';
import { FIELD_RULES } from '../../../src/domain/validation/fieldRules';

const { schemas } = openApi.components;

const getFieldSchema = (table, field) => {
  const rowSchemaName = schemas.Bundle.properties[table].items.$ref
    .split('/')
    .pop();
  const fieldSchema = schemas[rowSchemaName].properties[field];
  return fieldSchema.anyOf?.[0] ?? fieldSchema;
};

const FIELDS = Object.entries(FIELD_RULES).flatMap(([table, rules]) =>
  Object.entries(rules).map(([field, rule]) => [table, field, rule]),
);

test.each(FIELDS)(
  '%s.%s has the same limits as the server',
  (table, field, rule) => {
    const schema = getFieldSchema(table, field);
    expect({
      minLength: rule.minLength,
      maxLength: rule.maxLength,
      minimum: rule.minimum,
      maximum: rule.maximum,
      isInteger: Boolean(rule.integer),
      choices: rule.choices,
    }).toEqual({
      minLength: schema.minLength,
      maxLength: schema.maxLength,
      minimum: schema.minimum,
      maximum: schema.maximum,
      isInteger: schema.type === 'integer',
      choices: schema.type === 'boolean' ? [true, false] : schema.enum,
    });
  },
);

test('a color has the same pattern as on the server', () => {
  expect(FIELD_RULES.modeGroups.colorHex.pattern.source).toBe(
    getFieldSchema('modeGroups', 'colorHex').pattern,
  );
});
