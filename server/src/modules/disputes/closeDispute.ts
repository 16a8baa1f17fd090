import {eq} from 'drizzle-orm';
import type {Transaction} from '../../db/client.ts';
import {disputeReporters, disputes, releasedPhotos} from '../../db/schema/disputes.ts';
import {parcels, type DisputeOutcome} from '../../db/schema/parcels.ts';
import type {Dependencies} from '../../dependencies.ts';
import {eraseParcels} from '../accountDeletion/eraseParcels.ts';
import {createNotification} from '../inbox/createNotification.ts';
import {appendEvent} from '../parcels/parcelStore.ts';
import {queueSms} from '../sms/smsQueue.ts';
import {cleanDisputeNote} from './disputeNote.ts';
import {lockOpenDispute} from './disputeQueries.ts';
import {disputeSms} from './disputeSms.ts';

interface DisputeDecision {
  disputeId: string;
  outcome: DisputeOutcome;
  /** Shown to the seller and in the proof; never sent by SMS or shown in public. */
  note: string;
}

export async function closeDispute(
  transaction: Transaction,
  dependencies: Pick<Dependencies, 'clock'>,
  decision: DisputeDecision,
): Promise<void> {
  const {disputeId, outcome} = decision;
  const note = cleanDisputeNote(decision.note, 'note');
  const {locked} = await lockOpenDispute(transaction, dependencies, disputeId);
  const {seller, parcel, now} = locked;

  await transaction
    .update(disputes)
    .set({outcome, closedAt: now})
    .where(eq(disputes.id, disputeId));
  await transaction.delete(releasedPhotos).where(eq(releasedPhotos.parcelId, parcel.id));
  await appendEvent(locked, {type: 'dispute_closed', data: {outcome, note}});
  const reporters = await transaction
    .delete(disputeReporters)
    .where(eq(disputeReporters.disputeId, disputeId))
    .returning();
  const text = disputeSms[seller.smsLanguage].closed({code: parcel.code, outcome});
  for (const {phone} of reporters) {
    await queueSms(transaction, {sellerId: seller.id, phone, text});
  }

  if (seller.deletedAt) {
    await eraseParcels(transaction, eq(parcels.id, parcel.id), now);
    return;
  }
  await createNotification(transaction, {
    sellerId: seller.id,
    kind: 'dispute_closed',
    data: {parcelCode: parcel.code, outcome},
    targetParcelId: parcel.id,
    createdAt: now,
  });
}
