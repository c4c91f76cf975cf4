import { createCatalog } from '../../../src/domain/catalog';
import { getBlockStatus } from '../../../src/domain/sprayLog/restrictions';
import { reviseRecords } from '../../../src/domain/sprayLog/revisions';
import { createBundle, createProduct } from '../../fixtures/bundle';
import { createLog, createProductRecord } from '../../fixtures/sprayLog';

const getTime = hoursAfterSpray =>
  Date.parse('2026-06-10T15:00:00-04:00') + hoursAfterSpray * 3_600_000;

const createCaptan = fields =>
  createProduct({
    id: 'captan-wdg',
    name: 'Captan 80 WDG',
    reiHours: 24,
    ...fields,
  });

const applyUpdate = (log, tradeProducts, now = getTime(1)) => {
  const bundle = createBundle({ tradeProducts, productTargets: [] });
  return createLog(reviseRecords(log, createCatalog(bundle), now));
};

const getStatus = (log, now = getTime(1)) => getBlockStatus(log.records, now);

test('a longer REI extends the wait and is reported', () => {
  const status = getStatus(
    applyUpdate(createLog(), [createCaptan({ reiHours: 72 })]),
  );

  expect(status.entry.until).toBe(getTime(72));
  expect(status.lengthened).toMatchObject([{ type: 'rei' }]);
});

test('a revision leaves the recorded number as it was', () => {
  const log = applyUpdate(createLog(), [createCaptan({ reiHours: 72 })]);

  expect(log.records[0].products[0].rei.amount).toBe(24);
});

test('a revision is no longer reported once it has elapsed', () => {
  const log = applyUpdate(createLog(), [createCaptan({ reiHours: 72 })]);

  expect(getStatus(log, getTime(72)).lengthened).toEqual([]);
});

test('a longer PHI applies when only the new interval still runs', () => {
  const now = getTime(48);
  const log = applyUpdate(createLog(), [createCaptan({ phiDays: 7 })], now);

  expect(getStatus(log, now).harvest.until).toBe(getTime(7 * 24));
});

test.each([
  ['removes the product', []],
  ['shortens it again', [createCaptan({ reiHours: 48 })]],
])('a revision stays when a later update %s', (_, tradeProducts) => {
  const log = applyUpdate(createLog(), [createCaptan({ reiHours: 72 })]);

  expect(getStatus(applyUpdate(log, tradeProducts)).entry.until).toBe(
    getTime(72),
  );
});

test.each([
  ['an unchanged product', createCaptan(), 1],
  ['a shorter interval', createCaptan({ reiHours: 4 }), 1],
  ['a longer interval that has elapsed', createCaptan({ reiHours: 72 }), 73],
  ['another crop', createCaptan({ cropId: 'apple', reiHours: 72 }), 1],
])('%s changes no record', (_, product, hours) => {
  const log = createLog();

  expect(applyUpdate(log, [product], getTime(hours)).records).toBe(log.records);
});

test('applying the same catalog twice changes no record', () => {
  const products = [createCaptan({ reiHours: 72, reiNote: 'Thinning' })];
  const log = applyUpdate(createLog(), products);

  expect(applyUpdate(log, products).records).toBe(log.records);
});

test('a product added again under another id is matched by name', () => {
  const product = createCaptan({ id: 'new', name: 'CAPTAN 80WDG', phiDays: 3 });

  expect(getStatus(applyUpdate(createLog(), [product])).harvest.until).toBe(
    getTime(72),
  );
});

test('a note added to a running interval makes it unknown', () => {
  const log = applyUpdate(createLog(), [createCaptan({ reiNote: 'Thinning' })]);

  expect(getStatus(log, getTime(100)).entry.state).toBe('unknown');
});

test('a number for an unknown PHI is only a lower bound', () => {
  const log = applyUpdate(createLog([createProductRecord({ phiDays: null })]), [
    createCaptan({ phiDays: 7 }),
  ]);

  expect(getStatus(log).harvest).toEqual({
    state: 'unknown',
    until: getTime(7 * 24),
  });
});

test('a revision overrides a shorter number from the label', () => {
  const phi = { amount: null, unit: 'days', note: null, labelAmount: 3 };
  const log = applyUpdate(createLog([createProductRecord({ phi })]), [
    createCaptan({ phiDays: 7 }),
  ]);

  expect(getStatus(log).harvest).toEqual({
    state: 'waiting',
    until: getTime(7 * 24),
  });
});
