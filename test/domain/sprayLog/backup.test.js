import {
  createBackup,
  mergeLogs,
  parseBackup,
} from '../../../src/domain/sprayLog/backup';
import {
  createBlock,
  createLog,
  createProductRecord,
  createRecord,
} from '../../fixtures/sprayLog';

const LATER = '2026-07-01T00:00:00.000Z';
const REVISED_REI = {
  amount: 24,
  unit: 'hours',
  note: null,
  revision: { amount: 72, note: null },
};

const text = createBackup(createLog());
const withFields = fields => JSON.stringify({ ...JSON.parse(text), ...fields });

const expectBackupError = (backupText, fields) =>
  expect(() => parseBackup(backupText)).toThrow(
    expect.objectContaining(fields),
  );

describe('parseBackup', () => {
  test('reads back every field', () => {
    const phi = { amount: null, unit: 'days', note: 'Bloom', labelAmount: 0 };
    const log = createLog([createProductRecord({ phi, rei: REVISED_REI })]);

    expect(parseBackup(createBackup(log))).toEqual(log);
  });

  test('ignores a byte order mark', () => {
    expect(parseBackup(`\ufeff${text}\r\n`)).toEqual(createLog());
  });

  test('converts a timestamp with an offset to UTC', () => {
    const records = [{ ...createRecord(), endedAt: '2026-06-10T15:00-04:00' }];

    expect(parseBackup(withFields({ records }))).toEqual(createLog());
  });

  test.each([
    ['an empty file', '', 'notBackup'],
    ['a CSV export', 'Start,End\n', 'notBackup'],
    ['other JSON', 'null', 'notBackup'],
    ['a truncated file', text.slice(0, -20), 'invalidJson'],
    ['a newer format', withFields({ formatVersion: 2 }), 'newerFormat'],
    ['no format version', withFields({ formatVersion: null }), 'invalidField'],
  ])('rejects %s', (_, backupText, code) => {
    expectBackupError(backupText, { code });
  });

  test.each([
    ['endedAt', { ...createRecord(), endedAt: '2026-06-10T15:00' }],
    ['endedAt', { ...createRecord(), endedAt: '2026-06-01T15:00Z' }],
    ['startedAt', { ...createRecord(), startedAt: '2026-02-30T15:00Z' }],
    ['blockId', createRecord({ blockId: 'missing' })],
    ['products', createRecord({ products: [] })],
    ['products[0].rei.amount', createProductRecord({ reiHours: -1 })],
    ['products[0].phi.amount', createProductRecord({ phiDays: '7' })],
    ['products[0].phi', createProductRecord({ phi: undefined })],
  ])('names an invalid %s', (field, record) => {
    expectBackupError(withFields({ records: [record] }), {
      code: 'invalidField',
      path: `records[0].${field}`,
    });
  });

  test('rejects a repeated id', () => {
    expectBackupError(
      withFields({ records: [createRecord(), createRecord()] }),
      {
        path: 'records[1].id',
      },
    );
  });
});

describe('mergeLogs', () => {
  const edited = createRecord({ notes: 'Edited', updatedAt: LATER });

  test('adds new records and keeps those that the backup lacks', () => {
    const other = createRecord({ id: 'record-2' });

    expect(mergeLogs(createLog(), createLog([other]))).toEqual({
      log: createLog([createRecord(), other]),
      counts: { addedCount: 1, updatedCount: 0, keptCount: 0 },
    });
  });

  test.each([
    ['the device', createLog([edited]), createLog()],
    ['the backup', createLog(), createLog([edited])],
  ])('keeps the later edit when %s has it', (_, log, backup) => {
    expect(mergeLogs(log, backup).log.records).toEqual([edited]);
  });

  test('keeps a revision of the version that is replaced', () => {
    const log = createLog([createProductRecord({ rei: REVISED_REI })]);
    const [record] = mergeLogs(log, createLog([edited])).log.records;

    expect(record).toMatchObject({
      notes: 'Edited',
      products: [{ rei: REVISED_REI }],
    });
  });

  test('numbers a different block of the same name, once', () => {
    const backup = { blocks: [createBlock({ id: 'other' })], records: [] };
    const { log } = mergeLogs(mergeLogs(createLog(), backup).log, backup);

    expect(log.blocks.map(block => block.name)).toEqual([
      'North block',
      'North block (2)',
    ]);
  });
});
