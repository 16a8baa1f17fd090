/** The SMS was certainly not sent: the gateway refused it or was never reached. */
export class SmsRefusedError extends Error {}

export interface SmsSender {
  /**
   * Resolves when the gateway accepts `text` for `phone` (E.164). Acceptance means sent, not
   * delivered. After any rejection other than SmsRefusedError, such as a timeout, the SMS may have
   * been sent. A rejection contains neither argument, so it is safe to log.
   */
  send(phone: string, text: string): Promise<void>;
}
