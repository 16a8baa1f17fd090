import {randomUUID} from 'node:crypto';
import {disputeReporters, disputes} from '../../db/schema/disputes.ts';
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
import {findOpenDispute} from './disputeQueries.ts';

interface Report {
  party: DisputeParty;
  phone: string;
  note?: string;
}

/** Returns false, and changes nothing, if `phone` is already a reporter of the dispute. */
async function addReporter(
  {transaction, seller, parcel, now}: LockedParcel<Seller>,
  disputeId: string,
  {party, phone}: Report,
): Promise<boolean> {
  const insertedRows = await transaction
    .insert(disputeReporters)
    .values({disputeId, phone, party, reportedAt: now})
    .onConflictDoNothing()
    .returning();
  if (insertedRows.length === 0) return false;
  await createNotification(transaction, {
    sellerId: seller.id,
    kind: 'dispute_opened',
    data: {parcelCode: parcel.code, openedBy: party},
    targetParcelId: parcel.id,
    read: party === 'seller',
    createdAt: now,
  });
  return true;
}

async function openDispute<Owner extends Seller>(
  locked: LockedParcel<Owner>,
  report: Report,
): Promise<LockedParcel<Owner>> {
  const {transaction, seller, parcel, now} = locked;
  const {party: openedBy, phone, note} = report;
  assertActionAllowed('open_dispute', locked);
  const id = randomUUID();
  await transaction
    .insert(disputes)
    .values({id, sellerId: seller.id, parcelId: parcel.id, openedBy, openedAt: now});
  await addReporter(locked, id, report);
  return appendEvent(locked, {
    type: 'dispute_opened',
    actorPhoneMasked: openedBy === 'seller' ? null : maskPhone(phone),
    data: {openedBy, note},
  });
}

/** Opens a dispute, or adds to the open one. Returns false if that has a report from the phone. */
export async function recordReport(locked: LockedParcel<Seller>, report: Report): Promise<boolean> {
  const dispute = await findOpenDispute(locked.transaction, locked.parcel.id);
  if (!dispute) {
    await openDispute(locked, report);
    return true;
  }
  if (!(await addReporter(locked, dispute.id, report))) return false;
  await appendEvent(locked, {
    type: 'problem_reported',
    actorPhoneMasked: maskPhone(report.phone),
    data: {reportedBy: report.party, note: report.note},
  });
  return true;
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
    return openDispute(locked, {party: 'seller', phone: locked.seller.phone, note});
  });
}
