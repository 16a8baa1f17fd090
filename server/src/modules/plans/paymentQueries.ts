import {desc, eq} from 'drizzle-orm';
import {getOnlyRow, type Executor} from '../../db/client.ts';
import {subscriptions, type Subscription} from '../../db/schema/plans.ts';
import {addSeconds, getSecondsUntil, MINUTE_SECONDS} from '../../lib/time.ts';
import type {Payment} from './planSchemas.ts';

const RETRY_DELAY_SECONDS = 5 * MINUTE_SECONDS;

/** Newest first. */
export function listPayments(executor: Executor, sellerId: string, limit: number) {
  return executor
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.sellerId, sellerId))
    .orderBy(desc(subscriptions.sequence))
    .limit(limit);
}

export async function updatePayment(
  executor: Executor,
  paymentId: string,
  changes: Partial<Subscription>,
): Promise<Subscription> {
  return getOnlyRow(
    await executor
      .update(subscriptions)
      .set(changes)
      .where(eq(subscriptions.id, paymentId))
      .returning(),
  );
}

export function getRetrySeconds(payment: Subscription, now: Date): number {
  if (payment.state !== 'pending') return 0;
  return getSecondsUntil(addSeconds(payment.createdAt, RETRY_DELAY_SECONDS), now);
}

export function toPayment(payment: Subscription, now: Date): Payment {
  return {
    ...payment,
    payerPhone: payment.payerPhone ?? '',
    retryInSeconds: getRetrySeconds(payment, now),
    periodStart: payment.periodStart?.toISOString() ?? null,
    periodEnd: payment.periodEnd?.toISOString() ?? null,
    createdAt: payment.createdAt.toISOString(),
  };
}
