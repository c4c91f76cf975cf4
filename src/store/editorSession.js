import { createSlice } from '@reduxjs/toolkit';
import { ApiError } from '../services/api/client';
import { createSession, isPassphraseSendable } from '../services/api/editor';
import { selectIsOnline } from './network';

const LOCKED_SESSION = { isUnlocked: false, token: null };

/** The token is never stored. An unlocked device can draft without one. */
export const PERSISTED_SESSION_FIELDS = ['isUnlocked'];

const editorSessionSlice = createSlice({
  name: 'editorSession',
  initialState: LOCKED_SESSION,
  reducers: {
    editorUnlocked: (_, { payload: token }) => ({ isUnlocked: true, token }),
    editorLocked: () => LOCKED_SESSION,
    tokenRefused: state => ({ ...state, token: null }),
  },
});

export const { editorLocked, editorUnlocked } = editorSessionSlice.actions;
const { tokenRefused } = editorSessionSlice.actions;
export const editorSessionReducer = editorSessionSlice.reducer;

export const selectIsEditorUnlocked = state => state.editorSession.isUnlocked;
const selectToken = state => state.editorSession.token;

const requireConnection = state => {
  if (!selectIsOnline(state)) {
    throw new ApiError('network');
  }
};

/** Has the server check `passphrase`. Rejects with an `ApiError`. */
export const unlockEditor =
  passphrase => async (dispatch, getState, services) => {
    requireConnection(getState());
    if (!isPassphraseSendable(passphrase)) {
      throw new ApiError('response', { status: 401 });
    }
    dispatch(editorUnlocked(await createSession(services, passphrase)));
  };

/**
 * See `useEditorRequest`. `askForPassphrase` resolves once the editor has
 * unlocked or declined to.
 */
export const runWithToken =
  (request, askForPassphrase) => async (dispatch, getState) => {
    requireConnection(getState());
    const hadToken = selectToken(getState()) !== null;
    if (!hadToken) {
      await askForPassphrase();
    }
    const token = selectToken(getState());
    if (token === null) {
      throw new ApiError('canceled');
    }
    try {
      return await request({ Authorization: `Bearer ${token}` });
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      dispatch(tokenRefused());
      if (!hadToken) {
        throw error;
      }
      return dispatch(runWithToken(request, askForPassphrase));
    }
  };
