import {cacheParcelResponse, parcelsApi} from './parcelsApi';

export const {useRegisterParcelMutation} = parcelsApi.enhanceEndpoints({
  endpoints: {
    registerParcel: {
      onQueryStarted: cacheParcelResponse,
      invalidatesTags: (_parcel, error) => (error?.code === 'quota_reached' ? ['Seller'] : []),
    },
  },
});
