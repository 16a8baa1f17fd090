import {cacheParcelResponse, parcelsApi} from './parcelsApi';

export const registrationApi = parcelsApi.enhanceEndpoints({
  endpoints: {
    registerParcel: {
      onQueryStarted: cacheParcelResponse,
      // A refusal can mean that the quota is used up, and a lost response that the parcel exists.
      invalidatesTags: (_parcel, error) => (error && !error.field ? ['ParcelList', 'Seller'] : []),
    },
  },
});

export const {useRegisterParcelMutation} = registrationApi;
