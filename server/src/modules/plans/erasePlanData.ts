import {eq} from 'drizzle-orm';
import type {Transaction} from '../../db/client.ts';
import {apiKeys, subscriptions} from '../../db/schema/plans.ts';

/** For account deletion. Payments keep their amount and reference as accounting records. */
export async function erasePlanData(transaction: Transaction, sellerId: string): Promise<void> {
  await transaction
    .update(subscriptions)
    .set({payerPhone: null})
    .where(eq(subscriptions.sellerId, sellerId));
  await transaction.delete(apiKeys).where(eq(apiKeys.sellerId, sellerId));
}
