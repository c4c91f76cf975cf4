import fc from 'fast-check';
import { getBlockStatus } from '../../../src/domain/sprayLog/restrictions';
import {
  createProductRecord,
  createRecord,
  createRecordedProduct,
} from '../../fixtures/sprayLog';

const SPRAY_END = Date.parse('2026-06-10T15:00:00-04:00');
const YEAR_LATER = Date.parse('2027-06-10T15:00:00-04:00');
const CLEAR = { state: 'clear', until: null };
const UNKNOWN = { state: 'unknown', until: null };

const createWaiting = time => ({ state: 'waiting', until: Date.parse(time) });

const getStatusAtEnd = (productFields, endedAt) =>
  getBlockStatus(
    [createProductRecord(productFields, { endedAt })],
    Date.parse(endedAt),
  );

test('a block with no record is clear', () => {
  expect(getBlockStatus([], SPRAY_END)).toMatchObject({
    entry: CLEAR,
    harvest: CLEAR,
  });
});

test('PHI 0 and REI 24 ending at 3 pm allow harvest at 3 pm the next day', () => {
  expect(getBlockStatus([createRecord()], SPRAY_END)).toMatchObject({
    entry: createWaiting('2026-06-11T15:00:00-04:00'),
    harvest: createWaiting('2026-06-11T15:00:00-04:00'),
  });
});

test('a block becomes clear when the interval ends, and no earlier', () => {
  const end = Date.parse('2026-06-11T15:00:00-04:00');
  const getState = now => getBlockStatus([createRecord()], now).entry.state;

  expect([getState(end - 1), getState(end)]).toEqual(['waiting', 'clear']);
});

test.each([
  ['midnight', '2026-06-10T22:30:00-04:00', '2026-06-11T10:30:00-04:00'],
  ['the spring change', '2026-03-07T20:00:00-05:00', '2026-03-08T09:00-04:00'],
  ['the fall change', '2026-10-31T20:00:00-04:00', '2026-11-01T07:00-05:00'],
])('an REI of 12 lasts 12 elapsed hours across %s', (_, endedAt, expected) => {
  expect(getStatusAtEnd({ reiHours: 12 }, endedAt).entry).toEqual(
    createWaiting(expected),
  );
});

test('a tank mix takes the longest REI and the longest PHI', () => {
  const products = [
    createRecordedProduct({ phiDays: 7, reiHours: 4 }),
    createRecordedProduct({ phiDays: 1, reiHours: 48 }),
  ];

  expect(getBlockStatus([createRecord({ products })], SPRAY_END)).toMatchObject(
    {
      entry: createWaiting('2026-06-12T15:00:00-04:00'),
      harvest: createWaiting('2026-06-17T15:00:00-04:00'),
    },
  );
});

test('a later spray with a short PHI does not end an earlier long one', () => {
  const records = [
    createRecord(),
    createProductRecord({ phiDays: 14 }, { endedAt: '2026-06-01T09:00-04:00' }),
  ];

  expect(getBlockStatus(records, SPRAY_END).harvest).toEqual(
    createWaiting('2026-06-15T09:00:00-04:00'),
  );
});

test.each([
  ['an unknown PHI', { phiDays: null }, CLEAR],
  ['a PHI with a note', { phiNote: 'Until shuck split' }, CLEAR],
  ['an unknown REI', { reiHours: null }, UNKNOWN],
  ['an REI with a note', { reiNote: '72 hours for thinning' }, UNKNOWN],
])('%s keeps harvest unknown a year later', (_, fields, entry) => {
  const status = getBlockStatus([createProductRecord(fields)], YEAR_LATER);

  expect(status).toMatchObject({ entry, harvest: UNKNOWN });
  expect(status.unsettled).toHaveLength(1);
});

test('an unknown PHI still reports the REI as a lower bound', () => {
  const record = createProductRecord({ phiDays: null });

  expect(getBlockStatus([record], SPRAY_END).harvest).toEqual({
    state: 'unknown',
    until: Date.parse('2026-06-11T15:00:00-04:00'),
  });
});

test.each([
  [3, createWaiting('2026-06-13T15:00:00-04:00')],
  [0, createWaiting('2026-06-11T15:00:00-04:00')],
])('a PHI of %d from the label settles a note', (labelAmount, expected) => {
  const phi = { amount: null, unit: 'days', note: 'Until pink', labelAmount };

  expect(
    getBlockStatus([createProductRecord({ phi })], SPRAY_END).harvest,
  ).toEqual(expected);
});

test('a number from the label never shortens the catalog’s', () => {
  const rei = { amount: 96, unit: 'hours', note: 'Thinning', labelAmount: 4 };

  expect(
    getBlockStatus([createProductRecord({ rei })], SPRAY_END).entry,
  ).toEqual(createWaiting('2026-06-14T15:00:00-04:00'));
});

test('harvest is clear only if every interval is known and has elapsed', () => {
  const amount = fc.option(fc.nat(30));
  const note = fc.option(fc.constant('See label'), { freq: 2 });
  const spray = fc.record({
    phiDays: amount,
    phiNote: note,
    reiHours: amount,
    reiNote: note,
    ageHours: fc.nat(1500),
  });
  const isElapsed = ({ phiDays, phiNote, reiHours, reiNote, ageHours }) =>
    phiDays !== null &&
    reiHours !== null &&
    !phiNote &&
    !reiNote &&
    ageHours >= Math.max(phiDays * 24, reiHours);

  fc.assert(
    fc.property(fc.array(spray, { maxLength: 3 }), sprays => {
      const records = sprays.map(({ ageHours, ...fields }) =>
        createProductRecord(fields, {
          endedAt: new Date(SPRAY_END - ageHours * 3_600_000).toISOString(),
        }),
      );
      const { state } = getBlockStatus(records, SPRAY_END).harvest;
      expect(state === 'clear').toBe(sprays.every(isElapsed));
    }),
    { seed: 5, numRuns: 500 },
  );
});
