import {desc, eq} from 'drizzle-orm';
import type {Executor} from '../../db/client.ts';
import {contacts} from '../../db/schema/sellers.ts';

const RECENT_CONTACT_COUNT = 200;

/** Marks a phone as used now. Without `label`, an existing label is kept. */
export async function recordContact(
  executor: Executor,
  contact: {sellerId: string; phone: string; label?: string | null; lastUsedAt: Date},
): Promise<void> {
  await executor
    .insert(contacts)
    .values(contact)
    .onConflictDoUpdate({
      target: [contacts.sellerId, contacts.phone],
      set: {lastUsedAt: contact.lastUsedAt, label: contact.label ?? undefined},
    });
}

export function listRecentContacts(executor: Executor, sellerId: string) {
  return executor
    .select({phone: contacts.phone, label: contacts.label})
    .from(contacts)
    .where(eq(contacts.sellerId, sellerId))
    .orderBy(desc(contacts.lastUsedAt))
    .limit(RECENT_CONTACT_COUNT);
}
