import fc from 'fast-check';
import { createCatalog } from '../../../src/domain/catalog';
import { applyEdits } from '../../../src/domain/diff/edits';
import { diffBundles } from '../../../src/domain/diff/rowChanges';
import {
  EMPTY_DRAFT,
  buildDraftBundle,
  getDraftChanges,
} from '../../../src/domain/draft/draft';
import { applyEditsToDraft } from '../../../src/domain/draft/editDraft';
import { undoChanges } from '../../../src/domain/draft/undo';
import { findDanglingRows } from '../../fixtures/draftActions';
import { EDITOR_ACTIONS } from './editorActions';
import { createBundleWithSharedProduct } from './helpers';

const published = createBundleWithSharedProduct();

const findWrongCropTargets = catalog =>
  catalog.bundle.productTargets.filter(({ productId, pestId }) => {
    const { cropId } = catalog.getProduct(productId);
    return cropId && cropId !== catalog.getPest(pestId).cropId;
  });

const findMisnumberedImages = catalog =>
  catalog.bundle.pests.flatMap(pest =>
    catalog
      .getPestImages(pest.id)
      .filter((image, index) => image.position !== index + 1),
  );

const getBundle = draft => buildDraftBundle(published, draft.changesByTable);

/** Runs up to 25 random actions, and calls `onStep(draft, edits, nextDraft)` for each. */
const runActions = (choose, onStep = () => {}) => {
  let idCount = 0;
  const createId = () => `id-${(idCount += 1)}`;
  let draft = EMPTY_DRAFT;
  for (let stepIndex = 0; stepIndex < 25; stepIndex += 1) {
    const catalog = createCatalog(getBundle(draft));
    const [tables, action] = choose(EDITOR_ACTIONS);
    if (tables.every(table => catalog.bundle[table].length > 0)) {
      const rows = tables.map(table => choose(catalog.bundle[table]));
      const edits = action({ catalog, choose, createId }, ...rows);
      const nextDraft = applyEditsToDraft(draft, published, edits);
      onStep(draft, edits, nextDraft);
      draft = nextDraft;
    }
  }
  return draft;
};

const assertProperty = check =>
  fc.assert(
    fc.property(fc.gen(), generate =>
      check(items => items[generate(fc.nat, 9999) % items.length]),
    ),
    { seed: 20, numRuns: 100 },
  );

test('any sequence of editor actions leaves no dangling reference', () => {
  assertProperty(choose => {
    runActions(choose, (draft, edits, nextDraft) => {
      // Checked before the draft model, which would repair a dangling reference.
      const bundle = applyEdits(getBundle(draft), edits);
      expect(findDanglingRows(bundle)).toEqual([]);
      expect(findWrongCropTargets(createCatalog(bundle))).toEqual([]);
      expect(findMisnumberedImages(createCatalog(bundle))).toEqual([]);
      expect(diffBundles(bundle, getBundle(nextDraft))).toEqual([]);
      expect(nextDraft.conflicts).toEqual([]);
    });
  });
});

test('undoing every change, in any order, gives the published catalog', () => {
  assertProperty(choose => {
    let draft = runActions(choose);
    // An undo can be a no-op until its parent's removal is undone too.
    for (
      let undoCount = 0;
      undoCount < 20 && getDraftChanges(draft).length > 0;
      undoCount += 1
    ) {
      draft = undoChanges(draft, published, [choose(getDraftChanges(draft))]);
      expect(findDanglingRows(getBundle(draft))).toEqual([]);
    }
    draft = undoChanges(draft, published, getDraftChanges(draft));
    expect(getBundle(draft)).toEqual(published);
  });
});
