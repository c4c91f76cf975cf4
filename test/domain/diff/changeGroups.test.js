import { createCatalog } from '../../../src/domain/catalog';
import { groupChanges } from '../../../src/domain/diff/changeGroups';
import { applyEdits, findRow } from '../../../src/domain/diff/edits';
import {
  addSeenRows,
  summarizeForReader,
} from '../../../src/domain/diff/readerSummary';
import { diffBundles } from '../../../src/domain/diff/rowChanges';
import { getRemovalEdits } from '../../../src/domain/draft/references';
import { undoChanges } from '../../../src/domain/draft/undo';
import { readProduct, saveProduct } from '../../../src/domain/editing/products';
import { createBundle, createProduct } from '../../fixtures/bundle';
import {
  createDraft,
  createImageEdit,
  createPestEdits,
  patchProduct,
  patchRow,
  putRow,
} from '../../fixtures/draftActions';
import { createBundleWithSharedProduct, createForm } from '../editing/helpers';

const published = createBundle();

const getGroups = (edits, before = published) => {
  const after = applyEdits(before, edits);
  return groupChanges(diffBundles(before, after), before, after);
};

test.each([null, '', undefined])('an absent field equals %p', phiNote => {
  expect(
    getGroups([patchProduct(published, 'phosmet-w', { phiNote })]),
  ).toEqual([]);
});

test('zero differs from null', () => {
  expect(
    getGroups([patchProduct(published, 'captan-4l', { phiDays: 0 })]),
  ).toHaveLength(1);
});

test('a new pest with its text and images is one change', () => {
  const groups = getGroups([
    ...createPestEdits('Mite'),
    createImageEdit('first', 'Mite', 1),
    createImageEdit('second', 'Mite', 2),
  ]);
  expect(groups).toMatchObject([
    {
      action: 'added',
      title: ['Mite', 'Peach'],
      details: [{ field: 'kind' }, { field: 'imagesAdded', count: 2 }],
    },
  ]);
});

test.each([
  ['crops', 'peach', ['Peach']],
  ['pests', 'brown-rot', ['Brown rot', 'Peach']],
  ['tradeProducts', 'phosmet-w', ['Phosmet 70 W', 'Peach']],
])('a removal from %s is one change with its cascade', (table, key, title) => {
  expect(getGroups(getRemovalEdits(published, table, key))).toMatchObject([
    { action: 'removed', title },
  ]);
});

test('reordering a list is one change', () => {
  const groups = getGroups([
    patchRow(published, 'pests', 'brown-rot', { sortOrder: 1 }),
    patchRow(published, 'pests', 'peach-scab', { sortOrder: 0 }),
  ]);
  expect(groups).toMatchObject([
    { subject: { type: 'pestOrder' }, title: ['Peach'] },
  ]);
});

test.each([
  [{ phiDays: 14 }, { phiDays: 4 }, true],
  [{ phiDays: 14 }, { phiDays: 0 }, true],
  [{ phiDays: 0 }, { phiDays: null }, true],
  [{ reiHours: 24 }, { reiHours: 12 }, true],
  [{ reiHours: 24 }, { reiHours: null, reiNote: 'See label' }, true],
  [{ reiNote: '72 hours to thin' }, { reiNote: null }, true],
  [{ reiNote: '72 hours to thin' }, { reiNote: '48 hours to thin' }, true],
  [{ phiNote: 'Until bloom' }, { phiDays: 21, phiNote: null }, true],
  [{ rateText: '2 lb' }, { rateText: '20 lb' }, true],
  [{ phiDays: 14 }, { phiDays: 21 }, false],
  [{ phiDays: null }, { phiDays: 7 }, false],
  [{ phiNote: null }, { phiNote: 'Until bloom' }, false],
  [{ name: 'Old' }, { name: 'New' }, false],
])('from %j to %j needs a label check: %p', (old, edited, expected) => {
  const before = applyEdits(published, [
    patchProduct(published, 'phosmet-w', old),
  ]);
  const [group] = getGroups(
    [patchProduct(before, 'phosmet-w', edited)],
    before,
  );
  expect(group.needsLabelCheck).toBe(expected);
});

