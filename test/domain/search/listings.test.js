import { createCatalog } from '../../../src/domain/catalog';
import {
  getIngredientListings,
  getProductListings,
} from '../../../src/domain/search/listings';
import { createBundle, createProduct } from '../../fixtures/bundle';

const summarize = listings =>
  listings.map(({ crop, product, pests }) => [
    crop.id,
    product.phiDays,
    pests.map(pest => pest.id),
  ]);

describe('getProductListings', () => {
  test('gives each crop its own directions, the current crop first', () => {
    const bundle = createBundle();
    bundle.tradeProducts.push(
      createProduct({
        id: 'phosmet-apple',
        name: 'Phosmet 70W',
        cropId: 'apple',
        phiDays: 7,
      }),
    );
    bundle.productTargets.push({
      productId: 'phosmet-apple',
      pestId: 'bitter-rot',
    });
    expect(
      summarize(
        getProductListings(createCatalog(bundle), 'Phosmet 70 W', 'apple'),
      ),
    ).toEqual([
      ['apple', 7, ['bitter-rot']],
      ['peach', 14, ['curculio']],
    ]);
  });

  test("lists a product without cropId under each target's crop", () => {
    const bundle = createBundle();
    delete bundle.tradeProducts[0].cropId;
    bundle.productTargets.push({
      productId: 'propiconazole-ec',
      pestId: 'bitter-rot',
    });
    expect(
      summarize(
        getProductListings(createCatalog(bundle), 'Propiconazole 3.6 EC'),
      ),
    ).toEqual([
      ['peach', 0, ['brown-rot']],
      ['apple', 0, ['bitter-rot']],
    ]);
  });
});

describe('getIngredientListings', () => {
  test('lists rated and targeted pests by crop, best rated first', () => {
    const catalog = createCatalog(createBundle());
    expect(getIngredientListings(catalog, 'captan', 'apple')).toMatchObject([
      { crop: { id: 'apple' }, targets: [{ pest: { id: 'bitter-rot' } }] },
      {
        crop: { id: 'peach' },
        targets: [
          { pest: { id: 'brown-rot' }, rating: 2 },
          { pest: { id: 'peach-scab' }, rating: null },
        ],
      },
    ]);
  });
});
