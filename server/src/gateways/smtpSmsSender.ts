import {createTransport} from 'nodemailer';
import {SmsRefusedError, type SmsSender} from './smsSender.ts';

const DEFAULT_TIMEOUT_MS = 10_000;

interface SmtpError {
  code?: string;
  responseCode?: number;
  syscall?: string;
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
  const transport = createTransport({
    url: smtpUrl,
    pool: true,
    // With a limit, a PIN could wait for a connection that a queued SMS holds.
    maxConnections: Infinity,
    // Shorter than the time after which a firewall or NAT silently drops an idle connection.
    idleTimeout: 30_000,
  });

  return {
    async send(phone, text) {
      const signal = AbortSignal.timeout(timeoutMs);
      const to = recipientTemplate
        .replaceAll('{phone}', phone)
        .replaceAll('{digits}', phone.replace('+', ''));
      const message = {from: fromAddress, to, subject, text, signal};
      await transport.sendMail(message).catch((error: SmtpError) => {
        if (signal.aborted) throw new Error(`SMS gateway timeout after ${timeoutMs} ms.`);
        throw isRefusal(error)
          ? new SmsRefusedError(`SMS gateway refused the message: ${describeSmtpError(error)}`)
          : new Error(`SMS gateway did not confirm the message: ${describeSmtpError(error)}`);
      });
    },
  };
}

/** A connection that drops without an SMTP reply may already have carried the whole message. */
function isRefusal({code, responseCode, syscall}: SmtpError): boolean {
  return responseCode !== undefined || code === 'EDNS' || syscall === 'connect';
}

/** Uses codes only, because an SMTP reply can quote the recipient's phone or the message text. */
function describeSmtpError({code = 'EUNKNOWN', responseCode}: SmtpError): string {
  return responseCode === undefined ? code : `${code}, SMTP status ${responseCode}`;
}
