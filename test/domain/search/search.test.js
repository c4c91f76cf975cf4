import { createCatalog } from '../../../src/domain/catalog';
import { searchCatalog } from '../../../src/domain/search/search';
import { createSearchIndex } from '../../../src/domain/search/searchIndex';
import { createBundle, createProduct } from '../../fixtures/bundle';

const buildIndex = (bundle = createBundle()) => {
  const { index, steps } = createSearchIndex(createCatalog(bundle));
  Array.from(steps);
  return index;
};

const search = (query, { cropId, bundle } = {}) =>
  searchCatalog(buildIndex(bundle), query, cropId).sections;

const findEntries = (query, options) =>
  search(query, options).flatMap(section =>
    section.results.map(result => result.entry),
  );

const findNames = (query, options) =>
  findEntries(query, options).map(entry => entry.name);

const createTextBundle = overviewsByPestId =>
  createBundle({
    pestContents: Object.entries(overviewsByPestId).map(
      ([pestId, overview]) => ({ pestId, overview }),
    ),
  });

describe('names', () => {
  test.each([
    ['curc', 'Plum curculio'],
    ['BROWN  ROT', 'Brown rot'],
    ['brownrot', 'Brown rot'],
    ['propi conazole', 'Propiconazole'],
    ['captan 80wdg', 'Captan 80 WDG'],
    ['phósmet', 'Phosmet'],
    ['phthalimides', 'Phthalimides'],
  ])('"%s" finds %s first', (query, expected) => {
    expect(findNames(query)[0]).toBe(expected);
  });

  test.each([
    ['captn', 'Captan'],
    ['brwon rot', 'Brown rot'],
    ['sacb', 'Peach scab'],
    ['propeconazol', 'Propiconazole'],
  ])('the typo "%s" finds %s', (query, expected) => {
    expect(search(query)[0].id).toBe('similarNames');
    expect(findNames(query)[0]).toBe(expected);
  });

  test('finds a pest by its scientific name', () => {
    const bundle = createBundle();
    bundle.pests[0].scientificName = 'Monilinia fructicola';
    expect(findNames('monilinia', { bundle })).toEqual(['Brown rot']);
  });

  test('completes a first word that is also a stop word', () => {
    const bundle = createBundle();
    bundle.pests[0].name = 'Canker';
    expect(findNames('can', { bundle })).toEqual(['Canker']);
  });

  test('merges the rows of one product and names each crop', () => {
    const bundle = createBundle();
    bundle.tradeProducts.push(
      createProduct({ id: 'second', name: 'PHOSMET 70W', cropId: 'apple' }),
    );
    expect(findEntries('phosmet 70 w', { bundle })).toMatchObject([
      { type: 'product', cropIds: ['peach', 'apple'] },
    ]);
  });

  test('omits an ingredient that no crop lists', () => {
    const bundle = createBundle();
    bundle.activeIngredients.push({ id: 'ziram', name: 'Ziram' });
    expect(search('ziram', { bundle })).toEqual([]);
  });
});

describe('pest text', () => {
  test('matches other forms of each word', () => {
    const bundle = createTextBundle({ curculio: 'Gumming on both trunks.' });
    expect(findNames('gummy trunk', { bundle })).toEqual(['Plum curculio']);
  });

  test('ranks a phrase above the same words apart', () => {
    const bundle = createTextBundle({
      'peach-scab': 'Spots near brown twigs.',
      curculio: 'Brown spots near twigs.',
    });
    expect(findNames('brown spots', { bundle }).slice(0, 2)).toEqual([
      'Plum curculio',
      'Peach scab',
    ]);
  });

  test('lists partial matches apart when few pests have every word', () => {
    const bundle = createTextBundle({
      'peach-scab': 'Gum on fruit.',
      curculio: 'Gum on the trunk.',
    });
    expect(search('gum trunk', { bundle })).toMatchObject([
      { id: 'texts', results: [{ entry: { name: 'Plum curculio' } }] },
      { id: 'partial', results: [{ entry: { name: 'Peach scab' } }] },
    ]);
  });

  test.each(['gum t', 'gum tr', 'gum tru', 'gum trun'])(
    'keeps its match while "%s" is being typed',
    query => {
      const bundle = createTextBundle({ curculio: 'Gum on the trunk.' });
      expect(search(query, { bundle })[0].id).toBe('texts');
    },
  );

  test('matches a gallery caption', () => {
    const bundle = createTextBundle({});
    expect(findNames('spores', { bundle })).toEqual(['Brown rot']);
  });
});

