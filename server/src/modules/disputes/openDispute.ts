import {eq} from 'drizzle-orm';
import {disputes} from '../../db/schema/disputes.ts';
import type {DisputeParty} from '../../db/schema/parcels.ts';
import type {Seller} from '../../db/schema/sellers.ts';
import type {Dependencies} from '../../dependencies.ts';
import {maskPhone} from '../../lib/phone.ts';
import {createNotification} from '../inbox/createNotification.ts';
import {assertActionAllowed, type ParcelState} from '../parcels/parcelRules.ts';
import {
  appendEvent,
  withLockedParcel,
  type LockedParcel,
  type ParcelReference,
} from '../parcels/parcelStore.ts';
import {cleanDisputeNote} from './disputeNote.ts';

interface NewDispute {
  openedBy: DisputeParty;
  openerPhone: string;
  note?: string;
}

async function recordReport<Owner extends Seller>(
  locked: LockedParcel<Owner>,
  {openedBy, openerPhone, note}: NewDispute,
): Promise<LockedParcel<Owner>> {
  const {transaction, seller, parcel, now} = locked;
  await createNotification(transaction, {
    sellerId: seller.id,
    kind: 'dispute_opened',
    data: {parcelCode: parcel.code, openedBy},
    targetParcelId: parcel.id,
    read: openedBy === 'seller',
    createdAt: now,
  });
  return appendEvent(locked, {
    type: 'dispute_opened',
    actorPhoneMasked: openedBy === 'seller' ? null : maskPhone(openerPhone),
    data: {openedBy, note},
  });
}

export async function openDispute<Owner extends Seller>(
  locked: LockedParcel<Owner>,
  report: NewDispute,
): Promise<LockedParcel<Owner>> {
  const {transaction, seller, parcel, now} = locked;
  const {openedBy, openerPhone} = report;
  assertActionAllowed('open_dispute', locked);
  await transaction
    .insert(disputes)
    .values({sellerId: seller.id, parcelId: parcel.id, openedBy, openerPhone, openedAt: now});
  return recordReport(locked, report);
}

/**
 * Makes a buyer or carrier the opener of the seller's dispute. Otherwise a seller could keep their
 * report from the reviewer by opening a dispute first.
 */
export async function joinDispute(
  locked: LockedParcel<Seller>,
  disputeId: string,
  report: NewDispute,
) {
  const {openedBy, openerPhone} = report;
  await locked.transaction
    .update(disputes)
    .set({openedBy, openerPhone})
    .where(eq(disputes.id, disputeId));
  return recordReport(locked, report);
}

/** Repeating the request that opened the current dispute returns the parcel unchanged. */
export function openSellerDispute(
  dependencies: Dependencies,
  reference: ParcelReference,
  reason: string,
): Promise<ParcelState> {
  const note = cleanDisputeNote(reason, 'reason');
  return withLockedParcel(dependencies, reference, async locked => {
    const latest = locked.events.findLast(({type}) => type.startsWith('dispute_'));
    if (latest?.data.openedBy === 'seller' && latest.data.note === note) return locked;
    return openDispute(locked, {openedBy: 'seller', openerPhone: locked.seller.phone, note});
  });
}
