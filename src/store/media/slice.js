import { createSlice } from '@reduxjs/toolkit';

const mediaDownloadsSlice = createSlice({
  name: 'mediaDownloads',
  /**
   * `{ cropId, status }` rows, with "running", "paused", "failed" or null. Not an
   * object keyed by id, because an id may be "constructor" or "__proto__".
   */
  initialState: [],
  reducers: {
    cropDownloadStatusChanged: (downloads, { payload }) => [
      ...downloads.filter(({ cropId }) => cropId !== payload.cropId),
      payload,
    ],
  },
});

export const { cropDownloadStatusChanged } = mediaDownloadsSlice.actions;
export const mediaDownloadsReducer = mediaDownloadsSlice.reducer;

export const selectCropDownloadStatus = (state, cropId) =>
  state.mediaDownloads.find(download => download.cropId === cropId)?.status ??
  null;
