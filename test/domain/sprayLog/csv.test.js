import Papa from 'papaparse';
import { createCsv } from '../../../src/domain/sprayLog/csv';
import {
  createGroups,
  createLog,
  createProductRecord,
  createRecord,
  createRecordedProduct,
} from '../../fixtures/sprayLog';

const exportText = records => createCsv(createLog(records), id => id);

const exportRows = (...records) =>
  Papa.parse(exportText(records), { header: true }).data;

test('a row holds the record in local time', () => {
  const record = createProductRecord(
    { epaNumber: '66222-58', groups: createGroups('FRAC', '7', '11') },
    { applicator: 'José', notes: 'Wind "calm",\nrain later' },
  );

  expect(exportRows(record)).toEqual([
    {
      start: '2026-06-10 14:00',
      end: '2026-06-10 15:00',
      timeZone: 'UTC-04:00',
      block: 'North block',
      crop: 'Peach',
      product: 'Captan 80 WDG',
      epaNumber: '66222-58',
      ingredients: 'Captan',
      groups: 'FRAC 7; FRAC 11',
      rate: '2 lb',
      reiHours: '24',
      reiNote: '',
      phiDays: '0',
      phiNote: '',
      entryAt: '2026-06-11 15:00',
      harvestAt: '2026-06-11 15:00',
      pests: 'Brown rot',
      applicator: 'José',
      notes: 'Wind "calm",\nrain later',
      recordId: '#record-1',
    },
  ]);
});

test('a tank mix has a row per product, after older records', () => {
  const products = ['A', 'B'].map(name => createRecordedProduct({ name }));
  const rows = exportRows(
    createRecord({ products }),
    createProductRecord({ name: 'C' }, { endedAt: '2026-05-01T12:00:00Z' }),
  );

  expect(rows.map(row => row.product)).toEqual(['C', 'A', 'B']);
});

test('an unknown PHI is blank and gives no harvest time', () => {
  expect(exportRows(createProductRecord({ phiDays: null }))).toMatchObject([
    { phiDays: '', harvestAt: 'checkLabel' },
  ]);
});

test.each(['=1+1', '+1', '-1', '@A1', ' =1', '=1\n+2', '3-6', '1/2', '007'])(
  'the text %j is marked as text',
  notes => {
    expect(exportRows(createRecord({ notes }))[0].notes).toBe(`'${notes}`);
  },
);

test('the file starts with a byte order mark', () => {
  expect(exportText([])[0]).toBe('\ufeff');
});
