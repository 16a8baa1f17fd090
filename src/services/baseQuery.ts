import type {BaseQueryApi, BaseQueryFn, FetchArgs} from '@reduxjs/toolkit/query';
import {accessTokenIssued, signedOut, type AuthState} from '../features/auth/authSlice';
import type {ApiError} from './apiErrors';
import type {RefreshTokensApiArg, RefreshTokensApiResponse} from './generatedApi';
import {getDependencies, sendRequest, type RequestResult} from './sendRequest';

const SIGNED_OUT_ERROR: ApiError = {code: 'unauthorized', message: 'No refresh token is stored'};

/** The refresh in progress, if any. It resolves to its error, or to undefined on success. */
let pendingRefresh: Promise<ApiError | undefined> | undefined;

function getAuthState(queryApi: BaseQueryApi): AuthState {
  return (queryApi.getState() as {auth: AuthState}).auth;
}

async function refreshTokens(queryApi: BaseQueryApi): Promise<ApiError | undefined> {
  const {keychain} = getDependencies(queryApi).device;
  const refreshToken = await keychain.getRefreshToken();
  if (refreshToken === null) {
    queryApi.dispatch(signedOut());
    return SIGNED_OUT_ERROR;
  }

  const body: RefreshTokensApiArg['body'] = {refreshToken};
  // Other requests wait on this one, so it must outlive an abort of the request that started it.
  const sharedApi = {...queryApi, signal: new AbortController().signal};
  const result = await sendRequest({url: '/auth/refresh', method: 'POST', body}, sharedApi, null);
  if (result.error) {
    if (result.error.code === 'unauthorized') queryApi.dispatch(signedOut());
    return result.error;
  }
  if (!getAuthState(queryApi).isSignedIn) return SIGNED_OUT_ERROR;

  const tokens = result.data as RefreshTokensApiResponse;
  await keychain.setRefreshToken(tokens.refreshToken);
  queryApi.dispatch(accessTokenIssued(tokens.accessToken));
  return undefined;
}

function refreshTokensOnce(queryApi: BaseQueryApi): Promise<ApiError | undefined> {
  pendingRefresh ??= refreshTokens(queryApi).finally(() => {
    pendingRefresh = undefined;
  });
  return pendingRefresh;
}

/** Calls `send` with the access token, and renews that token when it is absent or expired. */
export async function withAccessToken<Data>(
  queryApi: BaseQueryApi,
  send: (accessToken: string | null) => Promise<RequestResult<Data>>,
): Promise<RequestResult<Data>> {
  const {isSignedIn, accessToken} = getAuthState(queryApi);
  if (!isSignedIn) return send(null);

  if (accessToken !== null) {
    const result = await send(accessToken);
    if (result.error?.code !== 'unauthorized') return result;
  }

  // Another request may have renewed the token while this one was in flight.
  if (getAuthState(queryApi).accessToken === accessToken) {
    const error = await refreshTokensOnce(queryApi);
    if (error) return {error};
  }
  return send(getAuthState(queryApi).accessToken);
}

export const baseQuery: BaseQueryFn<FetchArgs, unknown, ApiError> = (request, queryApi) =>
  withAccessToken(queryApi, accessToken => sendRequest(request, queryApi, accessToken));
