import fc from 'fast-check';
import { createCatalog } from '../../../src/domain/catalog';
import {
  DEFAULT_CRITERIA,
  classifyCandidates,
  rankCandidates,
} from '../../../src/domain/spray/finder';
import { createBundle, createProduct } from '../../fixtures/bundle';

/** Builds a catalog with one ingredient per product; `ratings` keys the targets. */
const createProductCatalog = specifications => {
  const rows = specifications.map((fields, index) => ({
    id: `product-${index}`,
    name: `Product ${index}`,
    groupCode: '3',
    fieldEIQ: 10,
    ratings: { 'brown-rot': 3 },
    ...fields,
  }));
  const targets = rows.flatMap(({ id, ratings }) =>
    Object.entries(ratings).map(([pestId, rating]) => ({
      productId: id,
      ingredientId: id,
      pestId,
      rating,
    })),
  );
  return createCatalog(
    createBundle({
      tradeProducts: rows.map(createProduct),
      activeIngredients: rows,
      productIngredients: rows.map(({ id }) => ({
        productId: id,
        ingredientId: id,
      })),
      productTargets: targets,
      efficacies: targets,
    }),
  );
};

const classify = (specifications, criteria) =>
  classifyCandidates(
    rankCandidates(createProductCatalog(specifications), ['brown-rot']),
    { ...DEFAULT_CRITERIA, daysUntilHarvest: 3, ...criteria },
  );

const getOutcome = (fields, criteria) => {
  const [listName, [entry]] = Object.entries(classify([fields], criteria)).find(
    ([, entries]) => entries.length > 0,
  );
  return [listName, ...entry.reasons.map(reason => reason.code)].join(' ');
};

const rankNames = (specifications, pestIds = ['brown-rot']) =>
  rankCandidates(createProductCatalog(specifications), pestIds).map(
    candidate => candidate.product.name,
  );

const TODAY = { daysUntilHarvest: 0 };
const IN_BLOOM = { isInBloom: true };
const AFTER_GROUP_11 = { previousGroups: [{ scheme: 'FRAC', code: '11' }] };
const AFTER_UNKNOWN = { hasUnknownPreviousGroup: true };

describe('classifyCandidates', () => {
  test.each([
    [{ phiDays: 3 }, {}, 'fits'],
    [{ phiDays: 4 }, {}, 'ruledOut phiTooLong'],
    [{ phiDays: null }, {}, 'checkLabel phiUnknown'],
    [{ phiDays: 1, phiNote: '14 at high rate' }, {}, 'checkLabel phiNote'],
    [{ phiDays: null, phiNote: 'Until bloom' }, {}, 'checkLabel phiNote'],
    [{ phiDays: 7, phiNote: '14 at high rate' }, {}, 'ruledOut phiTooLong'],
    [{ reiHours: 72 }, {}, 'fits'],
    [{ reiHours: 96 }, {}, 'ruledOut reiPastHarvest'],
    [{ reiHours: null }, {}, 'checkLabel reiUnknown'],
    [{ reiNote: '72 hours for thinning' }, {}, 'checkLabel reiNote'],
    [{ phiDays: 0, reiHours: 12 }, TODAY, 'fits'],
    [{ phiDays: 0, reiHours: 13 }, TODAY, 'ruledOut reiPastHarvest'],
    [{ phiDays: 0.5, reiHours: 4 }, TODAY, 'ruledOut phiTooLong'],
    [{ reiHours: 12 }, { hoursUntilReentry: 12 }, 'fits'],
    [{ reiHours: 12 }, { hoursUntilReentry: 4 }, 'ruledOut reiTooLong'],
    [{ reiHours: 4 }, { hoursUntilReentry: 0 }, 'ruledOut reiTooLong'],
    [{ organic: true }, { isOrganicOnly: true }, 'fits'],
    [{ organic: false }, { isOrganicOnly: true }, 'ruledOut notOrganic'],
    [{ beeToxicity: 'high' }, {}, 'fits'],
    [{ beeToxicity: 'low' }, IN_BLOOM, 'fits'],
    [{ beeToxicity: 'high' }, IN_BLOOM, 'ruledOut beeToxicityHigh'],
    [{ beeToxicity: 'moderate' }, IN_BLOOM, 'checkLabel beeToxicityModerate'],
    [{ beeToxicity: 'unknown' }, IN_BLOOM, 'checkLabel beeToxicityUnknown'],
    [{}, IN_BLOOM, 'checkLabel beeToxicityUnknown'],
    [{ groupCode: '3' }, AFTER_GROUP_11, 'fits'],
    [{ groupCode: '3+11' }, AFTER_GROUP_11, 'ruledOut groupRepeated'],
    [{ groupCode: null }, AFTER_GROUP_11, 'checkLabel groupUnknown'],
    [{ groupCode: null }, {}, 'fits'],
    [{ groupCode: '3' }, AFTER_UNKNOWN, 'checkLabel previousGroupUnknown'],
    [{ groupCode: 'M4' }, AFTER_UNKNOWN, 'fits'],
    [{ ratings: { 'brown-rot': 0 } }, {}, 'ruledOut notEffective'],
    [{ ratings: { 'brown-rot': null } }, {}, 'fits'],
  ])('%j with %j gives "%s"', (fields, criteria, expected) => {
    expect(getOutcome(fields, criteria)).toBe(expected);
  });

  test('gives every reason that rules a product out, and no caution', () => {
    expect(
      getOutcome(
        { phiDays: 7, reiHours: null, groupCode: '11' },
        AFTER_GROUP_11,
      ),
    ).toBe('ruledOut phiTooLong groupRepeated');
  });

  test('never lets an unknown, noted or too long interval fit', () => {
    const amount = maximum =>
      fc.oneof(fc.constantFrom(null, undefined, 0, 0.5), fc.nat(maximum));
    const note = fc.constantFrom(null, null, null, undefined, 'See label');
    const product = fc.record({
      phiDays: amount(7),
      reiHours: amount(96),
      phiNote: note,
      reiNote: note,
    });
    const criteria = fc.record({
      daysUntilHarvest: fc.nat(7),
      hoursUntilReentry: fc.option(fc.nat(96)),
    });
    const property = fc.property(
      fc.array(product, { maxLength: 20 }),
      criteria,
      (products, limits) => {
        const isSafe = ({ phiDays, reiHours, phiNote, reiNote }) =>
          [phiDays, reiHours].every(Number.isFinite) &&
          !phiNote &&
          !reiNote &&
          phiDays <= limits.daysUntilHarvest &&
          reiHours <= (limits.daysUntilHarvest * 24 || 12) &&
          reiHours <= (limits.hoursUntilReentry ?? Infinity);
        const lists = classify(products, limits);
        const fitting = lists.fits.map(entry => entry.candidate.product);
        expect(fitting.filter(item => !isSafe(item))).toEqual([]);
        expect(fitting).toHaveLength(products.filter(isSafe).length);
        expect(Object.values(lists).flat()).toHaveLength(products.length);
      },
    );
    fc.assert(property, { seed: 20260302, numRuns: 300 });
  });
});

