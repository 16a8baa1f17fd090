import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {signedOut} from '../auth/authSlice';

interface InboxState {
  /** The newest item that this phone has processed. Null until the first poll after sign-in. */
  latestId: number | null;
  hasRequestedPermission: boolean;
}

const initialState: InboxState = {latestId: null, hasRequestedPermission: false};

export const inboxSlice = createSlice({
  name: 'inbox',
  initialState,
  reducers: {
    latestIdReceived(state, action: PayloadAction<number>) {
      state.latestId = Math.max(state.latestId ?? 0, action.payload);
    },
    permissionRequested(state) {
      state.hasRequestedPermission = true;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const {latestIdReceived, permissionRequested} = inboxSlice.actions;
