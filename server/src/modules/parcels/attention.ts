import {and, gt, inArray, isNotNull, lt, or, sql} from 'drizzle-orm';
import {parcels, type Parcel} from '../../db/schema/parcels.ts';
import {toLocalDate} from '../../lib/time.ts';
import {hasOpenCancelRequest, isOpen, openStatuses} from './parcelRules.ts';
import type {ParcelSummary} from './parcelSchemas.ts';

export type AttentionFields = Pick<
  Parcel,
  'status' | 'hasSmsFailure' | 'cancelRequestExpiresAt' | 'pendingCarrierPhone' | 'etaDate'
>;

export function getAttentionReason(
  parcel: AttentionFields,
  now: Date,
): ParcelSummary['attentionReason'] {
  if (!isOpen(parcel)) return null;
  if (parcel.hasSmsFailure) return 'sms_failed';
  if (hasOpenCancelRequest(parcel, now)) return 'cancel_pending';
  if (parcel.pendingCarrierPhone) return 'carrier_change_pending';
  return parcel.etaDate && parcel.etaDate < toLocalDate(now) ? 'past_eta' : null;
}

/** Matches the parcels that have an attention reason. Takes the placeholders `now` and `today`. */
export const needsAttention = and(
  // A prepared statement can use parcels_open_index only if the statuses are literals.
  inArray(parcels.status, openStatuses).inlineParams(),
  or(
    sql`${parcels.hasSmsFailure}`,
    gt(parcels.cancelRequestExpiresAt, sql.placeholder('now')),
    isNotNull(parcels.pendingCarrierPhone),
    lt(parcels.etaDate, sql.placeholder('today')),
  ),
);
