import {OFFLINE_RETENTION_SECONDS} from './api';
import {generatedApi} from './generatedApi';

export const sellersApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getSeller: {providesTags: ['Seller'], keepUnusedDataFor: OFFLINE_RETENTION_SECONDS},
    listCities: {keepUnusedDataFor: OFFLINE_RETENTION_SECONDS},
    updateSeller: {
      async onQueryStarted(_changes, {dispatch, queryFulfilled}) {
        const result = await queryFulfilled.catch(() => undefined);
        if (result) {
          dispatch(generatedApi.util.updateQueryData('getSeller', undefined, () => result.data));
        }
      },
    },
  },
});

export const {useGetSellerQuery, useListCitiesQuery, useUpdateSellerMutation} = sellersApi;

/** The signed-in seller. The navigator shows no signed-in screen until `data` is loaded. */
export function useSeller() {
  return useGetSellerQuery(undefined, {refetchOnMountOrArgChange: false});
}
