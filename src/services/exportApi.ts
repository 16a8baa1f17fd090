import type {AppDispatch} from '../store';
import {generatedApi, type ExportPage, type GetExportPageApiArg} from './generatedApi';

const exportApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    // Only a mutation can be left untracked, which keeps thousands of rows out of the store.
    downloadExportPage: build.mutation<ExportPage, GetExportPageApiArg>({
      query: params => ({url: '/export', params}),
    }),
  }),
});

export const {useCountExportRowsQuery} = exportApi;

export function downloadExportPage(query: GetExportPageApiArg) {
  return (dispatch: AppDispatch): Promise<ExportPage> =>
    dispatch(exportApi.endpoints.downloadExportPage.initiate(query, {track: false})).unwrap();
}
