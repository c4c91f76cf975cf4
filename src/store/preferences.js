import { createSlice } from '@reduxjs/toolkit';

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    lastCropId: null,
    /** A language code, or null to follow the phone. */
    language: null,
    /** Crops whose media is downloaded again after an update or a purge. */
    offlineCropIds: [],
  },
  reducers: {
    cropOpened: (state, { payload: cropId }) => {
      state.lastCropId = cropId;
    },
    languageChosen: (state, { payload: language }) => {
      state.language = language;
    },
    offlineCropAdded: (state, { payload: cropId }) => {
      if (!state.offlineCropIds.includes(cropId)) {
        state.offlineCropIds.push(cropId);
      }
    },
    offlineCropRemoved: (state, { payload: cropId }) => {
      state.offlineCropIds = state.offlineCropIds.filter(id => id !== cropId);
    },
  },
});

export const {
  cropOpened,
  languageChosen,
  offlineCropAdded,
  offlineCropRemoved,
} = preferencesSlice.actions;
export const preferencesReducer = preferencesSlice.reducer;

export const selectLastCropId = state => state.preferences.lastCropId;
export const selectLanguage = state => state.preferences.language;
export const selectOfflineCropIds = state => state.preferences.offlineCropIds;
