import { createSelector, createSlice } from '@reduxjs/toolkit';
import { addSeenRows, summarizeForReader } from '../domain/diff/readerSummary';
import { getBundleId } from '../domain/draft/draft';
import { uniqueBy } from '../utils/collections';
import { selectManifest, selectPublishedBundle } from './bundle/selectors';
import { flushStorage } from './persistence';

const NOTHING_UNSEEN = {
  /** `{ id, version }` of the bundle that the reader saw before the updates. */
  seenBundle: null,
  seenRows: [],
  /** The bundles that `seenRows` apply to: those on both sides of the last update. */
  bundleIds: [],
  /** The notes of unseen bundles that a later one replaced, newest first. */
  earlierNotes: [],
};

const whatChangedSlice = createSlice({
  name: 'whatChanged',
  initialState: NOTHING_UNSEEN,
  reducers: {
    updateRecorded: (_, { payload }) => Object.freeze(payload),
    whatChangedDismissed: () => NOTHING_UNSEEN,
  },
});

export const { whatChangedDismissed } = whatChangedSlice.actions;
export const whatChangedReducer = whatChangedSlice.reducer;

// After a failed read or write, the record may have missed an update.
const getValidRecord = (bundle, whatChanged) =>
  whatChanged.bundleIds.includes(getBundleId(bundle))
    ? whatChanged
    : NOTHING_UNSEEN;

const isUnseen = (bundle, { seenBundle }) =>
  seenBundle !== null && seenBundle.id !== getBundleId(bundle);

const getUnseenNotes = (bundle, whatChanged) => {
  if (!isUnseen(bundle, whatChanged)) {
    return [];
  }
  const { version, releaseNotes: text } = bundle;
  const notes = [
    { id: getBundleId(bundle), version, text },
    ...whatChanged.earlierNotes,
  ];
  return uniqueBy(notes, note => note.id).filter(note => note.text);
};

export const selectHasUpdateRecord = state =>
  state.whatChanged.seenBundle !== null;

/** Stores what `nextBundle` will replace. Runs before that bundle is stored. */
export const recordUpdate = nextBundle => async (dispatch, getState) => {
  const { content } = getState().bundle;
  if (!content) {
    return;
  }
  const whatChanged = getValidRecord(content, getState().whatChanged);
  dispatch(
    whatChangedSlice.actions.updateRecorded({
      seenBundle: whatChanged.seenBundle ?? {
        id: getBundleId(content),
        version: content.version,
      },
      seenRows: addSeenRows(whatChanged.seenRows, content, nextBundle),
      bundleIds: [content, nextBundle].map(getBundleId),
      earlierNotes: getUnseenNotes(content, whatChanged),
    }),
  );
  await dispatch(flushStorage('whatChanged'));
};

/** Selects the reader's summary with `notes` and versions, or null if there is no news. */
export const selectWhatChanged = createSelector(
  [selectPublishedBundle, state => state.whatChanged],
  (bundle, storedRecord) => {
    const whatChanged = getValidRecord(bundle, storedRecord);
    if (!isUnseen(bundle, whatChanged)) {
      return null;
    }
    const summary = summarizeForReader(whatChanged.seenRows, bundle);
    const notes = getUnseenNotes(bundle, whatChanged);
    return summary.changeCount === 0 && notes.length === 0
      ? null
      : {
          ...summary,
          notes,
          seenVersion: whatChanged.seenBundle.version,
          version: bundle.version,
        };
  },
);

/** Drops a record with nothing to announce, which has no card to dismiss it. */
export const clearEmptyRecord = () => (dispatch, getState) => {
  const state = getState();
  if (
    selectManifest(state) &&
    selectHasUpdateRecord(state) &&
    !selectWhatChanged(state)
  ) {
    dispatch(whatChangedDismissed());
  }
};
