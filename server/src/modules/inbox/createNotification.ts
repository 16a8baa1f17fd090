import type {Transaction} from '../../db/client.ts';
import {notifications} from '../../db/schema/messages.ts';

export async function createNotification(
  transaction: Transaction,
  notification: typeof notifications.$inferInsert,
): Promise<void> {
  await transaction.insert(notifications).values(notification);
}
