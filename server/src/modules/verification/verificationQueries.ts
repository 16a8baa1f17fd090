import {eq, isNull} from 'drizzle-orm';
import type {Executor} from '../../db/client.ts';
import {sellers} from '../../db/schema/sellers.ts';
import {verifications, type Verification} from '../../db/schema/verifications.ts';
import type {QueueRange} from '../staff/paging.ts';

const isPending = isNull(verifications.reviewedAt);

function selectWithSeller(executor: Executor) {
  return executor
    .select({verification: verifications, seller: sellers})
    .from(verifications)
    .innerJoin(sellers, eq(sellers.id, verifications.sellerId));
}

/** Oldest first. */
export function listPendingVerifications(executor: Executor, {limit, offset}: QueueRange) {
  return selectWithSeller(executor)
    .where(isPending)
    .orderBy(verifications.submittedAt, verifications.id)
    .limit(limit)
    .offset(offset);
}

export async function countPendingVerifications(executor: Executor): Promise<number> {
  return executor.$count(verifications, isPending);
}

export async function findVerification(executor: Executor, verificationId: string) {
  const [row] = await selectWithSeller(executor).where(eq(verifications.id, verificationId));
  return row;
}

export async function findSellerVerification(
  executor: Executor,
  sellerId: string,
): Promise<Verification | undefined> {
  const [verification] = await executor
    .select()
    .from(verifications)
    .where(eq(verifications.sellerId, sellerId));
  return verification;
}
