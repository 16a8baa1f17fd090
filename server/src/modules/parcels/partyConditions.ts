import {and, desc, eq, inArray, lt, type SQL} from 'drizzle-orm';
import type {Executor} from '../../db/client.ts';
import {formerCarriers} from '../../db/schema/formerCarriers.ts';
import {parcels} from '../../db/schema/parcels.ts';

/**
 * One indexed condition on `parcels` for each way in which `phone` is, or was, a buyer or carrier.
 * Each matches at least the newest `limit` such parcels before `cursorSequence`.
 */
export function listPartyConditions(
  executor: Executor,
  phone: string,
  {limit, cursorSequence = Number.MAX_SAFE_INTEGER}: {limit: number; cursorSequence?: number},
): SQL[] {
  const formerCarrierParcelIds = executor
    .select({id: formerCarriers.parcelId})
    .from(formerCarriers)
    .where(and(eq(formerCarriers.phone, phone), lt(formerCarriers.parcelSequence, cursorSequence)))
    .orderBy(desc(formerCarriers.parcelSequence))
    .limit(limit);
  return [
    eq(parcels.buyerPhone, phone),
    eq(parcels.carrierPhone, phone),
    eq(parcels.previousBuyerPhone, phone),
    eq(parcels.pendingCarrierPhone, phone),
    inArray(parcels.id, formerCarrierParcelIds),
  ];
}
