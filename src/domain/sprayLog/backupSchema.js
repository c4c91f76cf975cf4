import moment from 'moment';
import { PEST_KINDS } from '../../constants/kinds';

const TIME_WITH_OFFSET = /[T ].+(Z|[+-]\d\d:?\d\d)$/;

/**
 * `code` is "notBackup", "invalidJson", "newerFormat", "tooLarge" or
 * "invalidField"; the last comes with the field's `path`, such as
 * "records[3].endedAt".
 */
export class BackupError extends Error {
  constructor(code, path = null) {
    super(`Cannot read the spray log backup: ${code}${path ? ` ${path}` : ''}`);
    this.name = 'BackupError';
    this.code = code;
    this.path = path;
  }
}

// A reader takes `(value, path)` and returns the value to store, or throws.
const requireValid = (isValid, path) => {
  if (!isValid) {
    throw new BackupError('invalidField', path);
  }
};

const createReader = isValid => (value, path) => {
  requireValid(isValid(value), path);
  return value;
};

const allowNull = read => (value, path) =>
  value === null ? null : read(value, path);

const allowAbsent = read => (value, path) =>
  value === undefined || value === null ? undefined : read(value, path);

const createChoiceReader = choices =>
  createReader(value => choices.includes(value));

const createArrayReader = readItem => (value, path) => {
  requireValid(Array.isArray(value), path);
  return value.map((item, index) => readItem(item, `${path}[${index}]`));
};

const createObjectReader = fieldReaders => {
  const entries = Object.entries(fieldReaders);
  return (value, path) => {
    requireValid(typeof value === 'object' && value !== null, path);
    const result = {};
    for (const [field, read] of entries) {
      result[field] = read(value[field], `${path}.${field}`);
    }
    return result;
  };
};

const readText = createReader(value => typeof value === 'string');
const readName = createReader(value => typeof value === 'string' && value);
const readBoolean = createReader(value => typeof value === 'boolean');
const readAmount = createReader(value => Number.isFinite(value) && value >= 0);
const readKind = createChoiceReader(PEST_KINDS);

// Timestamps are stored in one form, so that they compare as strings.
const readTimestamp = (value, path) => {
  if (new Date(readText(value, path)).toJSON() === value) {
    return value;
  }
  const time = moment(value, moment.ISO_8601, true);
  requireValid(time.isValid() && TIME_WITH_OFFSET.test(value), path);
  return time.toISOString();
};

const INTERVAL_FIELDS = {
  amount: allowNull(readAmount),
  note: allowNull(readText),
};

const createIntervalReader = unit =>
  createObjectReader({
    ...INTERVAL_FIELDS,
    unit: createChoiceReader([unit]),
    labelAmount: allowAbsent(readAmount),
    revision: allowAbsent(createObjectReader(INTERVAL_FIELDS)),
  });

const readProduct = createObjectReader({
  productId: allowNull(readName),
  name: readName,
  epaNumber: allowNull(readText),
  ingredients: createArrayReader(readText),
  groups: createArrayReader(
    createObjectReader({ scheme: allowNull(readName), code: readName }),
  ),
  hasUnknownGroup: readBoolean,
  kinds: createArrayReader(readKind),
  maxApplicationCount: allowNull(readAmount),
  rate: readText,
  phi: createIntervalReader('days'),
  rei: createIntervalReader('hours'),
});

const readRecords = createArrayReader(
  createObjectReader({
    id: readName,
    blockId: readName,
    startedAt: readTimestamp,
    endedAt: readTimestamp,
    updatedAt: readTimestamp,
    products: createArrayReader(readProduct),
    pests: createArrayReader(
      createObjectReader({ id: readName, name: readText, kind: readKind }),
    ),
    applicator: readText,
    notes: readText,
  }),
);

const readBlocks = createArrayReader(
  createObjectReader({
    id: readName,
    name: readName,
    cropId: readName,
    cropName: readText,
    updatedAt: readTimestamp,
  }),
);

const collectUniqueIds = (rows, path) => {
  const ids = new Set();
  rows.forEach(({ id }, index) => {
    requireValid(!ids.has(id), `${path}[${index}].id`);
    ids.add(id);
  });
  return ids;
};

/** Returns the checked `{ blocks, records }` of a parsed backup. */
export const readLog = backup => {
  const blocks = readBlocks(backup.blocks, 'blocks');
  const records = readRecords(backup.records, 'records');
  const blockIds = collectUniqueIds(blocks, 'blocks');
  collectUniqueIds(records, 'records');
  records.forEach((record, index) => {
    const path = `records[${index}]`;
    requireValid(blockIds.has(record.blockId), `${path}.blockId`);
    requireValid(record.endedAt >= record.startedAt, `${path}.endedAt`);
    requireValid(record.products.length > 0, `${path}.products`);
  });
  return { blocks, records };
};
