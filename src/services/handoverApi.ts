import {cacheParcelResponse, parcelsApi} from './parcelsApi';

function getParcelTags({id}: {id: string}) {
  return [{type: 'Parcel', id}, 'ParcelList'] as const;
}

// A request that fails can still add an event, and one whose response is lost can change anything.
export const {useSendPinMutation, useResendPinMutation, useConfirmPinMutation} =
  parcelsApi.enhanceEndpoints({
    endpoints: {
      sendPin: {
        // The usual send changes nothing in the parcel, and a refetch would delay the photo upload.
        async onQueryStarted(argument, {dispatch, getState, queryFulfilled}) {
          const result = await queryFulfilled.catch(() => undefined);
          const {data: parcel} = parcelsApi.endpoints.getParcel.select({id: argument.id})(
            getState(),
          );
          const recipientPhones = [
            parcel?.carrierPhone,
            parcel?.pendingCarrierPhone,
            parcel?.buyerPhone,
          ];
          const isCacheCurrent =
            result?.data.state === 'sent' &&
            recipientPhones.includes(result.data.recipientPhone) &&
            parcel?.attentionReason !== 'sms_failed';
          if (!isCacheCurrent)
            dispatch(parcelsApi.util.invalidateTags([...getParcelTags(argument)]));
        },
      },
      resendPin: {invalidatesTags: (_challenge, _error, argument) => getParcelTags(argument)},
      confirmPin: {
        onQueryStarted: cacheParcelResponse,
        invalidatesTags: (_parcel, error, argument) => (error ? getParcelTags(argument) : []),
      },
    },
  });
