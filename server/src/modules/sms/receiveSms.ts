import {lt} from 'drizzle-orm';
import {inboundSmsReceipts} from '../../db/schema/inboundSms.ts';
import type {Dependencies} from '../../dependencies.ts';
import {parsePhone} from '../../lib/phone.ts';
import {createKeyedHash} from '../../lib/secrets.ts';
import {addSeconds, DAY_SECONDS} from '../../lib/time.ts';
import {handleCancellationReply} from '../cancellation/handleCancellationReply.ts';
import {
  handleProblemReport,
  handleUnmatchedProblemReport,
} from '../disputes/handleProblemReport.ts';
import type {InboundSmsHandler} from './inboundSms.ts';

/** Gateways retry a webhook for up to two days. */
export const RECEIPT_RETENTION_SECONDS = 7 * DAY_SECONDS;

/** The order matters, because the last two answer unrecognised text with a help SMS. */
const handlers: InboundSmsHandler[] = [
  handleProblemReport,
  handleCancellationReply,
  handleUnmatchedProblemReport,
];

/** Stores the receipt and the effect in one transaction, so a message applies exactly once. */
export async function receiveSms(
  dependencies: Dependencies,
  {id, from, text}: {id: string; from: string; text: string},
): Promise<void> {
  const {config, database, clock} = dependencies;
  const sender = parsePhone(from);
  if ('errorCode' in sender) return;
  const {phone} = sender;

  await database.transaction(async transaction => {
    const {rowCount} = await transaction
      .insert(inboundSmsReceipts)
      .values({
        messageHash: createKeyedHash(config.HASH_SECRET, 'inbound_sms', phone, id),
        receivedAt: clock.now(),
      })
      .onConflictDoNothing();
    if (rowCount === 0) return;
    for (const handleSms of handlers) {
      if (await handleSms(transaction, dependencies, {phone, text})) return;
    }
  });
}

export async function deleteOldSmsReceipts({database, clock}: Dependencies): Promise<void> {
  const cutoff = addSeconds(clock.now(), -RECEIPT_RETENTION_SECONDS);
  await database.delete(inboundSmsReceipts).where(lt(inboundSmsReceipts.receivedAt, cutoff));
}
