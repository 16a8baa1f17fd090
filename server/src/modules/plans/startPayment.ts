import {randomBytes} from 'node:crypto';
import {getOnlyRow} from '../../db/client.ts';
import {subscriptions, type PaidPlan, type Subscription} from '../../db/schema/plans.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import {normalizePhone} from '../../lib/phone.ts';
import {addSeconds, getSecondsUntil, HOUR_SECONDS} from '../../lib/time.ts';
import {recordContact} from '../contacts/contacts.ts';
import {lockSeller} from '../sellers/sellerQueries.ts';
import {getRetrySeconds, listPayments} from './paymentQueries.ts';
import {createOffer} from './planOffers.ts';
import type {PaymentRequest} from './planSchemas.ts';
import {reconcilePayment} from './reconcilePayments.ts';
import {settlePayment} from './settlePayment.ts';

/** A push interrupts whoever holds the payer's phone, so a seller cannot send many. */
const PUSHES_PER_HOUR = 10;

function generateReference(): string {
  return `KB${randomBytes(5).toString('hex').toUpperCase()}`;
}

/** `recentPayments` is newest first. */
function assertUnderHourlyLimit(recentPayments: Subscription[], now: Date): void {
  const oldestPayment = recentPayments[PUSHES_PER_HOUR - 1];
  if (!oldestPayment) return;
  const retryAfterSeconds = getSecondsUntil(addSeconds(oldestPayment.createdAt, HOUR_SECONDS), now);
  if (retryAfterSeconds > 0) throw new ApiError('rate_limited', {retryAfterSeconds});
}

function findOrCreatePayment(
  {config, database, clock}: Dependencies,
  {sellerId, plan, payerPhone}: {sellerId: string; plan: PaidPlan; payerPhone: string},
) {
  return database.transaction(async transaction => {
    const seller = await lockSeller(transaction, sellerId);
    const now = clock.now();
    const recentPayments = await listPayments(transaction, sellerId, PUSHES_PER_HOUR);
    const [latestPayment] = recentPayments;
    if (latestPayment && getRetrySeconds(latestPayment, now) > 0) {
      return {payment: latestPayment, isNew: false};
    }

    const {kind, priceTzs, forfeitedUntil} = createOffer(config, seller, plan, now);
    if (kind === 'after_expiry') throw new ApiError('plan_not_offered');
    assertUnderHourlyLimit(recentPayments, now);
    if (payerPhone !== seller.phone) {
      await recordContact(transaction, {sellerId, phone: payerPhone, lastUsedAt: now});
    }
    const rows = await transaction
      .insert(subscriptions)
      .values({
        sellerId,
        plan,
        payerPhone,
        amountTzs: priceTzs,
        reference: generateReference(),
        forfeitedUntil,
        createdAt: now,
        checkedAt: now,
      })
      .returning();
    return {payment: getOnlyRow(rows), isNew: true};
  });
}

/** Returns the latest payment if it timed out and the provider now reports it as paid. */
async function findLateSuccess(dependencies: Dependencies, sellerId: string) {
  const [payment] = await listPayments(dependencies.database, sellerId, 1);
  if (payment?.state !== 'pending' || getRetrySeconds(payment, dependencies.clock.now()) > 0) {
    return null;
  }
  const reconciledPayment = await reconcilePayment(dependencies, payment);
  if (!reconciledPayment) throw new ApiError('service_unavailable');
  return reconciledPayment.state === 'paid' ? reconciledPayment : null;
}

/** Starts one USSD push, or returns the earlier payment that makes a new one unnecessary. */
export async function startPayment(
  dependencies: Dependencies,
  sellerId: string,
  request: PaymentRequest,
): Promise<Subscription> {
  const {paymentGateway, logger} = dependencies;
  const payerPhone = normalizePhone(request.payerPhone, 'payerPhone');
  const latePayment = await findLateSuccess(dependencies, sellerId);
  if (latePayment) return latePayment;

  const {payment, isNew} = await findOrCreatePayment(dependencies, {
    sellerId,
    plan: request.plan,
    payerPhone,
  });
  if (!isNew) return payment;

  const {reference, amountTzs} = payment;
  const pushResult = await paymentGateway
    .startPush({reference, payerPhone, amountTzs})
    .catch((err: unknown) => logger.warn({err, reference}, 'Payment push result is unknown'));
  if (pushResult !== 'rejected') return payment;
  logger.warn({reference}, 'Payment push was rejected');
  return settlePayment(dependencies, payment, {state: 'failed', failureReason: 'rejected'});
}
