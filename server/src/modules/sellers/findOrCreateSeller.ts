import {eq} from 'drizzle-orm';
import type {Config} from '../../config.ts';
import {getOnlyRow} from '../../db/client.ts';
import {deletedPhones, sellers, type Seller} from '../../db/schema/sellers.ts';
import type {Dependencies} from '../../dependencies.ts';
import {createKeyedHash} from '../../lib/secrets.ts';
import {toMonthKey} from '../../lib/time.ts';
import {updateSeller} from './sellerQueries.ts';

export function hashSellerPhone(config: Config, phone: string): string {
  return createKeyedHash(config.HASH_SECRET, 'seller_phone', phone);
}

export function findOrCreateSeller(
  {config, database, clock}: Dependencies,
  phone: string,
): Promise<Seller> {
  const now = clock.now();
  return database.transaction(async transaction => {
    const seller = getOnlyRow(
      await transaction
        .insert(sellers)
        .values({phone, monthKey: toMonthKey(now), createdAt: now})
        .onConflictDoUpdate({target: sellers.phone, set: {phone}})
        .returning(),
    );
    // Read after the insert, which waits for a concurrent deletion of this phone's account.
    const [deletedAccount] = await transaction
      .select()
      .from(deletedPhones)
      .where(eq(deletedPhones.phoneHash, hashSellerPhone(config, phone)));
    if (!deletedAccount) return seller;
    return updateSeller(transaction, seller.id, {
      lifetimeParcels: Math.max(seller.lifetimeParcels, deletedAccount.lifetimeParcels),
      handleCount: Math.max(seller.handleCount, deletedAccount.handleCount),
    });
  });
}
