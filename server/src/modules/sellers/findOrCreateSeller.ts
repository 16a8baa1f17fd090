import {eq} from 'drizzle-orm';
import type {Config} from '../../config.ts';
import {getOnlyRow} from '../../db/client.ts';
import {deletedPhones, sellers, type Seller} from '../../db/schema/sellers.ts';
import type {Dependencies} from '../../dependencies.ts';
import {createKeyedHash} from '../../lib/secrets.ts';
import {toMonthKey} from '../../lib/time.ts';

export function hashSellerPhone(config: Config, phone: string): string {
  return createKeyedHash(config.HASH_SECRET, 'seller_phone', phone);
}

export async function findOrCreateSeller(
  {config, database, clock}: Dependencies,
  phone: string,
): Promise<Seller> {
  const now = clock.now();
  const [deletedAccount] = await database
    .select()
    .from(deletedPhones)
    .where(eq(deletedPhones.phoneHash, hashSellerPhone(config, phone)));
  const lifetimeParcels = deletedAccount?.lifetimeParcels ?? 0;
  return getOnlyRow(
    await database
      .insert(sellers)
      .values({phone, lifetimeParcels, monthKey: toMonthKey(now), createdAt: now})
      .onConflictDoUpdate({target: sellers.phone, set: {phone}})
      .returning(),
  );
}
