import type {Plan, Seller} from '../../db/schema/sellers.ts';
import {getNextMonthStart, toMonthKey} from '../../lib/time.ts';

/** `parcelCount` is per lifetime on the free plan and per calendar month on paid plans. */
export const planLimits: Record<Plan, {parcelCount: number; pinsPerHour: number}> = {
  free: {parcelCount: 3, pinsPerHour: 10},
  pro: {parcelCount: 20, pinsPerHour: 30},
  business: {parcelCount: 150, pinsPerHour: 100},
};

export function getActivePlan(seller: Pick<Seller, 'plan' | 'planExpiresAt'>, now: Date): Plan {
  return seller.planExpiresAt && seller.planExpiresAt > now ? seller.plan : 'free';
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
