import { getRowId } from '../diff/edits';
import {
  addEdits,
  applyChanges,
  diffBundles,
  getEditChanges,
  toEdit,
} from '../diff/rowChanges';
import {
  EMPTY_DRAFT,
  buildDraftBundle,
  getDraftChanges,
  replaceChanges,
} from './draft';
import { mergeChanges } from './merge';

/** Merges `changes`, which gave the bundle or context `source`, into the draft. */
export const mergeIntoDraft = (draft, published, changes, source) => {
  const bundle = buildDraftBundle(published, draft.changesByTable);
  const merged = mergeChanges(changes, source, bundle);
  return replaceChanges(
    draft,
    published,
    addEdits(published, getDraftChanges(draft), merged.changes.map(toEdit)),
    merged.conflicts,
  );
};

const createImport = (name, changes, draft) => {
  const rowIds = changes.map(getRowId);
  const rowIdSet = new Set(rowIds);
  return {
    name,
    rowIds,
    priorChanges: getDraftChanges(draft).filter(change =>
      rowIdSet.has(getRowId(change)),
    ),
  };
};

/**
 * Returns `draft` with `edits` applied. `baseBundle` is the bundle that the
 * edits were computed from: whatever has changed since is merged with them,
 * not overwritten. `importName` records them as one step for `undoImport`.
 */
export const applyEditsToDraft = (
  draft,
  published,
  edits,
  {
    baseBundle = buildDraftBundle(published, draft.changesByTable),
    importName,
  } = {},
) => {
  const changes = getEditChanges(baseBundle, edits);
  if (changes.length === 0) {
    return draft;
  }
  const imports = importName
    ? [...draft.imports, createImport(importName, changes, draft)]
    : draft.imports;
  return mergeIntoDraft(
    { ...draft, imports },
    published,
    changes,
    applyChanges(baseBundle, changes),
  );
};

/** Returns a draft that publishes the content of `bundle` after `published`. */
export const createDraftFromBundle = (published, bundle) =>
  replaceChanges(EMPTY_DRAFT, published, diffBundles(published, bundle));
