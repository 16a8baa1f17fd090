import type {Subscription} from '../../db/schema/plans.ts';
import {addSeconds, DAY_SECONDS, getSecondsUntil} from '../../lib/time.ts';
import {getActiveTerm, PLAN_PERIOD_DAYS, type PlanTerm} from './planRules.ts';

const PERIOD_SECONDS = PLAN_PERIOD_DAYS * DAY_SECONDS;

export type Purchase = Pick<Subscription, 'plan' | 'forfeitedUntil'>;

export interface PurchaseResult {
  term: PlanTerm;
  periodStart: Date;
  periodEnd: Date;
}

function createPeriod(periodStart: Date) {
  return {periodStart, periodEnd: addSeconds(periodStart, PERIOD_SECONDS)};
}

/**
 * Adds one paid period to `storedTerm`. A payment can succeed after the seller bought the other
 * plan; the Pro time is then deferred until Business expires, so that no paid day is lost.
 */
export function applyPurchase(storedTerm: PlanTerm, purchase: Purchase, now: Date): PurchaseResult {
  const term = getActiveTerm(storedTerm, now);
  const expiresAt = term.planExpiresAt ?? now;

  if (term.plan === 'business' && purchase.plan === 'pro') {
    return {
      ...createPeriod(addSeconds(expiresAt, term.deferredProSeconds)),
      term: {...term, deferredProSeconds: term.deferredProSeconds + PERIOD_SECONDS},
    };
  }

  if (term.plan === 'pro' && purchase.plan === 'business') {
    const period = createPeriod(now);
    const {forfeitedUntil} = purchase;
    const retainedFrom = forfeitedUntil && forfeitedUntil > now ? forfeitedUntil : now;
    const deferredProSeconds = getSecondsUntil(expiresAt, retainedFrom);
    return {
      ...period,
      term: {plan: 'business', planExpiresAt: period.periodEnd, deferredProSeconds},
    };
  }

  const period = createPeriod(expiresAt);
  return {...period, term: {...term, plan: purchase.plan, planExpiresAt: period.periodEnd}};
}
