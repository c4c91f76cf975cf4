import { createCatalog } from '../../../src/domain/catalog';
import { applyEdits } from '../../../src/domain/diff/edits';
import { getPublishBlockers } from '../../../src/domain/draft/blockers';
import {
  applyHeldEdit,
  discardHeldEdit,
  getProductsBlockingConflict,
} from '../../../src/domain/draft/conflicts';
import { getDraftChanges } from '../../../src/domain/draft/draft';
import { applyEditsToDraft } from '../../../src/domain/draft/editDraft';
import { rebaseDraft } from '../../../src/domain/draft/rebase';
import { getRemovalEdits } from '../../../src/domain/draft/references';
import {
  acceptSubmission,
  recordSubmission,
} from '../../../src/domain/draft/submission';
import { undoImport } from '../../../src/domain/draft/undo';
import { createBundle } from '../../fixtures/bundle';
import {
  createDraft,
  createImageEdit,
  getBundle,
  patchProduct,
  patchRow,
  putRow,
} from '../../fixtures/draftActions';

const published = createBundle();
const PRODUCT_ID = 'phosmet-w';
const patch = fields => [patchProduct(published, PRODUCT_ID, fields)];
const remove = (table, key) => getRemovalEdits(published, table, key);
const publish = (edits, version = 2) => ({
  ...applyEdits(published, edits),
  version,
});

const rebase = (myEdits, theirEdits) => {
  const next = publish(theirEdits);
  const draft = rebaseDraft(createDraft(published, myEdits), next);
  const getCatalog = result => createCatalog(getBundle(result, next));
  const [conflict] = draft.conflicts;
  return {
    draft,
    catalog: getCatalog(draft),
    keepMine: () => getCatalog(applyHeldEdit(draft, next, conflict)),
    keepTheirs: () => getCatalog(discardHeldEdit(draft, conflict)),
  };
};

test('drops a change that is already published', () => {
  const { draft } = rebase(patch({ phiDays: 7 }), patch({ phiDays: 7 }));
  expect(draft).toMatchObject({ conflicts: [] });
  expect(getDraftChanges(draft)).toEqual([]);
});

test('merges changes to different fields', () => {
  const { catalog } = rebase(patch({ name: 'New' }), patch({ phiDays: 21 }));
  expect(catalog.getProduct(PRODUCT_ID)).toMatchObject({
    name: 'New',
    phiDays: 21,
  });
});

test.each(['rateText', 'phiNote', 'reiHours', 'reiNote', 'cropId'])(
  'a change to %s clashes with a change to the PHI',
  field => {
    const { draft } = rebase(
      patch({ [field]: 'apple' }),
      patch({ phiDays: 21 }),
    );
    expect(draft.conflicts).toMatchObject([{ type: 'bothEdited' }]);
  },
);

describe('a clash of directions', () => {
  const { keepMine, keepTheirs } = rebase(
    patch({ reiHours: 72, name: 'New' }),
    patch({ phiDays: 21, organic: true }),
  );

  test("is resolved with all of the editor's directions", () => {
    expect(keepMine().getProduct(PRODUCT_ID)).toMatchObject({
      phiDays: 14,
      reiHours: 72,
      organic: true,
    });
  });

  test("or all of the colleague's, keeping the editor's other fields", () => {
    expect(keepTheirs().getProduct(PRODUCT_ID)).toMatchObject({
      phiDays: 21,
      reiHours: 12,
      name: 'New',
    });
  });
});

describe('an edit to something that a colleague deleted', () => {
  const { draft, keepMine } = rebase(
    [patchRow(published, 'pestContents', 'brown-rot', { about: 'Mine' })],
    remove('pests', 'brown-rot'),
  );

  test('is one conflict on the deleted pest', () => {
    expect(draft.conflicts).toMatchObject([
      { type: 'editOfDeleted', table: 'pests', key: 'brown-rot' },
    ]);
  });

  test('can bring the whole pest back', () => {
    const catalog = keepMine();
    expect(catalog.getPestContent('brown-rot').about).toBe('Mine');
    expect(catalog.getPestImages('brown-rot')).toHaveLength(1);
    expect(catalog.getPestProducts('brown-rot')).toHaveLength(3);
  });
});

