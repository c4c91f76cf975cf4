import { createSlice } from '@reduxjs/toolkit';

const mediaDownloadsSlice = createSlice({
  name: 'mediaDownloads',
  /** Crop id to "running", "paused", "failed" or null. */
  initialState: {},
  reducers: {
    cropDownloadStatusChanged: (state, { payload: { cropId, status } }) => {
      state[cropId] = status;
    },
  },
});

export const { cropDownloadStatusChanged } = mediaDownloadsSlice.actions;
export const mediaDownloadsReducer = mediaDownloadsSlice.reducer;

export const selectCropDownloadStatus = (state, cropId) =>
  state.mediaDownloads[cropId] ?? null;