describe('ranking', () => {
  test("puts another crop's name above the current crop's text", () => {
    const bundle = createTextBundle({ curculio: 'Leaves a bitter taste.' });
    expect(findNames('bitter', { bundle, cropId: 'peach' })).toEqual([
      'Bitter rot',
      'Plum curculio',
    ]);
  });

  test.each([
    ['peach', 'Brown rot'],
    ['apple', 'Bitter rot'],
  ])('puts the current crop, %s, first', (cropId, expected) => {
    expect(findNames('rot', { cropId })[0]).toBe(expected);
  });

  test('prefers a crop named in the query to the current one', () => {
    expect(findNames('apple rot', { cropId: 'peach' })[0]).toBe('Bitter rot');
  });

  test("lists a crop's pests for its name alone", () => {
    expect(findNames('apples')).toEqual(['Bitter rot']);
  });
});

describe('group codes', () => {
  test.each([
    ['M4', ['FRAC:M4']],
    ['m 04', ['FRAC:M4']],
    ['FRAC 3', ['FRAC:3']],
    ['grupo 3', ['FRAC:3']],
    ['IRAC group 1', ['IRAC:1B']],
    ['3, m4', ['FRAC:3', 'FRAC:M4']],
    ['frac', ['FRAC:3', 'FRAC:M4']],
  ])('"%s" finds %j', (query, expected) => {
    const [groups] = search(query);
    expect(groups.results.map(({ entry }) => entry.group.key)).toEqual(
      expected,
    );
  });

  test("lists the group's ingredients after the group", () => {
    expect(findNames('M4')).toEqual(['Phthalimides', 'Captan']);
  });

  test('does not match a code of the other scheme', () => {
    expect(search('IRAC 3').map(section => section.id)).not.toContain('groups');
  });
});

test.each(['', '   ', '(*[\\', 'xyzzy', 'constructor', '__proto__'])(
  '"%s" finds nothing',
  query => {
    expect(search(query)).toEqual([]);
  },
);

test('finds names before any pest text is indexed', () => {
  const { index, steps } = createSearchIndex(createCatalog(createBundle()));
  while (searchCatalog(index, 'captan').sections.length === 0) {
    expect(steps.next().done).toBe(false);
  }
  expect(searchCatalog(index, 'mummies').sections).toEqual([]);
});

test('a product name that starts like a list of group codes finds the product', () => {
  const bundle = createBundle({
    tradeProducts: createBundle().tradeProducts.map(product =>
      product.id === 'phosmet-w'
        ? { ...product, name: '3,4-D Amine' }
        : product,
    ),
  });
  expect(findNames('3,4-D Amine', { bundle })).toEqual(['3,4-D Amine']);
});

describe('two crops whose names end in the same word', () => {
  const bundle = createBundle({
    crops: [
      { id: 'peach', name: 'Bunch grape', sortOrder: 0 },
      { id: 'apple', name: 'Muscadine grape', sortOrder: 1 },
    ],
  });

  test('the full name chooses the crop', () => {
    expect(
      findNames('muscadine grape rot', { bundle, cropId: 'peach' })[0],
    ).toBe('Bitter rot');
  });

  test('the shared word keeps the current crop first', () => {
    expect(findNames('grape rot', { bundle, cropId: 'apple' })[0]).toBe(
      'Bitter rot',
    );
  });
});