describe('rankCandidates', () => {
  const BOTH_PESTS = ['brown-rot', 'peach-scab'];

  test('ranks by efficacy, with unrated last', () => {
    expect(
      rankNames([
        { name: 'Unrated', ratings: { 'brown-rot': null }, fieldEIQ: 1 },
        { name: 'Poor', ratings: { 'brown-rot': 1 } },
        { name: 'Excellent', ratings: { 'brown-rot': 4 }, fieldEIQ: 99 },
      ]),
    ).toEqual(['Excellent', 'Poor', 'Unrated']);
  });

  test('breaks a tie by the lower EIQ, with unknown last', () => {
    expect(
      rankNames([
        { name: 'A', fieldEIQ: null },
        { name: 'B', fieldEIQ: 20 },
        { name: 'C', fieldEIQ: 0 },
      ]),
    ).toEqual(['C', 'B', 'A']);
  });

  test('ranks more pests covered above a better rating', () => {
    const products = [
      { name: 'One', ratings: { 'brown-rot': 4 } },
      { name: 'Two', ratings: { 'brown-rot': 1, 'peach-scab': null } },
    ];
    expect(rankNames(products, BOTH_PESTS)).toEqual(['Two', 'One']);
  });

  test('does not count a pest rated 0 as covered', () => {
    const catalog = createProductCatalog([
      { ratings: { 'brown-rot': 3, 'peach-scab': 0 } },
    ]);
    expect(rankCandidates(catalog, BOTH_PESTS)[0].coveredPestCount).toBe(1);
  });

  test('omits products that are not listed for the pests', () => {
    expect(rankNames([{ ratings: { 'peach-scab': 4 } }])).toEqual([]);
  });
});

test('a group without a scheme is compared under each kind of pest', () => {
  const catalog = createProductCatalog([
    { groupCode: '3', ratings: { 'brown-rot': 3, curculio: 3 } },
  ]);

  const { ruledOut } = classifyCandidates(
    rankCandidates(catalog, ['brown-rot', 'curculio']),
    { ...DEFAULT_CRITERIA, previousGroups: [{ scheme: 'IRAC', code: '3A' }] },
  );

  expect(ruledOut).toMatchObject([{ reasons: [{ code: 'groupRepeated' }] }]);
});
