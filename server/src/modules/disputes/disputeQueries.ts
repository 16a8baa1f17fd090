import {and, eq, isNull} from 'drizzle-orm';
import type {Executor, Transaction} from '../../db/client.ts';
import {disputeReporters, disputes, type Dispute} from '../../db/schema/disputes.ts';
import {parcels} from '../../db/schema/parcels.ts';
import {sellers} from '../../db/schema/sellers.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import {lockParcel} from '../parcels/parcelStore.ts';
import type {QueueRange} from '../staff/paging.ts';

const isOpenDispute = isNull(disputes.closedAt);

/** Oldest first. */
export function listOpenDisputes(executor: Executor, {limit, offset}: QueueRange) {
  return executor
    .select({
      dispute: {id: disputes.id, openedBy: disputes.openedBy, openedAt: disputes.openedAt},
      parcel: {
        code: parcels.code,
        declaredValueTzs: parcels.declaredValueTzs,
        status: parcels.status,
        condition: parcels.condition,
      },
      sellerHandle: sellers.handle,
    })
    .from(disputes)
    .innerJoin(parcels, eq(parcels.id, disputes.parcelId))
    .innerJoin(sellers, eq(sellers.id, disputes.sellerId))
    .where(isOpenDispute)
    .orderBy(disputes.openedAt, disputes.id)
    .limit(limit)
    .offset(offset);
}

export async function countOpenDisputes(executor: Executor): Promise<number> {
  return executor.$count(disputes, isOpenDispute);
}

export async function findOpenDispute(
  executor: Executor,
  parcelId: string,
): Promise<Dispute | undefined> {
  const [dispute] = await executor
    .select()
    .from(disputes)
    .where(and(eq(disputes.parcelId, parcelId), isOpenDispute));
  return dispute;
}

/** Returns the reporters of the parcel's open dispute, oldest first. */
export function listReporters(executor: Executor, parcelId: string) {
  const {party, phone, reportedAt} = disputeReporters;
  return executor
    .select({party, phone})
    .from(disputeReporters)
    .innerJoin(disputes, eq(disputes.id, disputeReporters.disputeId))
    .where(and(eq(disputes.parcelId, parcelId), isOpenDispute))
    .orderBy(reportedAt);
}

/** Locks the dispute's seller and parcel. Throws action_not_available if it is already closed. */
export async function lockOpenDispute(
  transaction: Transaction,
  dependencies: Pick<Dependencies, 'clock'>,
  disputeId: string,
) {
  const [reference] = await transaction.select().from(disputes).where(eq(disputes.id, disputeId));
  if (!reference) throw new ApiError('not_found');
  const locked = await lockParcel(transaction, dependencies, reference);
  // Read again under the lock, because another reviewer may have closed it in between.
  const dispute = await findOpenDispute(transaction, reference.parcelId);
  if (dispute?.id !== disputeId) throw new ApiError('action_not_available');
  return {locked, dispute};
}