test('replacing a product with a row of the same name shows a shorter PHI', () => {
  const product = findRow(published, 'tradeProducts', 'phosmet-w');
  const [group] = getGroups([
    ...getRemovalEdits(published, 'tradeProducts', product.id),
    putRow('tradeProducts', { ...product, id: 'copy', phiDays: 4 }),
    putRow('productTargets', { productId: 'copy', pestId: 'curculio' }),
  ]);
  expect(group).toMatchObject({ action: 'added', needsLabelCheck: true });
});

test('a change that needs a label check is listed first', () => {
  const groups = getGroups([
    patchRow(published, 'crops', 'apple', { name: 'Apples' }),
    patchProduct(published, 'phosmet-w', { phiDays: 4 }),
  ]);
  expect(groups.map(group => group.title[0])).toEqual([
    'Phosmet 70 W',
    'Apples',
  ]);
});

test('moving a pest to another row of the same name shows a shorter PHI', () => {
  const product = findRow(published, 'tradeProducts', 'phosmet-w');
  const before = applyEdits(published, [
    putRow('tradeProducts', { ...product, id: 'late', phiDays: 4 }),
  ]);
  const [group] = getGroups(
    [
      {
        ...putRow('productTargets', {
          productId: product.id,
          pestId: 'curculio',
        }),
        row: null,
      },
      putRow('productTargets', { productId: 'late', pestId: 'curculio' }),
    ],
    before,
  );
  expect(group.details[0]).toMatchObject({ field: 'phi', trend: 'shortened' });
});

test('a change to one of two rows of one name says which pests it is for', () => {
  const before = applyEdits(published, [
    patchProduct(published, 'captan-4l', { name: 'Captan 80 WDG' }),
  ]);
  const [group] = getGroups(
    [patchProduct(before, 'captan-4l', { reiHours: 48 })],
    before,
  );
  expect(group.details).toMatchObject([
    { field: 'rei' },
    { field: 'targets', names: ['Peach scab'] },
  ]);
});

test('a new product says that it has no ingredient and no pest', () => {
  const [group] = getGroups([
    putRow('tradeProducts', createProduct({ id: 'new', name: 'New' })),
  ]);
  expect(group.details.filter(({ type }) => type === 'omission')).toMatchObject(
    [{ field: 'ingredients' }, { field: 'targets' }],
  );
});

test('a changed caption shows its old and new text', () => {
  const [group] = getGroups([
    patchRow(published, 'galleryImages', 'brown-rot-1', { caption: 'Mummy' }),
  ]);
  expect(group.details).toContainEqual(
    expect.objectContaining({ before: 'Spores on fruit', after: 'Mummy' }),
  );
});

test.each([
  ['peach', true],
  ['apple', false],
])('a second "Brown rot" on %s is flagged: %p', (cropId, expected) => {
  const [group] = getGroups(createPestEdits('Brown Rot', cropId));
  expect(group.needsLabelCheck).toBe(expected);
});

describe.each([
  ['peach', 'Peach'],
  ['apple', 'Apple'],
])('a shared product that is split by an edit on %s', (cropId, cropName) => {
  const before = createBundleWithSharedProduct();
  const catalog = createCatalog(before);
  const edits = saveProduct(
    catalog,
    createForm('sulfur', readProduct(catalog, 'sulfur', cropId), {
      phiDays: 0,
    }),
  );

  test('shows only that edit', () => {
    expect(getGroups(edits, before)).toMatchObject([
      {
        action: 'changed',
        title: ['Sulfur', cropName],
        details: [{ field: 'phi', trend: 'shortened' }],
      },
    ]);
  });

  test('is undone whole', () => {
    const [{ rowChanges }] = getGroups(edits, before);
    const draft = undoChanges(createDraft(before, edits), before, rowChanges);
    expect(draft.changesByTable).toEqual({});
  });

  test('tells growers of no removed product', () => {
    const after = applyEdits(before, edits);
    expect(
      summarizeForReader(addSeenRows([], before, after), after),
    ).toMatchObject({ changeCount: 1, urgentCount: 0 });
  });
});
