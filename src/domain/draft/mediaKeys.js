import { getDraftChanges } from './draft';

const MEDIA_FIELDS = {
  crops: 'imageKey',
  pests: 'thumbKey',
  pestContents: 'audioKey',
  galleryImages: 'key',
};

export const getMediaField = table => MEDIA_FIELDS[table];

/** Returns the media key that `row` refers to, or null. */
export const getRowMediaKey = (table, row) =>
  row?.[MEDIA_FIELDS[table]] ?? null;

export const getChangedMediaKeys = changes =>
  new Set(
    changes
      .map(({ table, after }) => getRowMediaKey(table, after))
      .filter(Boolean),
  );

/** Returns the keys that the draft uses, or can use again by an undo or a choice. */
export const getDraftMediaKeys = draft =>
  getChangedMediaKeys([
    ...getDraftChanges(draft),
    ...draft.conflicts.flatMap(conflict => conflict.changes),
    ...draft.imports.flatMap(step => step.priorChanges),
  ]);
