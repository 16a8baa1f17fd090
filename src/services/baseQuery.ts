import type {BaseQueryApi, BaseQueryFn} from '@reduxjs/toolkit/query';
import {accessTokenIssued, signedOut, type AuthState} from '../features/auth/authSlice';
import type {ApiError} from './apiErrors';
import type {RefreshTokensApiArg, RefreshTokensApiResponse} from './generatedApi';
import {getDependencies, sendRequest, type ApiRequest, type RequestResult} from './sendRequest';

const SIGNED_OUT_ERROR: ApiError = {code: 'unauthorized', message: 'The session has ended'};

/** The refreshes in progress, by session number. Each resolves to its error, if it has one. */
const pendingRefreshes = new Map<number, Promise<ApiError | undefined>>();

function getAuthState(queryApi: BaseQueryApi): AuthState {
  return (queryApi.getState() as {auth: AuthState}).auth;
}

function hasSessionEnded(queryApi: BaseQueryApi, sessionNumber: number): boolean {
  return getAuthState(queryApi).sessionNumber !== sessionNumber;
}

async function refreshTokens(
  queryApi: BaseQueryApi,
  sessionNumber: number,
): Promise<ApiError | undefined> {
  const {keychain} = getDependencies(queryApi).device;
  const refreshToken = await keychain.getRefreshToken();
  if (refreshToken === null) {
    queryApi.dispatch(signedOut());
    return SIGNED_OUT_ERROR;
  }

  const body: RefreshTokensApiArg['body'] = {refreshToken};
  // Other requests wait on this one, so it must outlive an abort of the request that started it.
  const sharedApi = {...queryApi, signal: new AbortController().signal};
  const result = await sendRequest<RefreshTokensApiResponse>(
    {url: '/auth/refresh', method: 'POST', body},
    sharedApi,
    null,
  );
  // Sign-out aborts every other request, and the next seller may have signed in since.
  if (hasSessionEnded(queryApi, sessionNumber)) return SIGNED_OUT_ERROR;
  if (result.error) {
    if (result.error.code === 'unauthorized') queryApi.dispatch(signedOut());
    return result.error;
  }

  const tokens = result.data;
  await keychain.setRefreshToken(tokens.refreshToken);
  if (hasSessionEnded(queryApi, sessionNumber)) return SIGNED_OUT_ERROR;
  queryApi.dispatch(accessTokenIssued(tokens.accessToken));
  return undefined;
}

function refreshTokensOnce(queryApi: BaseQueryApi, sessionNumber: number) {
  const refresh =
    pendingRefreshes.get(sessionNumber) ??
    refreshTokens(queryApi, sessionNumber).finally(() => pendingRefreshes.delete(sessionNumber));
  pendingRefreshes.set(sessionNumber, refresh);
  return refresh;
}

/** Calls `send` with the access token, and renews that token when it is absent or expired. */
export async function withAccessToken<Data>(
  queryApi: BaseQueryApi,
  send: (accessToken: string | null) => Promise<RequestResult<Data>>,
): Promise<RequestResult<Data>> {
  const {isSignedIn, accessToken, sessionNumber} = getAuthState(queryApi);
  if (!isSignedIn) return send(null);

  if (accessToken !== null) {
    const result = await send(accessToken);
    if (result.error?.code !== 'unauthorized') return result;
  }

  // Another request may have renewed the token while this one was in flight.
  if (getAuthState(queryApi).accessToken === accessToken) {
    const error = await refreshTokensOnce(queryApi, sessionNumber);
    if (error) return {error};
  }
  return send(getAuthState(queryApi).accessToken);
}

export function sendAuthorizedRequest<Data>(request: ApiRequest, queryApi: BaseQueryApi) {
  return withAccessToken(queryApi, accessToken =>
    sendRequest<Data>(request, queryApi, accessToken),
  );
}

export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = sendAuthorizedRequest;
