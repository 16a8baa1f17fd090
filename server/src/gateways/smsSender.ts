export interface SmsSender {
  /**
   * Resolves when the gateway accepts `text` for `phone` (E.164). Acceptance means sent, not
   * delivered. A rejection contains neither argument, so it is safe to log.
   */
  send(phone: string, text: string): Promise<void>;
}
