import type {Transaction} from '../../db/client.ts';
import type {Dependencies} from '../../dependencies.ts';

export interface InboundSms {
  /** The sender, in E.164 form. */
  phone: string;
  text: string;
}

/** Returns true if the message was meant for this handler, which ends its processing. */
export type InboundSmsHandler = (
  transaction: Transaction,
  dependencies: Dependencies,
  sms: InboundSms,
) => Promise<boolean>;
