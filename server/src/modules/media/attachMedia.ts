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

/** An upload attaches once, so that one photo cannot stand as the evidence of two handovers. */
export async function attachMedia(
  transaction: Transaction,
  {sellerId, parcelId, keys, now}: Attachment,
): Promise<void> {
  const attachedRows = await transaction
    .update(media)
    .set({parcelId, attachedAt: now})
    .where(and(eq(media.sellerId, sellerId), inArray(media.key, keys), isNull(media.attachedAt)))
    .returning({key: media.key});
  const missingKeys = keys.filter(key => !attachedRows.some(row => row.key === key));
  if (missingKeys.length > 0) throw new ApiError('media_not_found', {missingKeys});
}
