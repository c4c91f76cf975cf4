import { findRow } from '../../../src/domain/diff/edits';
import { diffBundles } from '../../../src/domain/diff/rowChanges';
import { getPublishBlockers } from '../../../src/domain/draft/blockers';
import { EMPTY_DRAFT, getDraftChanges } from '../../../src/domain/draft/draft';
import {
  applyEditsToDraft,
  createDraftFromBundle,
} from '../../../src/domain/draft/editDraft';
import { getRemovalEdits } from '../../../src/domain/draft/references';
import { undoChanges, undoImport } from '../../../src/domain/draft/undo';
import { createBundle } from '../../fixtures/bundle';
import {
  createDraft,
  createPestEdits,
  getBundle,
  patchProduct,
  patchRow,
  putRow,
} from '../../fixtures/draftActions';

const published = createBundle();
const setPhi = phiDays => patchProduct(published, 'phosmet-w', { phiDays });
const edit = (draft, edits, options) =>
  applyEditsToDraft(draft, published, edits, options);

const undoTable = (draft, table) =>
  undoChanges(
    draft,
    published,
    getDraftChanges(draft).filter(change => change.table === table),
  );

describe('applying edits', () => {
  test('keeps the published row as the "before" of repeated edits', () => {
    const draft = edit(createDraft(published, [setPhi(7)]), [setPhi(3)]);
    expect(getDraftChanges(draft)).toMatchObject([
      { before: { phiDays: 14 }, after: { phiDays: 3 } },
    ]);
  });

  test('drops a change that is edited back to the published value', () => {
    const draft = edit(createDraft(published, [setPhi(7)]), [setPhi(14)]);
    expect(getDraftChanges(draft)).toEqual([]);
  });

  test('keeps the array of each table that an edit leaves alone', () => {
    const first = createDraft(published, [setPhi(7)]);
    const second = edit(first, createPestEdits('mite'));
    const bundle = getBundle(second, published);
    expect(bundle.crops).toBe(published.crops);
    expect(bundle.tradeProducts).toBe(
      getBundle(first, published).tradeProducts,
    );
  });

  test("merges a form that was opened before a colleague's version arrived", () => {
    const next = getBundle(createDraft(published, [setPhi(21)]), published);
    const draft = applyEditsToDraft(
      EMPTY_DRAFT,
      next,
      [patchProduct(published, 'phosmet-w', { name: 'Renamed' })],
      { baseBundle: published },
    );
    expect(getDraftChanges(draft)[0].after).toMatchObject({
      name: 'Renamed',
      phiDays: 21,
    });
  });

  test('a restored version becomes changes over the published one', () => {
    const old = getBundle(createDraft(published, [setPhi(7)]), published);
    const draft = createDraftFromBundle(published, old);
    expect(diffBundles(getBundle(draft, published), old)).toEqual([]);
  });
});

describe('undo', () => {
  test('of a new crop also undoes its pests', () => {
    const draft = createDraft(published, [
      putRow('crops', { id: 'pear', name: 'Pear', sortOrder: 2 }),
      ...createPestEdits('psylla', 'pear'),
    ]);
    expect(getDraftChanges(undoTable(draft, 'crops'))).toEqual([]);
  });

  test('of a deleted product brings back its deleted ingredient', () => {
    const productEdits = getRemovalEdits(
      published,
      'tradeProducts',
      'phosmet-w',
    );
    const draft = createDraft(published, [
      ...productEdits,
      ...getRemovalEdits(published, 'activeIngredients', 'phosmet'),
    ]);
    expect(
      getDraftChanges(undoChanges(draft, published, productEdits)),
    ).toEqual([]);
  });

  test('of an import keeps the edits made before and after it', () => {
    const imported = edit(
      createDraft(published, [setPhi(7)]),
      [setPhi(3), ...createPestEdits('mite')],
      { importName: 'guide.csv' },
    );
    const draft = undoImport(
      edit(imported, [patchRow(published, 'crops', 'apple', { name: 'Pome' })]),
      published,
    );
    const bundle = getBundle(draft, published);
    expect(findRow(bundle, 'tradeProducts', 'phosmet-w').phiDays).toBe(7);
    expect(findRow(bundle, 'pests', 'mite')).toBeNull();
    expect(findRow(bundle, 'crops', 'apple').name).toBe('Pome');
  });
});

describe('publish blockers', () => {
  const getBlockers = edits => {
    const draft = createDraft(published, edits);
    return getPublishBlockers(
      getBundle(draft, published),
      getDraftChanges(draft),
    ).map(({ field, error }) => `${field} ${error.code}`);
  };

  test('a complete pest blocks nothing', () => {
    expect(getBlockers(createPestEdits('mite'))).toEqual([]);
  });

  test('a pest with no content lacks its overview', () => {
    const [pestEdit] = createPestEdits('mite');
    expect(getBlockers([pestEdit])).toEqual(['overview required']);
  });

  test('a pest needs a name', () => {
    expect(
      getBlockers([patchRow(published, 'pests', 'curculio', { name: ' ' })]),
    ).toEqual(['name required']);
  });

  test("a product cannot target another crop's pest", () => {
    const target = { productId: 'phosmet-w', pestId: 'bitter-rot' };
    expect(getBlockers([putRow('productTargets', target)])).toEqual([
      'pestId wrongCrop',
    ]);
  });
});
