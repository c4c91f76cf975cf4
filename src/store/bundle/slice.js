import { createAction, createSlice } from '@reduxjs/toolkit';

/** Makes a verified, stored bundle active. The payload is the slice's new state. */
export const bundleInstalled = createAction('bundle/installed');

const NO_BUNDLE = { content: null, manifest: null, etag: null };

export const bundleReducer = (state = NO_BUNDLE, action) =>
  bundleInstalled.match(action) ? action.payload : state;

const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    /** "checking", "downloading", "current", "empty", "offline" or "failed". */
    status: 'checking',
    isBannerDismissed: false,
  },
  reducers: {
    syncStatusChanged: (_, { payload: status }) => ({
      status,
      isBannerDismissed: false,
    }),
    syncBannerDismissed: state => ({ ...state, isBannerDismissed: true }),
  },
});

export const { syncBannerDismissed, syncStatusChanged } = syncSlice.actions;
export const syncReducer = syncSlice.reducer;
