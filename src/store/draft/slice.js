import { createSlice } from '@reduxjs/toolkit';
import { EMPTY_DRAFT } from '../../domain/draft/draft';

const slice = createSlice({
  name: 'draft',
  initialState: { content: EMPTY_DRAFT },
  reducers: {
    // Immer does not walk into a frozen value, and a draft can hold thousands of rows.
    draftReplaced: (state, { payload }) => {
      state.content = Object.freeze(payload);
    },
  },
});

export const { draftReplaced } = slice.actions;

export default slice.reducer;
