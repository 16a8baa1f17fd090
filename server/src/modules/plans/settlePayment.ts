import {eq} from 'drizzle-orm';
import {getOnlyRow, type Transaction} from '../../db/client.ts';
import {subscriptions, type PaymentFailure, type Subscription} from '../../db/schema/plans.ts';
import type {Seller} from '../../db/schema/sellers.ts';
import type {Dependencies} from '../../dependencies.ts';
import {createNotification} from '../inbox/createNotification.ts';
import {lockSellerRow, updateSeller} from '../sellers/sellerQueries.ts';
import {updatePayment} from './paymentQueries.ts';
import {notifyPlanTerm} from './planExpiry.ts';
import {applyPurchase} from './planPurchase.ts';

export type PaymentResult =
  | {state: 'paid'; providerRef: string}
  | {state: 'failed'; failureReason: PaymentFailure; providerRef?: string};

async function activatePlan(
  transaction: Transaction,
  seller: Seller,
  payment: Subscription,
  now: Date,
) {
  const {term, ...period} = applyPurchase(seller, payment, now);
  if (seller.deletedAt) return period;
  await updateSeller(transaction, seller.id, term);
  // A deferred Pro period is announced when it starts.
  if (term.plan === payment.plan) {
    const notification = {sellerId: seller.id, kind: 'plan_activated', createdAt: now} as const;
    await notifyPlanTerm(transaction, notification, term);
  }
  return period;
}

/** Records `result`. Paid is final and adds its period once; a failed payment can become paid. */
export function settlePayment(
  {database, clock}: Dependencies,
  {id, sellerId}: Subscription,
  result: PaymentResult,
): Promise<Subscription> {
  return database.transaction(async transaction => {
    const seller = await lockSellerRow(transaction, sellerId);
    const payment = getOnlyRow(
      await transaction.select().from(subscriptions).where(eq(subscriptions.id, id)),
    );
    if (!seller || payment.state === 'paid') return payment;
    const now = clock.now();

    if (result.state === 'paid') {
      const period = await activatePlan(transaction, seller, payment, now);
      return updatePayment(transaction, id, {...result, ...period, failureReason: null});
    }
    // A wrong amount can follow an earlier failure, and means that money was taken after all.
    const isNewWrongAmount =
      result.failureReason === 'wrong_amount' && payment.failureReason !== 'wrong_amount';
    if ((payment.state === 'pending' || isNewWrongAmount) && !seller.deletedAt) {
      await createNotification(transaction, {
        sellerId,
        kind: 'payment_failed',
        data: {plan: payment.plan},
        createdAt: now,
      });
    }
    return updatePayment(transaction, id, result);
  });
}
