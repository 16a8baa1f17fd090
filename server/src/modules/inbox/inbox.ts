import {and, desc, eq, gt, lt, lte, not, type SQL} from 'drizzle-orm';
import type {Executor} from '../../db/client.ts';
import {notifications} from '../../db/schema/messages.ts';
import {ApiError} from '../../errors.ts';
import {toCursorPage} from '../../lib/paging.ts';
import type {InboxItem, InboxPage, InboxUpdates} from './inboxSchemas.ts';

const PAGE_SIZE = 20;

async function selectNewest(
  executor: Executor,
  sellerId: string,
  limit: number,
  filter?: SQL,
): Promise<InboxItem[]> {
  const rows = await executor
    .select()
    .from(notifications)
    .where(and(eq(notifications.sellerId, sellerId), filter))
    .orderBy(desc(notifications.id))
    .limit(limit);
  return rows.map(row => ({...row, createdAt: row.createdAt.toISOString()}));
}

function isUnreadBy(sellerId: string) {
  return and(eq(notifications.sellerId, sellerId), not(notifications.read));
}

export async function countUnread(executor: Executor, sellerId: string): Promise<number> {
  return executor.$count(notifications, isUnreadBy(sellerId));
}

export async function listNotifications(
  executor: Executor,
  sellerId: string,
  cursor: string | undefined,
): Promise<InboxPage> {
  const isBeforeCursor = cursor ? lt(notifications.id, Number(cursor)) : undefined;
  const rows = await selectNewest(executor, sellerId, PAGE_SIZE + 1, isBeforeCursor);
  return {
    ...toCursorPage(rows, PAGE_SIZE, ({id}) => id),
    unreadCount: await countUnread(executor, sellerId),
  };
}

/** Without `afterId` it returns no items, so that a newly signed-in phone starts from the present. */
export async function listUpdates(
  executor: Executor,
  sellerId: string,
  afterId: number | undefined,
): Promise<InboxUpdates> {
  const isFirstRequest = afterId === undefined;
  const rows = isFirstRequest
    ? await selectNewest(executor, sellerId, 1)
    : await selectNewest(executor, sellerId, PAGE_SIZE, gt(notifications.id, afterId));
  return {
    items: isFirstRequest ? [] : rows,
    latestId: rows[0]?.id ?? afterId ?? 0,
    unreadCount: await countUnread(executor, sellerId),
  };
}

export async function markRead(executor: Executor, sellerId: string, id: number): Promise<void> {
  const {rowCount} = await executor
    .update(notifications)
    .set({read: true})
    .where(and(eq(notifications.sellerId, sellerId), eq(notifications.id, id)));
  if (rowCount === 0) throw new ApiError('not_found');
}

/** Items after `throughId` stay unread, because the seller has not seen them. */
export async function markAllRead(
  executor: Executor,
  sellerId: string,
  throughId: number,
): Promise<void> {
  await executor
    .update(notifications)
    .set({read: true})
    .where(and(isUnreadBy(sellerId), lte(notifications.id, throughId)));
}
