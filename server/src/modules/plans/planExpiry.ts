import {and, eq, isNull, lte, ne, or} from 'drizzle-orm';
import type {Transaction} from '../../db/client.ts';
import type {Notification} from '../../db/schema/messages.ts';
import {sellers} from '../../db/schema/sellers.ts';
import type {Dependencies} from '../../dependencies.ts';
import {processRows} from '../../lib/processRows.ts';
import {addSeconds, DAY_SECONDS, toLocalDate} from '../../lib/time.ts';
import {createNotification} from '../inbox/createNotification.ts';
import {updateSeller} from '../sellers/sellerQueries.ts';
import {getActiveTerm, type PlanTerm} from './planRules.ts';

export const EXPIRY_WARNING_DAYS = 3;

export function notifyPlanTerm(
  transaction: Transaction,
  notification: Pick<Notification, 'sellerId' | 'kind' | 'createdAt'>,
  {plan, planExpiresAt}: PlanTerm,
): Promise<void> {
  const date = planExpiresAt ? toLocalDate(planExpiresAt) : undefined;
  return createNotification(transaction, {...notification, data: {plan, date}});
}

function needsExpiryNotification(now: Date) {
  return and(
    ne(sellers.plan, 'free'),
    isNull(sellers.deletedAt),
    lte(sellers.planExpiresAt, addSeconds(now, EXPIRY_WARNING_DAYS * DAY_SECONDS)),
    or(
      lte(sellers.planExpiresAt, now),
      isNull(sellers.warnedExpiresAt),
      ne(sellers.warnedExpiresAt, sellers.planExpiresAt),
    ),
  );
}

async function recordExpiry(transaction: Transaction, sellerId: string, now: Date): Promise<void> {
  const [seller] = await transaction
    .select()
    .from(sellers)
    .where(and(eq(sellers.id, sellerId), needsExpiryNotification(now)))
    .for('no key update');
  if (!seller) return;

  const notification = {sellerId, createdAt: now};
  const term = getActiveTerm(seller, now);
  if (term.plan === seller.plan) {
    await updateSeller(transaction, sellerId, {warnedExpiresAt: seller.planExpiresAt});
    await notifyPlanTerm(transaction, {...notification, kind: 'plan_expiring'}, seller);
    return;
  }
  await updateSeller(transaction, sellerId, term);
  if (term.plan === 'free') {
    await notifyPlanTerm(transaction, {...notification, kind: 'plan_expired'}, seller);
  } else {
    await notifyPlanTerm(transaction, {...notification, kind: 'plan_activated'}, term);
  }
}

/** Warns once before each expiry, and records each expiry that has passed. */
export async function expirePlans({database, clock}: Dependencies): Promise<void> {
  const now = clock.now();
  const dueSellers = await database
    .select({id: sellers.id})
    .from(sellers)
    .where(needsExpiryNotification(now));
  await processRows(dueSellers, ({id}) =>
    database.transaction(transaction => recordExpiry(transaction, id, now)),
  );
}
