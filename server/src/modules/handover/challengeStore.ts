import {and, eq, inArray, isNull, type SQLWrapper} from 'drizzle-orm';
import {getOnlyRow, type Transaction} from '../../db/client.ts';
import {pinChallenges, type PinChallenge} from '../../db/schema/handover.ts';
import type {PinPurpose} from '../../db/schema/parcels.ts';
import type {Seller} from '../../db/schema/sellers.ts';
import {ApiError} from '../../errors.ts';
import {updateParcel, type LockedParcel} from '../parcels/parcelStore.ts';

// The parcel's row lock also guards its challenges, so these queries take no lock of their own.

export async function getChallenge(
  {transaction, parcel}: LockedParcel<Seller>,
  challengeId: string,
): Promise<PinChallenge> {
  const [challenge] = await transaction
    .select()
    .from(pinChallenges)
    .where(and(eq(pinChallenges.id, challengeId), eq(pinChallenges.parcelId, parcel.id)));
  if (!challenge) throw new ApiError('not_found');
  return challenge;
}

export function listOpenChallenges(
  {transaction, parcel}: LockedParcel<Seller>,
  purpose?: PinPurpose,
): Promise<PinChallenge[]> {
  return transaction
    .select()
    .from(pinChallenges)
    .where(
      and(
        eq(pinChallenges.parcelId, parcel.id),
        isNull(pinChallenges.closedAt),
        purpose && eq(pinChallenges.purpose, purpose),
      ),
    );
}

export async function updateChallenge(
  transaction: Transaction,
  {id}: PinChallenge,
  changes: Partial<PinChallenge>,
): Promise<PinChallenge> {
  return getOnlyRow(
    await transaction
      .update(pinChallenges)
      .set(changes)
      .where(eq(pinChallenges.id, id))
      .returning(),
  );
}

/**
 * Invalidates the PINs of `purpose`, or of every purpose. The challenges stay open as `expired`, so
 * a phone that becomes the recipient again continues with its used resends and its delays.
 */
export async function voidChallenges<Owner extends Seller>(
  locked: LockedParcel<Owner>,
  purpose?: PinPurpose,
): Promise<LockedParcel<Owner>> {
  const challenges = await listOpenChallenges(locked, purpose);
  for (const challenge of challenges) {
    if (challenge.state === 'sending' || challenge.state === 'sent') {
      await updateChallenge(locked.transaction, challenge, {state: 'expired'});
    }
  }
  const hasFailure = challenges.some(({state}) => state === 'failed');
  return hasFailure ? updateParcel(locked, {hasSmsFailure: false}) : locked;
}

/** Erases the recipients' phones when parcels are deleted or anonymised. */
export async function deleteChallenges(transaction: Transaction, parcelIds: SQLWrapper) {
  await transaction.delete(pinChallenges).where(inArray(pinChallenges.parcelId, parcelIds));
}
