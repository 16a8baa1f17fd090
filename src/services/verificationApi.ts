import {sellersApi} from './sellersApi';

export const {useGetVerificationQuery, useSubmitVerificationMutation} = sellersApi.enhanceEndpoints(
  {
    endpoints: {
      // The seller carries the same state, so both refresh together.
      getVerification: {providesTags: ['Seller']},
      submitVerification: {
        invalidatesTags: ['Seller'],
        async onQueryStarted(_request, {dispatch, queryFulfilled}) {
          const result = await queryFulfilled.catch(() => undefined);
          if (result) {
            dispatch(
              sellersApi.util.updateQueryData('getVerification', undefined, () => result.data),
            );
          }
        },
      },
    },
  },
);
