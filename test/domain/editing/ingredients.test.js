import { createCatalog } from '../../../src/domain/catalog';
import {
  removeIngredientFromPest,
  setRating,
} from '../../../src/domain/editing/efficacies';
import {
  readIngredient,
  saveIngredient,
  validateIngredient,
} from '../../../src/domain/editing/ingredients';
import {
  readGroup,
  saveGroup,
  validateGroup,
} from '../../../src/domain/editing/modeGroups';
import { createBundle } from '../../fixtures/bundle';
import { applyToCatalog, createForm, getNames } from './helpers';

const bundle = createBundle();
const catalog = createCatalog(bundle);

describe('efficacy', () => {
  test.each([0, null])('a rating can be set to %j', rating => {
    const edited = applyToCatalog(
      catalog,
      setRating(catalog, 'brown-rot', 'captan', rating),
    );
    expect(edited.getRating('brown-rot', 'captan')).toBe(rating);
  });

  test('an ingredient is listed for a pest without a rating, and can be removed again', () => {
    const added = applyToCatalog(
      catalog,
      setRating(catalog, 'curculio', 'bacillus', null),
    );
    expect(getNames(added.getPestIngredients('curculio'))).toContain(
      'Bacillus subtilis',
    );
    const removed = applyToCatalog(
      added,
      removeIngredientFromPest(added, 'curculio', 'bacillus'),
    );
    expect(removed.bundle).toEqual(bundle);
  });

  test('an ingredient stays while a product for the pest contains it', () => {
    expect(removeIngredientFromPest(catalog, 'brown-rot', 'captan')).toEqual(
      [],
    );
  });

  test('the ingredient form saves only the ratings that changed', () => {
    const values = readIngredient(catalog, 'captan');
    const ratings = values.ratings.map(item =>
      item.pestId === 'peach-scab' ? { ...item, rating: 3 } : item,
    );
    expect(
      saveIngredient(catalog, createForm('captan', values, { ratings })),
    ).toMatchObject([
      {
        table: 'efficacies',
        row: { pestId: 'peach-scab', ingredientId: 'captan', rating: 3 },
      },
    ]);
  });
});

describe('groups', () => {
  const createIngredient = (id, groupScheme, groupCode) => ({
    id,
    name: id,
    groupScheme,
    groupCode,
  });

  test('a new code follows into the ingredients of that scheme alone', () => {
    const source = createCatalog(
      createBundle({
        activeIngredients: [
          ...bundle.activeIngredients,
          createIngredient('premix', 'FRAC', '3+11'),
          createIngredient('pyrethrin', 'IRAC', '3'),
          createIngredient('fosetyl', 'FRAC', '33'),
        ],
      }),
    );
    const edited = applyToCatalog(
      source,
      saveGroup(
        source,
        createForm('FRAC:3', readGroup(source, 'FRAC:3'), { code: 'G1' }),
      ),
    );
    expect(
      ['propiconazole', 'premix', 'pyrethrin', 'fosetyl'].map(
        id => edited.getIngredient(id).groupCode,
      ),
    ).toEqual(['G1', 'G1+11', '3', '33']);
    expect(edited.bundle.modeGroups.map(group => group.code)).toEqual([
      'M4',
      '1B',
      'G1',
    ]);
  });

  test.each([
    [
      'a code that exists',
      'FRAC:3',
      { scheme: 'FRAC', code: 'M4' },
      { code: { code: 'duplicateGroup' } },
    ],
    [
      'another scheme for a group in use',
      'FRAC:3',
      { scheme: 'IRAC', code: '3' },
      { scheme: { code: 'schemeInUse' } },
    ],
    [
      'the same code in the other scheme',
      undefined,
      { scheme: 'IRAC', code: '3' },
      {},
    ],
    ['an unchanged group', 'FRAC:3', { scheme: 'FRAC', code: '3' }, {}],
  ])('validates %s', (_, groupKey, values, expectedErrors) => {
    expect(validateGroup(catalog, groupKey, values)).toEqual(expectedErrors);
  });

  test('a newly typed code needs a scheme', () => {
    expect(
      validateIngredient(catalog, 'bacillus', {
        groupScheme: null,
        groupCode: '44',
      }),
    ).toEqual({ groupScheme: { code: 'schemeRequired' } });
  });
});
