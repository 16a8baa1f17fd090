import {accessTokenIssued, signedOut} from '../features/auth/authSlice';
import type {AppThunk} from '../store';
import {generatedApi, type Tokens} from './generatedApi';

export const {useSendSignInCodeMutation, useVerifySignInCodeMutation} = generatedApi;

export function startSession(tokens: Tokens): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {device}) => {
    await device.keychain.setRefreshToken(tokens.refreshToken);
    dispatch(accessTokenIssued(tokens.accessToken));
  };
}

/** Signs out at once, also offline, and then asks the server to revoke the refresh token. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {device}) => {
    // Android's Keystore can lose its key, and signing in again is the only recovery.
    const refreshToken = await device.keychain.getRefreshToken().catch(() => null);
    dispatch(signedOut());
    if (refreshToken !== null) {
      await dispatch(
        generatedApi.endpoints.signOut.initiate({body: {refreshToken}}, {track: false}),
      );
    }
  };
}
