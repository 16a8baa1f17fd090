import {and, eq, inArray, isNull} from 'drizzle-orm';
import type {Transaction} from '../../db/client.ts';
import {media} from '../../db/schema/media.ts';
import {ApiError} from '../../errors.ts';

interface Attachment {
  sellerId: string;
  parcelId: string | null;
  keys: string[];
  now: Date;
}

function matchUnattached({sellerId, keys}: Attachment) {
  return and(eq(media.sellerId, sellerId), inArray(media.key, keys), isNull(media.attachedAt));
}

function assertAllFound({keys}: Attachment, rows: {key: string}[]): void {
  const missingKeys = keys.filter(key => !rows.some(row => row.key === key));
  if (missingKeys.length > 0) throw new ApiError('media_not_found', {missingKeys});
}

/** Throws what attachMedia would throw, and changes nothing. */
export async function assertMediaAttachable(transaction: Transaction, attachment: Attachment) {
  const rows = await transaction
    .select({key: media.key})
    .from(media)
    .where(matchUnattached(attachment));
  assertAllFound(attachment, rows);
}

/** An upload attaches once, so that one photo cannot stand as the evidence of two handovers. */
export async function attachMedia(transaction: Transaction, attachment: Attachment): Promise<void> {
  const rows = await transaction
    .update(media)
    .set({parcelId: attachment.parcelId, attachedAt: attachment.now})
    .where(matchUnattached(attachment))
    .returning({key: media.key});
  assertAllFound(attachment, rows);
}
