import {eq, isNull} from 'drizzle-orm';
import type {Config} from '../../config.ts';
import type {Transaction} from '../../db/client.ts';
import {sessions} from '../../db/schema/auth.ts';
import {media} from '../../db/schema/media.ts';
import {notifications, queuedSms} from '../../db/schema/messages.ts';
import {contacts, deletedPhones} from '../../db/schema/sellers.ts';
import {verifications} from '../../db/schema/verifications.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {Language} from '../../lib/language.ts';
import {consumeOneTimeCode, sendOneTimeCode} from '../auth/oneTimeCodes.ts';
import {deleteMedia} from '../media/deleteMedia.ts';
import {erasePlanData} from '../plans/erasePlanData.ts';
import {hashSellerPhone} from '../sellers/findOrCreateSeller.ts';
import {getSeller, lockSeller, updateSeller, type ActiveSeller} from '../sellers/sellerQueries.ts';
import {deletionCodeSms} from './deletionSms.ts';
import {eraseSellerParcels} from './eraseParcels.ts';

const tablesDeletedWithAccount = [sessions, contacts, notifications, queuedSms, verifications];

export async function sendDeletionCode(
  dependencies: Dependencies,
  sellerId: string,
  language: Language,
): Promise<{resendInSeconds: number}> {
  const {phone} = await getSeller(dependencies.database, sellerId);
  const subject = {purpose: 'account_deletion', phone} as const;
  return sendOneTimeCode(dependencies, subject, deletionCodeSms[language]);
}

/** The row stays for its parcels and payments, and its handles stay reserved as keyed hashes. */
async function anonymizeSeller(
  transaction: Transaction,
  config: Config,
  {id, phone, lifetimeParcels, handleCount}: ActiveSeller,
  now: Date,
): Promise<void> {
  await transaction
    .insert(deletedPhones)
    .values({phoneHash: hashSellerPhone(config, phone), lifetimeParcels, handleCount})
    .onConflictDoUpdate({target: deletedPhones.phoneHash, set: {lifetimeParcels, handleCount}});
  await updateSeller(transaction, id, {
    phone: null,
    displayName: null,
    handle: null,
    city: null,
    trusted: false,
    verification: 'none',
    deletedAt: now,
  });
}

/** Photos are unreachable from the commit on, and the next periodic run deletes their files. */
export async function deleteAccount(dependencies: Dependencies, sellerId: string, code: string) {
  const {config, database, clock} = dependencies;
  const {phone} = await getSeller(database, sellerId);
  await consumeOneTimeCode(dependencies, {purpose: 'account_deletion', phone}, code);

  await database.transaction(async transaction => {
    const seller = await lockSeller(transaction, sellerId);
    const now = clock.now();
    await eraseSellerParcels(transaction, sellerId, now);
    await erasePlanData(transaction, sellerId);
    for (const table of tablesDeletedWithAccount) {
      await transaction.delete(table).where(eq(table.sellerId, sellerId));
    }
    // Unattached uploads and verification images.
    await deleteMedia(transaction, eq(media.sellerId, sellerId), isNull(media.parcelId));
    await anonymizeSeller(transaction, config, seller, now);
  });
}
