import {lt} from 'drizzle-orm';
import type {Transaction} from '../../db/client.ts';
import {inboundSmsReceipts} from '../../db/schema/inboundSms.ts';
import type {Dependencies} from '../../dependencies.ts';
import {createKeyedHash} from '../../lib/secrets.ts';
import {addSeconds, DAY_SECONDS, toLocalDate} from '../../lib/time.ts';
import {queueSms} from './smsQueue.ts';

/** Gateways retry a webhook for up to two days. */
export const RECEIPT_RETENTION_SECONDS = 7 * DAY_SECONDS;
const EXPLANATIONS_PER_PHONE_PER_DAY = 3;

/** Resolves to false if a receipt for `keyParts` already exists. */
export async function insertReceipt(
  transaction: Transaction,
  {config, clock}: Dependencies,
  keyParts: string[],
): Promise<boolean> {
  const {rowCount} = await transaction
    .insert(inboundSmsReceipts)
    .values({
      messageHash: createKeyedHash(config.HASH_SECRET, ...keyParts),
      receivedAt: clock.now(),
    })
    .onConflictDoNothing();
  return rowCount === 1;
}

/**
 * Queues the answer to a message that changed nothing. The daily limit ends the loop with a phone
 * that replies automatically.
 */
export async function queueExplanation(
  transaction: Transaction,
  dependencies: Dependencies,
  sms: {sellerId: string; phone: string; text: string},
): Promise<void> {
  const date = toLocalDate(dependencies.clock.now());
  for (let index = 0; index < EXPLANATIONS_PER_PHONE_PER_DAY; index++) {
    const keyParts = ['sms_explanation', sms.phone, date, String(index)];
    if (await insertReceipt(transaction, dependencies, keyParts)) return queueSms(transaction, sms);
  }
}

export async function deleteOldSmsReceipts({database, clock}: Dependencies): Promise<void> {
  const cutoff = addSeconds(clock.now(), -RECEIPT_RETENTION_SECONDS);
  await database.delete(inboundSmsReceipts).where(lt(inboundSmsReceipts.receivedAt, cutoff));
}
