import type {Dependencies} from '../../dependencies.ts';
import {DAY_SECONDS} from '../../lib/time.ts';
import {getSeller} from '../sellers/sellerQueries.ts';
import {listPayments, toPayment} from './paymentQueries.ts';
import {EXPIRY_WARNING_DAYS} from './planExpiry.ts';
import {countDaysUntil, createOffer, suggestPlan} from './planOffers.ts';
import {getActiveTerm, getQuota} from './planRules.ts';
import type {PlanOverview} from './planSchemas.ts';
import {getWarningThreshold} from './quotaWarnings.ts';

const HISTORY_LENGTH = 50;

export async function getPlanOverview(
  {config, database, clock}: Dependencies,
  sellerId: string,
): Promise<PlanOverview> {
  const now = clock.now();
  // Read first, so that a payment is never shown as paid beside the plan from before it.
  const payments = await listPayments(database, sellerId, HISTORY_LENGTH);
  const seller = await getSeller(database, sellerId);
  const {plan, planExpiresAt, deferredProSeconds} = getActiveTerm(seller, now);
  const daysLeft = planExpiresAt && countDaysUntil(planExpiresAt, now);
  const quota = getQuota(seller, now);
  const proOffer = createOffer(config, seller, 'pro', now);
  return {
    plan,
    expiresAt: planExpiresAt?.toISOString() ?? null,
    daysLeft,
    isExpiring: daysLeft !== null && daysLeft <= EXPIRY_WARNING_DAYS,
    deferredProDays: Math.ceil(deferredProSeconds / DAY_SECONDS),
    quota,
    isQuotaLow: quota.used >= getWarningThreshold(quota.limit),
    offers: [proOffer, createOffer(config, seller, 'business', now)],
    suggestedPlan: suggestPlan(proOffer),
    payments: payments.map(payment => toPayment(payment, now)),
    supportContact: config.SUPPORT_CONTACT,
  };
}
