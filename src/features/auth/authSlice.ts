import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface AuthState {
  isSignedIn: boolean;
  /** Kept in memory only. After a restart, the first request refreshes it. */
  accessToken: string | null;
  /** Changes on sign-out, so that one seller's token refresh never completes for the next. */
  sessionNumber: number;
}

const initialState: AuthState = {isSignedIn: false, accessToken: null, sessionNumber: 0};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    accessTokenIssued: (state, action: PayloadAction<string>) => ({
      ...state,
      isSignedIn: true,
      accessToken: action.payload,
    }),
    /** Every slice that holds the seller's data resets on this action. */
    signedOut: state => ({...initialState, sessionNumber: state.sessionNumber + 1}),
  },
});

export const {accessTokenIssued, signedOut} = authSlice.actions;
