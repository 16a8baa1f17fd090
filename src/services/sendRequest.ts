import {fetchBaseQuery, type BaseQueryApi, type FetchArgs} from '@reduxjs/toolkit/query';
import {toApiError, type ApiError} from './apiErrors';
import type {Dependencies} from './dependencies';

// Longer than the 10 s that the server waits for the SMS gateway.
const REQUEST_TIMEOUT_MS = 20_000;

export type RequestResult<Data = unknown> = {data: Data; error?: undefined} | {error: ApiError};

export function getDependencies(queryApi: BaseQueryApi): Dependencies {
  return queryApi.extra as Dependencies;
}

/** Sends one HTTP request. A `timeout` in `request` replaces the default. */
export async function sendRequest(
  request: FetchArgs,
  queryApi: BaseQueryApi,
  accessToken: string | null,
): Promise<RequestResult> {
  const {apiBaseUrl, fetchFn} = getDependencies(queryApi);
  const query = fetchBaseQuery({
    baseUrl: apiBaseUrl,
    fetchFn,
    timeout: REQUEST_TIMEOUT_MS,
    headers: accessToken ? {authorization: `Bearer ${accessToken}`} : {},
  });

  const {data, error} = await query(request, queryApi, {});
  if (!error) return {data};
  if (error.status === 'FETCH_ERROR' || error.status === 'TIMEOUT_ERROR') {
    return {error: {code: 'network_error', message: error.error}};
  }
  return {error: toApiError(error.data)};
}
