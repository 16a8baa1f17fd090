import type {Plan, Seller} from '../../db/schema/sellers.ts';
import {addSeconds, getNextMonthStart, toMonthKey} from '../../lib/time.ts';

/** `parcelCount` is per lifetime on the free plan and per calendar month on paid plans. */
export const planLimits: Record<Plan, {parcelCount: number; pinsPerHour: number}> = {
  free: {parcelCount: 3, pinsPerHour: 10},
  pro: {parcelCount: 20, pinsPerHour: 30},
  business: {parcelCount: 150, pinsPerHour: 100},
};

export const PLAN_PERIOD_DAYS = 30;

/** The seller columns that say which plan applies until when. */
export type PlanTerm = Pick<Seller, 'plan' | 'planExpiresAt' | 'deferredProSeconds'>;

/** Applies to the stored `term` every expiry up to `now`. */
export function getActiveTerm(term: PlanTerm, now: Date): PlanTerm {
  const {plan, planExpiresAt, deferredProSeconds} = term;
  if (!planExpiresAt) return {plan: 'free', planExpiresAt: null, deferredProSeconds: 0};
  if (planExpiresAt > now) return {plan, planExpiresAt, deferredProSeconds};
  const proExpiresAt = deferredProSeconds ? addSeconds(planExpiresAt, deferredProSeconds) : null;
  return getActiveTerm({plan: 'pro', planExpiresAt: proExpiresAt, deferredProSeconds: 0}, now);
}

export function getActivePlan(term: PlanTerm, now: Date): Plan {
  return getActiveTerm(term, now).plan;
}

export function getMonthParcelCount(seller: Seller, now: Date): number {
  return seller.monthKey === toMonthKey(now) ? seller.monthParcels : 0;
}

export function getQuota(seller: Seller, now: Date) {
  const plan = getActivePlan(seller, now);
  const limit = planLimits[plan].parcelCount;
  const parcelCount = plan === 'free' ? seller.lifetimeParcels : getMonthParcelCount(seller, now);
  const used = Math.min(parcelCount, limit);
  const resetDate = plan === 'free' ? null : getNextMonthStart(now);
  return {limit, used, remaining: limit - used, resetDate};
}
