import type {Config} from '../../config.ts';
import type {PaidPlan} from '../../db/schema/plans.ts';
import type {Plan, Seller} from '../../db/schema/sellers.ts';
import {DAY_SECONDS, getSecondsUntil} from '../../lib/time.ts';
import {applyPurchase} from './planPurchase.ts';
import {getActiveTerm, getQuota, PLAN_PERIOD_DAYS, planLimits} from './planRules.ts';
import type {PlanOffer} from './planSchemas.ts';

const offerKinds: Record<Plan, Record<PaidPlan, PlanOffer['kind']>> = {
  free: {pro: 'new', business: 'new'},
  pro: {pro: 'renewal', business: 'upgrade'},
  business: {pro: 'after_expiry', business: 'renewal'},
};

export function countDaysUntil(instant: Date, now: Date): number {
  return Math.ceil(getSecondsUntil(instant, now) / DAY_SECONDS);
}

/** The price and the effect of paying for `plan` at `now`. */
export function createOffer(config: Config, seller: Seller, plan: PaidPlan, now: Date) {
  const activeTerm = getActiveTerm(seller, now);
  const kind = offerKinds[activeTerm.plan][plan];
  const forfeitedUntil = kind === 'upgrade' ? activeTerm.planExpiresAt : null;
  const {term, periodEnd} = applyPurchase(seller, {plan, forfeitedUntil}, now);
  return {
    plan,
    kind,
    priceTzs: plan === 'pro' ? config.PRO_PRICE_TZS : config.BUSINESS_PRICE_TZS,
    periodDays: PLAN_PERIOD_DAYS,
    parcelsPerMonth: planLimits[plan].parcelCount,
    pinsPerHour: planLimits[plan].pinsPerHour,
    hasReputationApi: plan === 'business',
    forfeitedUntil,
    forfeitedDays: forfeitedUntil ? countDaysUntil(forfeitedUntil, now) : 0,
    expiresAt: periodEnd.toISOString(),
    remainingParcels: getQuota({...seller, ...term}, now).remaining,
  };
}

/** Suggests Pro, unless it is not offered or would leave no parcel to register this month. */
export function suggestPlan(proOffer: PlanOffer): PaidPlan {
  return proOffer.kind !== 'after_expiry' && proOffer.remainingParcels > 0 ? 'pro' : 'business';
}
