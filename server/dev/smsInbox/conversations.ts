import {eq, or} from 'drizzle-orm';
import type {Database} from '../../src/db/client.ts';
import {parcels} from '../../src/db/schema/parcels.ts';
import {sellers} from '../../src/db/schema/sellers.ts';
import {formatPhone} from '../../src/lib/phone.ts';
import type {DevDependencies} from '../devDependencies.ts';
import type {RecordedSms} from '../memorySmsSender.ts';

export interface RecordedReply extends RecordedSms {
  /** The number of outgoing messages before this reply, which orders it among them. */
  messageCount: number;
}

const MAX_CONVERSATION_COUNT = 30;

async function findRole(database: Database, phone: string): Promise<string> {
  if (await database.$count(sellers, eq(sellers.phone, phone))) return 'Seller';
  if (await database.$count(parcels, eq(parcels.buyerPhone, phone))) return 'Buyer';
  const isCarrier = or(eq(parcels.carrierPhone, phone), eq(parcels.pendingCarrierPhone, phone));
  return (await database.$count(parcels, isCarrier)) ? 'Carrier' : 'Phone';
}

/** Returns one conversation per phone. Conversations and their messages are newest first. */
export function listConversations(
  {database, smsSender}: DevDependencies,
  replies: RecordedReply[],
) {
  const messages = [
    ...smsSender.messages.map((sms, index) => ({...sms, isReply: false, position: index})),
    ...replies.map(sms => ({...sms, isReply: true, position: sms.messageCount - 0.5})),
  ]
    .sort((a, b) => a.position - b.position)
    .reverse();
  const recentPhones = [...new Set(messages.map(({phone}) => phone))];
  const phones = new Set([
    ...recentPhones.slice(0, MAX_CONVERSATION_COUNT),
    ...smsSender.failingPhones,
  ]);

  return Promise.all(
    [...phones].map(async phone => ({
      phone,
      formattedPhone: formatPhone(phone),
      role: await findRole(database, phone),
      isFailing: smsSender.failingPhones.has(phone),
      messages: messages
        .filter(message => message.phone === phone)
        .map(({text, isReply}) => ({text, isReply})),
    })),
  );
}
