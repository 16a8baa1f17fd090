import {eq} from 'drizzle-orm';
import {handleReservations, sellers, type Seller} from '../../db/schema/sellers.ts';
import type {Dependencies} from '../../dependencies.ts';
import {toLocalDate} from '../../lib/time.ts';
import {hashHandle, normalizeHandle} from './handles.ts';

/** The allowlist of seller fields that the public pages and the reputation API show. */
export interface PublicProfile {
  handle: string;
  city: string;
  trusted: boolean;
  verified: boolean;
  confirmedDeliveries: number;
  distinctBuyers: number;
  /** YYYY-MM-DD in Dar es Salaam. */
  memberSince: string;
}

/** Returns null for a deleted seller and for one without a profile. */
function toPublicProfile(seller: Seller): PublicProfile | null {
  if (seller.deletedAt || !seller.handle || !seller.city) return null;
  return {
    handle: seller.handle,
    city: seller.city,
    trusted: seller.trusted,
    verified: seller.verification === 'verified',
    confirmedDeliveries: seller.confirmedDeliveries,
    distinctBuyers: seller.distinctBuyers,
    memberSince: toLocalDate(seller.createdAt),
  };
}

/** A former handle resolves to its seller; the result always holds the current handle. */
export async function findPublicProfile(
  {config, database}: Pick<Dependencies, 'config' | 'database'>,
  typedHandle: string,
): Promise<PublicProfile | null> {
  const [row] = await database
    .select({seller: sellers})
    .from(handleReservations)
    .innerJoin(sellers, eq(sellers.id, handleReservations.sellerId))
    .where(eq(handleReservations.handleHash, hashHandle(config, normalizeHandle(typedHandle))));
  return row ? toPublicProfile(row.seller) : null;
}
