import { createUnlistedProduct } from '../../../src/domain/sprayLog/records';
import {
  findLastSpray,
  getRecordWarnings,
} from '../../../src/domain/sprayLog/warnings';
import {
  createGroups,
  createProductRecord,
  createRecord,
  createRecordedProduct,
} from '../../fixtures/sprayLog';

const createGroupRecord = (day, scheme, ...codes) =>
  createProductRecord(
    {
      groups: createGroups(scheme, ...codes),
      kinds: [scheme === 'FRAC' ? 'disease' : 'insect'],
    },
    { id: `day-${day}`, endedAt: `2026-06-0${day}T12:00:00Z`, pests: [] },
  );

const getCodes = warnings => warnings.map(warning => warning.code);

describe('rotation', () => {
  test.each([
    [['IRAC', '4A'], ['IRAC', '4C'], ['repeatedGroup']],
    [['FRAC', '7', '11'], ['FRAC', '3', '11'], ['repeatedGroup']],
    [['FRAC', '3'], ['IRAC', '3A'], []],
    [['FRAC', 'M4'], ['FRAC', 'M4'], []],
  ])('%j then %j gives %j', (first, second, expected) => {
    const warnings = getRecordWarnings(createGroupRecord(2, ...second), [
      createGroupRecord(1, ...first),
    ]);

    expect(getCodes(warnings)).toEqual(expected);
  });

  test.each([
    ['an insecticide', ['IRAC', '1B'], ['repeatedGroup']],
    ['another fungicide', ['FRAC', '11'], []],
  ])('%s between two FRAC 3 sprays', (_, between, expected) => {
    const warnings = getRecordWarnings(createGroupRecord(3, 'FRAC', '3'), [
      createGroupRecord(1, 'FRAC', '3'),
      createGroupRecord(2, ...between),
    ]);

    expect(getCodes(warnings)).toEqual(expected);
  });

  test('a past date is compared with the spray before that date', () => {
    const warnings = getRecordWarnings(createGroupRecord(2, 'FRAC', '3'), [
      createGroupRecord(1, 'FRAC', '3'),
      createGroupRecord(3, 'FRAC', '11'),
    ]);

    expect(warnings).toMatchObject([{ date: '2026-06-01T11:00:00.000Z' }]);
  });

  test('an edited record is not compared with itself', () => {
    const record = createGroupRecord(1, 'FRAC', '3');

    expect(getRecordWarnings(record, [record])).toEqual([]);
  });
});

describe('application count', () => {
  const record = createProductRecord({ maxApplicationCount: 2 });
  const createEarlierRecords = (endTimes, productFields) =>
    endTimes.map(endedAt =>
      createProductRecord(productFields, { id: endedAt, endedAt }),
    );
  const THIS_YEAR = ['2026-04-01T12:00:00Z', '2026-05-01T12:00:00Z'];

  test('reaching the maximum gives no warning', () => {
    const others = createEarlierRecords(THIS_YEAR.slice(1));

    expect(getRecordWarnings(record, others)).toEqual([]);
  });

  test('passing the maximum counts other rows with the same name', () => {
    const others = createEarlierRecords(THIS_YEAR, {
      productId: 'second-schedule',
      name: 'captan 80WDG',
    });

    expect(getRecordWarnings(record, others)).toEqual([
      {
        code: 'tooManyApplications',
        productName: 'Captan 80 WDG',
        applicationCount: 3,
        maxApplicationCount: 2,
        year: 2026,
      },
    ]);
  });

  test('a spray on the last evening of the previous year is not counted', () => {
    const others = createEarlierRecords([
      '2025-12-31T23:00:00-05:00',
      THIS_YEAR[0],
    ]);

    expect(getRecordWarnings(record, others)).toEqual([]);
  });
});

describe('findLastSpray', () => {
  test('gives null without a spray of that kind', () => {
    expect(findLastSpray([createRecord()], 'insect')).toBeNull();
  });

  test('takes only the products of that kind from a tank mix', () => {
    const groups = createGroups('IRAC', '1B');
    const products = [
      createRecordedProduct(),
      createRecordedProduct({ kinds: ['insect'], groups }),
    ];

    expect(
      findLastSpray([createRecord({ products })], 'insect').groups,
    ).toEqual(groups);
  });

  test('joins records that start together', () => {
    const records = ['3', '11'].map(code => createGroupRecord(1, 'FRAC', code));

    expect(findLastSpray(records, 'disease').groups).toEqual(
      createGroups('FRAC', '3', '11'),
    );
  });

  test('counts a product for both kinds as the kind that it was used for', () => {
    const record = createProductRecord({ kinds: ['disease', 'insect'] });

    expect(findLastSpray([record], 'insect')).toBeNull();
  });

  test('reports an unknown group', () => {
    const record = createProductRecord({ groups: [], hasUnknownGroup: true });

    expect(findLastSpray([record], 'disease').hasUnknownGroup).toBe(true);
  });

  describe('with a later product that is not in the guide', () => {
    const listedRecord = createProductRecord({
      groups: createGroups('FRAC', '11'),
    });
    const createUnlistedRecord = pests =>
      createRecord({
        endedAt: '2026-06-20T15:00:00-04:00',
        products: [createUnlistedProduct()],
        pests,
      });

    test('it is the last spray against the kind of its pests', () => {
      const record = createUnlistedRecord(listedRecord.pests);

      expect(findLastSpray([listedRecord, record], 'disease')).toEqual({
        groups: [],
        hasUnknownGroup: true,
        date: record.startedAt,
      });
    });

    test('it is no spray against the other kind', () => {
      const record = createUnlistedRecord(listedRecord.pests);

      expect(findLastSpray([listedRecord, record], 'insect')).toBeNull();
    });

    test('without pests, it adds an unknown group to the known ones', () => {
      const records = [listedRecord, createUnlistedRecord([])];

      expect(findLastSpray(records, 'disease')).toMatchObject({
        groups: createGroups('FRAC', '11'),
        hasUnknownGroup: true,
      });
    });
  });
});
