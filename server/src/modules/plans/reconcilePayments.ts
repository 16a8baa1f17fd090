import {eq} from 'drizzle-orm';
import {subscriptions, type Subscription} from '../../db/schema/plans.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import type {PaymentStatus} from '../../gateways/paymentGateway.ts';
import {processRows} from '../../lib/processRows.ts';
import {addSeconds, DAY_SECONDS} from '../../lib/time.ts';
import {listPayments, updatePayment} from './paymentQueries.ts';
import {settlePayment, type PaymentResult} from './settlePayment.ts';

const RECONCILIATION_SECONDS = DAY_SECONDS;
const MIN_POLL_INTERVAL_SECONDS = 2;
const QUERY_CONCURRENCY = 4;

function toPaymentResult(
  payment: Subscription,
  status: PaymentStatus,
  now: Date,
): PaymentResult | null {
  if (status.state === 'failed') return {state: 'failed', failureReason: 'declined'};
  if (status.state === 'paid') {
    const {amountTzs, providerRef} = status;
    return amountTzs === payment.amountTzs
      ? {state: 'paid', providerRef}
      : {state: 'failed', failureReason: 'wrong_amount', providerRef};
  }
  const isOverdue = addSeconds(payment.createdAt, RECONCILIATION_SECONDS) <= now;
  return isOverdue && payment.state === 'pending'
    ? {state: 'failed', failureReason: 'unconfirmed'}
    : null;
}

/** Queries the provider and records its answer. Returns null when the query fails. */
export async function reconcilePayment(
  dependencies: Dependencies,
  payment: Subscription,
): Promise<Subscription | null> {
  const {database, paymentGateway, clock, logger} = dependencies;
  const {id, reference} = payment;
  await updatePayment(database, id, {checkedAt: clock.now()});
  const status = await paymentGateway.queryStatus(reference).catch((err: unknown) => {
    logger.warn({err, reference}, 'Payment status query failed');
    return null;
  });
  if (!status) return null;

  const result = toPaymentResult(payment, status, clock.now());
  if (status.state === 'paid' && result?.state === 'failed') {
    logger.error({reference, amountTzs: status.amountTzs}, 'Paid amount differs from the price');
  }
  return result ? settlePayment(dependencies, payment, result) : payment;
}

/** Returns the seller's latest payment, reconciled if it is pending. */
export async function pollLatestPayment(
  dependencies: Dependencies,
  sellerId: string,
): Promise<Subscription> {
  const [payment] = await listPayments(dependencies.database, sellerId, 1);
  if (!payment) throw new ApiError('not_found');
  const nextQueryAt = addSeconds(payment.checkedAt, MIN_POLL_INTERVAL_SECONDS);
  if (payment.state !== 'pending' || nextQueryAt > dependencies.clock.now()) return payment;
  return (await reconcilePayment(dependencies, payment)) ?? payment;
}

export async function reconcilePendingPayments(dependencies: Dependencies): Promise<void> {
  const pendingPayments = await dependencies.database
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.state, 'pending'))
    .orderBy(subscriptions.checkedAt);
  await processRows(pendingPayments, payment => reconcilePayment(dependencies, payment), {
    concurrency: QUERY_CONCURRENCY,
  });
}
