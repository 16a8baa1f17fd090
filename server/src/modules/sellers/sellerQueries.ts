import {eq} from 'drizzle-orm';
import {getOnlyRow, type Executor, type Transaction} from '../../db/client.ts';
import {sellers, type Seller} from '../../db/schema/sellers.ts';
import {ApiError} from '../../errors.ts';

/** A seller whose account is not deleted. */
export type ActiveSeller = Seller & {phone: string};
/** An active seller who has completed the profile. */
export type ProfiledSeller = ActiveSeller & {handle: string};

export function requireActive(seller: Seller | undefined): ActiveSeller {
  if (!seller?.phone) throw new ApiError('unauthorized');
  return {...seller, phone: seller.phone};
}

export function requireProfile(seller: ActiveSeller): ProfiledSeller {
  if (!seller.handle) throw new ApiError('profile_incomplete');
  return {...seller, handle: seller.handle};
}

export async function getSeller(executor: Executor, sellerId: string): Promise<ActiveSeller> {
  const [seller] = await executor.select().from(sellers).where(eq(sellers.id, sellerId));
  return requireActive(seller);
}

/** Every transaction locks the seller before any other row, so transactions cannot deadlock. */
export async function lockSellerRow(
  transaction: Transaction,
  sellerId: string,
): Promise<Seller | undefined> {
  const [seller] = await transaction
    .select()
    .from(sellers)
    .where(eq(sellers.id, sellerId))
    .for('no key update');
  return seller;
}

export async function lockSeller(
  transaction: Transaction,
  sellerId: string,
): Promise<ActiveSeller> {
  return requireActive(await lockSellerRow(transaction, sellerId));
}

export async function updateSeller(
  executor: Executor,
  sellerId: string,
  changes: Partial<Seller>,
): Promise<Seller> {
  return getOnlyRow(
    await executor.update(sellers).set(changes).where(eq(sellers.id, sellerId)).returning(),
  );
}
