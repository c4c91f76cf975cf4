import { createCatalog } from '../../../src/domain/catalog';
import { copyProduct } from '../../../src/domain/sprayLog/records';
import { createBundle } from '../../fixtures/bundle';
import { createRecordedProduct } from '../../fixtures/sprayLog';

const bundle = createBundle();
const catalog = createCatalog(bundle);

const createSpecOnlyCatalog = () =>
  createCatalog({
    ...bundle,
    tradeProducts: bundle.tradeProducts.map(({ cropId, ...row }) => row),
    activeIngredients: bundle.activeIngredients.map(
      ({ groupScheme, ...row }) => row,
    ),
  });

test('a copy holds the identity, groups and intervals of the product', () => {
  expect(copyProduct(catalog, 'captan-wdg', 'peach')).toEqual(
    createRecordedProduct(),
  );
});

test('a copy says when a group is unknown', () => {
  expect(copyProduct(catalog, 'bacillus-wp', 'peach')).toMatchObject({
    groups: [],
    hasUnknownGroup: true,
  });
});

test('a group without a scheme takes it from the kind of pest', () => {
  expect(
    copyProduct(createSpecOnlyCatalog(), 'phosmet-w', 'peach').groups,
  ).toEqual([{ scheme: 'IRAC', code: '1B' }]);
});

test.each([
  ['with', catalog],
  ['without', createSpecOnlyCatalog()],
])('a crop lists only its own products, %s cropId', (_, source) => {
  expect(source.getCropProducts('apple').map(({ id }) => id)).toEqual([
    'captan-apple',
  ]);
});
