import {SmsRefusedError, type SmsSender} from '../src/gateways/smsSender.ts';

export interface RecordedSms {
  phone: string;
  text: string;
}

export interface MemorySmsSender extends SmsSender {
  /** Oldest first. */
  messages: RecordedSms[];
  /** Sending to these numbers fails. */
  failingPhones: Set<string>;
}

export function createMemorySmsSender(): MemorySmsSender {
  const messages: RecordedSms[] = [];
  const failingPhones = new Set<string>();
  return {
    messages,
    failingPhones,
    async send(phone, text) {
      if (failingPhones.has(phone)) throw new SmsRefusedError('The recipient is in failingPhones.');
      messages.push({phone, text});
    },
  };
}
