import type {Dependencies} from '../../dependencies.ts';
import {parsePhone} from '../../lib/phone.ts';
import {
  handleCancellationReply,
  handleUnmatchedCancellationReply,
} from '../cancellation/handleCancellationReply.ts';
import {
  handleProblemReport,
  handleUnmatchedProblemReport,
} from '../disputes/handleProblemReport.ts';
import type {InboundSmsHandler} from './inboundSms.ts';
import {insertReceipt} from './receipts.ts';

/** The handlers that require a parcel code or reply code precede those that only explain. */
const handlers: InboundSmsHandler[] = [
  handleProblemReport,
  handleCancellationReply,
  handleUnmatchedProblemReport,
  handleUnmatchedCancellationReply,
];

/** Stores the receipt and the effect in one transaction, so a message applies exactly once. */
export async function receiveSms(
  dependencies: Dependencies,
  {id, from, text}: {id: string; from: string; text: string},
): Promise<void> {
  const sender = parsePhone(from);
  if ('errorCode' in sender) return;
  const {phone} = sender;

  await dependencies.database.transaction(async transaction => {
    if (!(await insertReceipt(transaction, dependencies, ['inbound_sms', phone, id]))) return;
    for (const handleSms of handlers) {
      if (await handleSms(transaction, dependencies, {phone, text})) return;
    }
  });
}
