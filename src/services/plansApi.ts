import type {ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import {OFFLINE_RETENTION_SECONDS, refetchOptions} from './api';
import type {Payment} from './generatedApi';
import {sellersApi} from './sellersApi';

const PROMPT_POLL_INTERVAL_MS = 2000;
const UNANSWERED_POLL_INTERVAL_MS = 15_000;

type ApiState = {api: ReturnType<typeof sellersApi.reducer>};

interface PaymentLifecycle {
  dispatch: ThunkDispatch<ApiState, unknown, UnknownAction>;
  queryFulfilled: Promise<{data: Payment}>;
}

/** Writes a payment into the overview's history, from which every screen reads it. */
async function cachePayment(_argument: unknown, {dispatch, queryFulfilled}: PaymentLifecycle) {
  const payment = (await queryFulfilled.catch(() => undefined))?.data;
  if (!payment) return;
  dispatch(
    sellersApi.util.updateQueryData('getPlanOverview', undefined, overview => {
      overview.payments = [payment, ...overview.payments.filter(({id}) => id !== payment.id)];
    }),
  );
  if (payment.state !== 'pending') dispatch(sellersApi.util.invalidateTags(['Plan', 'Seller']));
}

const plansApi = sellersApi.enhanceEndpoints({
  endpoints: {
    getPlanOverview: {providesTags: ['Plan'], keepUnusedDataFor: OFFLINE_RETENTION_SECONDS},
    getLatestPayment: {onQueryStarted: cachePayment},
    startPayment: {
      onQueryStarted: cachePayment,
      // A request whose response was lost may still have started a payment.
      invalidatesTags: (_payment, error) => (error ? ['Plan'] : []),
    },
  },
});

export const {useStartPaymentMutation} = plansApi;

/** The plan, its offers and the payments. The latest payment is polled while it is pending. */
export function usePlanOverview() {
  const overviewQuery = plansApi.useGetPlanOverviewQuery(undefined, refetchOptions);
  const payment = overviewQuery.data?.payments[0];
  plansApi.useGetLatestPaymentQuery(undefined, {
    ...refetchOptions,
    skip: payment?.state !== 'pending',
    pollingInterval: payment?.retryInSeconds
      ? PROMPT_POLL_INTERVAL_MS
      : UNANSWERED_POLL_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  return overviewQuery;
}
