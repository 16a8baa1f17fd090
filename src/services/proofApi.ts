import type {BaseQueryApi} from '@reduxjs/toolkit/query';
import {DownloadError} from '../device/DownloadError';
import type {LocalFile} from '../device/types';
import type {ApiError} from './apiErrors';
import {withAccessToken} from './baseQuery';
import {generatedApi, type GetProofApiArg} from './generatedApi';
import {getDependencies, type RequestResult} from './sendRequest';

type ProofRequest = Required<GetProofApiArg> & {fileName: string};

/** The phone's downloader reports a status and no response body. */
const ERROR_CODES_BY_STATUS: Record<number, ApiError['code']> = {
  401: 'unauthorized',
  404: 'not_found',
  429: 'rate_limited',
};

function convertDownloadError(error: unknown): ApiError {
  const code =
    error instanceof DownloadError
      ? (ERROR_CODES_BY_STATUS[error.statusCode] ?? 'internal_error')
      : 'network_error';
  return {code, message: String(error)};
}

async function downloadProof(
  {id, lang, fileName}: ProofRequest,
  queryApi: BaseQueryApi,
  accessToken: string | null,
): Promise<RequestResult<LocalFile>> {
  const {device, apiBaseUrl} = getDependencies(queryApi);
  try {
    const file = await device.files.downloadTemporary({
      url: `${apiBaseUrl}/parcels/${id}/proof?lang=${lang}`,
      headers: {authorization: `Bearer ${accessToken}`},
      fileName,
      mimeType: 'application/pdf',
    });
    return {data: file};
  } catch (error) {
    return {error: convertDownloadError(error)};
  }
}

/** The generated `getProof` would hold the PDF in memory; this endpoint writes it to a file. */
export const {useDownloadProofMutation} = generatedApi.injectEndpoints({
  endpoints: build => ({
    downloadProof: build.mutation<LocalFile, ProofRequest>({
      queryFn: (request, queryApi) =>
        withAccessToken(queryApi, accessToken => downloadProof(request, queryApi, accessToken)),
    }),
  }),
});
