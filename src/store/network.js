import { createSlice } from '@reduxjs/toolkit';

const networkSlice = createSlice({
  name: 'network',
  // The connection is unknown at launch, which does not count as offline.
  initialState: { isOnline: true },
  reducers: {
    connectionChanged: (state, { payload: isOnline }) => {
      state.isOnline = isOnline;
    },
  },
});

export const { connectionChanged } = networkSlice.actions;
export const networkReducer = networkSlice.reducer;
export const selectIsOnline = state => state.network.isOnline;
