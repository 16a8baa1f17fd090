import type {ApiError} from './apiErrors';
import {inboxApi} from './inboxApi';
import {cacheParcelResponse} from './parcelsApi';

/** A refusal can mean that the cached parcel is out of date. */
function listStaleTags(_result: unknown, error: ApiError | undefined, {id}: {id: string}) {
  const isRefusal = error && !error.field && error.code !== 'network_error';
  return isRefusal ? [{type: 'Parcel' as const, id}] : [];
}

export const parcelMutation = {onQueryStarted: cacheParcelResponse, invalidatesTags: listStaleTags};

export const {
  useAbandonCarrierChangeMutation,
  useChangeBuyerPhoneMutation,
  useChangeCarrierMutation,
  useChangeEtaMutation,
  useChangeOfficeMutation,
  useDeleteParcelMutation,
  useMarkNoShowMutation,
  useRequestCancellationMutation,
} = inboxApi.enhanceEndpoints({
  endpoints: {
    abandonCarrierChange: parcelMutation,
    changeBuyerPhone: parcelMutation,
    changeCarrier: parcelMutation,
    changeEta: parcelMutation,
    changeOffice: parcelMutation,
    markNoShow: parcelMutation,
    requestCancellation: parcelMutation,
    deleteParcel: {
      invalidatesTags: (result, error, argument) =>
        error
          ? listStaleTags(result, error, argument)
          : [{type: 'Parcel', id: argument.id}, 'ParcelList', 'Seller', 'Inbox'],
    },
  },
});
