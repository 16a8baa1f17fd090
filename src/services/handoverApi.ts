import {cacheParcelResponse, parcelsApi} from './parcelsApi';

function getParcelTags({id}: {id: string}) {
  return [{type: 'Parcel', id}, 'ParcelList'] as const;
}

// A request that fails can still add an event, and one whose response is lost can change anything.
export const {useSendPinMutation, useResendPinMutation, useConfirmPinMutation} =
  parcelsApi.enhanceEndpoints({
    endpoints: {
      sendPin: {invalidatesTags: (_challenge, _error, argument) => getParcelTags(argument)},
      resendPin: {invalidatesTags: (_challenge, _error, argument) => getParcelTags(argument)},
      confirmPin: {
        onQueryStarted: cacheParcelResponse,
        invalidatesTags: (_parcel, error, argument) => (error ? getParcelTags(argument) : []),
      },
    },
  });
