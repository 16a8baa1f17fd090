import {and, desc, eq, lt} from 'drizzle-orm';
import type {Executor, Transaction} from '../../db/client.ts';
import {parcels} from '../../db/schema/parcels.ts';
import {sellers} from '../../db/schema/sellers.ts';
import {auditEntries, reviewers} from '../../db/schema/staff.ts';
import type {Dependencies} from '../../dependencies.ts';
import {toCursorPage} from '../../lib/paging.ts';
import {STAFF_PAGE_SIZE} from './paging.ts';

export type NewAuditEntry = Omit<typeof auditEntries.$inferInsert, 'at'>;

export async function recordAuditEntry(
  executor: Executor,
  {clock}: Pick<Dependencies, 'clock'>,
  entry: NewAuditEntry,
): Promise<void> {
  await executor.insert(auditEntries).values({...entry, at: clock.now()});
}

/** Commits `operation` and its audit entry together. */
export function runAudited<Result>(
  dependencies: Pick<Dependencies, 'database' | 'clock'>,
  entry: NewAuditEntry,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return dependencies.database.transaction(async transaction => {
    const result = await operation(transaction);
    await recordAuditEntry(transaction, dependencies, entry);
    return result;
  });
}

/** Newest first. Codes and handles are joined at read time, so a deleted account shows no name. */
export async function listAuditEntries(
  executor: Executor,
  {cursor, parcelId}: {cursor?: string; parcelId?: string},
) {
  const rows = await executor
    .select({
      id: auditEntries.id,
      at: auditEntries.at,
      action: auditEntries.action,
      mediaKey: auditEntries.mediaKey,
      sellerId: auditEntries.sellerId,
      username: reviewers.username,
      parcelCode: parcels.code,
      sellerHandle: sellers.handle,
    })
    .from(auditEntries)
    .innerJoin(reviewers, eq(reviewers.id, auditEntries.reviewerId))
    .leftJoin(parcels, eq(parcels.id, auditEntries.parcelId))
    .leftJoin(sellers, eq(sellers.id, auditEntries.sellerId))
    .where(
      and(
        cursor ? lt(auditEntries.id, Number(cursor)) : undefined,
        parcelId ? eq(auditEntries.parcelId, parcelId) : undefined,
      ),
    )
    .orderBy(desc(auditEntries.id))
    .limit(STAFF_PAGE_SIZE + 1);
  return toCursorPage(rows, STAFF_PAGE_SIZE, ({id}) => id);
}

export type AuditPage = Awaited<ReturnType<typeof listAuditEntries>>;
