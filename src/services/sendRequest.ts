import {fetchBaseQuery, type BaseQueryApi, type FetchArgs} from '@reduxjs/toolkit/query';
import {toApiError, type ApiError} from './apiErrors';
import type {Dependencies} from './dependencies';
import type {Upload} from './sendUpload';

// Longer than the 10 s that the server waits for the SMS gateway.
const REQUEST_TIMEOUT_MS = 20_000;

/** An `upload` takes the place of `body`. */
export type ApiRequest = FetchArgs & {upload?: Upload};

export type RequestResult<Data> = {data: Data; error?: undefined} | {error: ApiError};

export function getDependencies(queryApi: BaseQueryApi): Dependencies {
  return queryApi.extra as Dependencies;
}

/** Sends one HTTP request. A `timeout` in `request` replaces the default. */
export async function sendRequest<Data>(
  {upload, ...request}: ApiRequest,
  queryApi: BaseQueryApi,
  accessToken: string | null,
): Promise<RequestResult<Data>> {
  const {apiBaseUrl, fetchFn, uploadFn} = getDependencies(queryApi);
  const query = fetchBaseQuery({
    baseUrl: apiBaseUrl,
    fetchFn: upload ? input => uploadFn(new Request(input), upload) : fetchFn,
    timeout: REQUEST_TIMEOUT_MS,
    headers: accessToken ? {authorization: `Bearer ${accessToken}`} : {},
  });

  const {data, error} = await query(request, queryApi, {});
  if (!error) return {data: data as Data};
  if (error.status === 'FETCH_ERROR' || error.status === 'TIMEOUT_ERROR') {
    return {error: {code: 'network_error', message: error.error}};
  }
  return {error: toApiError(error.data)};
}