describe('deleting a product that a colleague edited', () => {
  const { keepMine, keepTheirs } = rebase(
    remove('tradeProducts', PRODUCT_ID),
    patch({ phiDays: 21 }),
  );

  test('can be dropped, leaving its ingredients and targets', () => {
    expect(keepTheirs().getProductIngredients(PRODUCT_ID)).toHaveLength(1);
    expect(keepTheirs().getProductPests(PRODUCT_ID)).toHaveLength(1);
  });

  test('can be confirmed', () => {
    expect(keepMine().getProduct(PRODUCT_ID)).toBeUndefined();
  });
});

test("an ingredient that a colleague's product now contains stays", () => {
  const link = { productId: 'captan-4l', ingredientId: 'phosmet' };
  const { draft, catalog, keepMine } = rebase(
    [
      ...remove('tradeProducts', PRODUCT_ID),
      ...remove('activeIngredients', 'phosmet'),
    ],
    [putRow('productIngredients', link)],
  );
  expect(
    getProductsBlockingConflict(draft.conflicts[0], catalog.bundle),
  ).toMatchObject([{ name: 'Captan 4L' }]);
  expect(keepMine().getIngredient('phosmet')).toBeDefined();
});

describe('images that two editors added', () => {
  const addImages = (prefix, positions) =>
    positions.map(position =>
      createImageEdit(prefix + position, 'brown-rot', position),
    );

  test('get distinct positions', () => {
    const { catalog } = rebase(addImages('mine', [2]), addImages('other', [2]));
    expect(catalog.getPestImages('brown-rot')).toMatchObject([
      { position: 1 },
      { id: 'other2', position: 2 },
      { id: 'mine2', position: 3 },
    ]);
  });

  test('are all kept past six, and block Publish', () => {
    const { draft, catalog } = rebase(
      addImages('mine', [2]),
      addImages('other', [2, 3, 4, 5, 6]),
    );
    expect(
      getPublishBlockers(catalog.bundle, getDraftChanges(draft)),
    ).toMatchObject([{ error: { code: 'tooManyImages' } }]);
  });
});

test("undoing an import after a rebase keeps the colleague's PHI", () => {
  const next = publish(patch({ phiDays: 21 }));
  const imported = createDraft(published, patch({ name: 'New' }), {
    importName: 'guide.csv',
  });
  const draft = undoImport(rebaseDraft(imported, next), next);
  expect(getDraftChanges(draft)).toEqual([]);
});

describe('after a publish request', () => {
  const submitted = recordSubmission(
    { ...createDraft(published, patch({ phiDays: 7 })), releaseNotes: 'Note' },
    2,
  );

  test("the editor's own version empties the draft and its note", () => {
    const draft = rebaseDraft(submitted, publish(patch({ phiDays: 7 })));
    expect(getDraftChanges(draft)).toEqual([]);
    expect(draft).toMatchObject({ releaseNotes: '', submission: null });
  });

  test("a colleague's version of that number keeps the draft", () => {
    const draft = rebaseDraft(submitted, publish(patch({ name: 'New' })));
    expect(getDraftChanges(draft)[0].after.phiDays).toBe(7);
    expect(draft.releaseNotes).toBe('Note');
  });

  test.each([10, 14])('a later edit to %d days is kept', phiDays => {
    const edited = applyEditsToDraft(submitted, published, patch({ phiDays }));
    const draft = rebaseDraft(edited, publish(patch({ phiDays: 7 })));
    expect(getDraftChanges(draft)).toMatchObject([{ after: { phiDays } }]);
  });

  test('an accepted change that a colleague then reverted is not made again', () => {
    const draft = rebaseDraft(acceptSubmission(submitted), publish([], 3));
    expect(getDraftChanges(draft)).toEqual([]);
  });
});
