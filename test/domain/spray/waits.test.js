import {
  getHarvestInterval,
  getHarvestWait,
  getReentryWait,
} from '../../../src/domain/spray/waits';

describe('getHarvestWait', () => {
  test('is the PHI when it is longer than the REI', () => {
    expect(getHarvestWait([{ phiDays: 3, reiHours: 12 }])).toEqual({
      hours: 72,
      isCertain: true,
    });
  });

  test('is the REI when it is longer than the PHI', () => {
    expect(getHarvestWait([{ phiDays: 0, reiHours: 24 }]).hours).toBe(24);
  });

  test('takes the longest product of a tank mix', () => {
    const products = [
      { phiDays: 1, reiHours: 12 },
      { phiDays: 0, reiHours: 48 },
    ];
    expect(getHarvestWait(products).hours).toBe(48);
  });

  test('treats zero as a known number', () => {
    expect(getHarvestWait([{ phiDays: 0, reiHours: 0 }])).toEqual({
      hours: 0,
      isCertain: true,
    });
  });

  test.each([
    { phiDays: null, reiHours: 24 },
    { phiDays: 1, reiHours: null },
    { phiDays: 1, reiHours: 4, phiNote: 'Until shuck split' },
    { phiDays: 1, reiHours: 4, reiNote: '72 hours for hand thinning' },
  ])('is only a lower bound for %j', product => {
    expect(getHarvestWait([product])).toEqual({ hours: 24, isCertain: false });
  });

  test('has no hours when no interval has a number', () => {
    expect(getHarvestWait([{}])).toEqual({ hours: null, isCertain: false });
  });

  test('is uncertain for no products', () => {
    expect(getHarvestWait([]).isCertain).toBe(false);
  });
});

describe('getReentryWait', () => {
  test('ignores the PHI', () => {
    expect(getReentryWait([{ phiDays: null, reiHours: 12 }])).toEqual({
      hours: 12,
      isCertain: true,
    });
  });

  test('is uncertain when one product of a tank mix has no REI', () => {
    expect(getReentryWait([{ reiHours: 12 }, { reiHours: null }])).toEqual({
      hours: 12,
      isCertain: false,
    });
  });
});

describe('getHarvestInterval', () => {
  test.each([
    [{ phiDays: 1, reiHours: 24 }, [1, 'days', null]],
    [{ phiDays: 0, reiHours: 12 }, [12, 'hours', null]],
    [{ phiDays: 0, reiHours: 4, phiNote: 'Note' }, [4, 'hours', 'Note']],
    [{ phiDays: null, reiHours: 24 }, [null, 'days', null]],
  ])('%j gives %j', (product, [amount, unit, note]) => {
    expect(getHarvestInterval(product)).toEqual({ amount, unit, note });
  });
});
