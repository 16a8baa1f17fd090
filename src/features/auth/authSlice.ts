import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface AuthState {
  isSignedIn: boolean;
  /** Kept in memory only. After a restart, the first request refreshes it. */
  accessToken: string | null;
}

const initialState: AuthState = {isSignedIn: false, accessToken: null};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    accessTokenIssued: (_state, action: PayloadAction<string>) => ({
      isSignedIn: true,
      accessToken: action.payload,
    }),
    /** Every slice that holds the seller's data resets on this action. */
    signedOut: () => initialState,
  },
});

export const {accessTokenIssued, signedOut} = authSlice.actions;
