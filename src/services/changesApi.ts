import type {ApiError} from './apiErrors';
import {inboxApi} from './inboxApi';
import {cacheParcelResponse, evictParcel} from './parcelsApi';

/** A refusal can mean that the cached parcel is out of date, and a lost response that it changed. */
function listStaleTags(_result: unknown, error: ApiError | undefined, {id}: {id: string}) {
  return error && !error.field ? [{type: 'Parcel' as const, id}] : [];
}

export const parcelMutation = {onQueryStarted: cacheParcelResponse, invalidatesTags: listStaleTags};

export const changesApi = inboxApi.enhanceEndpoints({
  endpoints: {
    abandonCarrierChange: parcelMutation,
    changeBuyerPhone: parcelMutation,
    changeCarrier: parcelMutation,
    changeEta: parcelMutation,
    changeOffice: parcelMutation,
    markNoShow: parcelMutation,
    requestCancellation: parcelMutation,
    deleteParcel: {
      async onQueryStarted({id}, {dispatch, queryFulfilled}) {
        if (await queryFulfilled.catch(() => undefined)) dispatch(evictParcel(id));
      },
      invalidatesTags: (result, error, argument) =>
        error ? listStaleTags(result, error, argument) : ['ParcelList', 'Seller', 'Inbox'],
    },
  },
});

export const {
  useAbandonCarrierChangeMutation,
  useChangeBuyerPhoneMutation,
  useChangeCarrierMutation,
  useChangeEtaMutation,
  useChangeOfficeMutation,
  useDeleteParcelMutation,
  useMarkNoShowMutation,
  useRequestCancellationMutation,
} = changesApi;
