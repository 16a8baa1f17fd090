import {createTransport} from 'nodemailer';
import type {SmsSender} from './smsSender.ts';

const DEFAULT_TIMEOUT_MS = 10_000;

interface SmtpError {
  code?: string;
  responseCode?: number;
}

export interface SmtpSmsSenderOptions {
  smtpUrl: string;
  fromAddress: string;
  /** `{phone}` expands to `+255712345678` and `{digits}` to `255712345678`. */
  recipientTemplate: string;
  subject: string;
  /** Limit for the whole SMTP conversation, from connecting to the final reply. */
  timeoutMs?: number;
}

export function createSmtpSmsSender({
  smtpUrl,
  fromAddress,
  recipientTemplate,
  subject,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SmtpSmsSenderOptions): SmsSender {
  const transport = createTransport(smtpUrl);

  return {
    async send(phone, text) {
      const signal = AbortSignal.timeout(timeoutMs);
      const to = recipientTemplate
        .replaceAll('{phone}', phone)
        .replaceAll('{digits}', phone.replace('+', ''));
      const failure = await transport.sendMail({from: fromAddress, to, subject, text, signal}).then(
        () => null,
        (error: SmtpError) =>
          signal.aborted ? `timeout after ${timeoutMs} ms` : describeSmtpError(error),
      );
      if (failure !== null) {
        throw new Error(`SMS gateway did not accept the message: ${failure}`);
      }
    },
  };
}

/** Uses codes only, because an SMTP reply can quote the recipient's phone or the message text. */
function describeSmtpError({code = 'EUNKNOWN', responseCode}: SmtpError): string {
  return responseCode === undefined ? code : `${code}, SMTP status ${responseCode}`;
}
