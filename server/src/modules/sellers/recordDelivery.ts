import {and, eq} from 'drizzle-orm';
import type {Transaction} from '../../db/client.ts';
import {parcels, type Parcel} from '../../db/schema/parcels.ts';
import type {Seller} from '../../db/schema/sellers.ts';
import {createNotification} from '../inbox/createNotification.ts';
import {countDeliveriesToTrusted} from './reputation.ts';
import {updateSeller} from './sellerQueries.ts';

/** Updates the reputation of the locked `seller`, after `parcel` was stored as delivered. */
export async function recordDelivery(
  transaction: Transaction,
  seller: Seller,
  parcel: Parcel,
  now: Date,
): Promise<void> {
  const buyerDeliveryCount = await transaction.$count(
    parcels,
    and(
      eq(parcels.buyerPhone, parcel.buyerPhone),
      eq(parcels.sellerId, seller.id),
      eq(parcels.status, 'delivered'),
    ),
  );
  const counts = {
    confirmedDeliveries: seller.confirmedDeliveries + 1,
    damagedDeliveries: seller.damagedDeliveries + (parcel.condition === 'damaged' ? 1 : 0),
    distinctBuyers: seller.distinctBuyers + (buyerDeliveryCount === 1 ? 1 : 0),
  };
  const trusted = countDeliveriesToTrusted(counts) === 0;
  await updateSeller(transaction, seller.id, {...counts, trusted});
  if (trusted && !seller.trusted) {
    await createNotification(transaction, {
      sellerId: seller.id,
      kind: 'trusted_earned',
      createdAt: now,
    });
  }
}
