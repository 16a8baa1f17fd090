import {expect, type APIRequestContext} from '@playwright/test';
import type {Language, Plan, Tokens} from '../../src/services/generatedApi';
import {createJsonClient} from './jsonClient';

export interface SellerOptions {
  plan?: Plan;
  parcelCount?: number;
  handle?: string;
  displayName?: string;
  smsLanguage?: Language;
}

export type TestSeller = Tokens & {id: string; phone: string; handle: string};

/** The /dev routes, with which a test plays the carrier, the buyer and the clock. */
export function createDevServer(request: APIRequestContext, url: string) {
  const client = createJsonClient(request, url);
  let clockOffsetSeconds = 0;

  /** The texts sent to `phone`, oldest first. */
  async function listSms(phone: string): Promise<string[]> {
    const messages = await client.get<{text: string}[]>(
      `/dev/sms?phone=${encodeURIComponent(phone)}`,
    );
    return messages.map(message => message.text);
  }

  /** Waits for an SMS to `phone` that matches `pattern`, and returns the newest one. */
  async function waitForSms(phone: string, pattern = /./): Promise<string> {
    const findText = async () => (await listSms(phone)).findLast(text => pattern.test(text)) ?? '';
    await expect.poll(findText, {message: `an SMS to ${phone}`}).toMatch(pattern);
    return findText();
  }

  /** The six digits of the newest PIN or sign-in code sent to `phone`. */
  async function readPin(phone: string): Promise<string> {
    const pinPattern = /(?<![\w-])\d{6}(?![\w-])/;
    return pinPattern.exec(await waitForSms(phone, pinPattern))?.[0] ?? '';
  }

  function advanceClock(advanceSeconds: number) {
    clockOffsetSeconds += advanceSeconds;
    return client.post<{now: string}>('/dev/clock', {advanceSeconds});
  }

  /** The worker's next test uses the same server. */
  async function resetClock() {
    if (clockOffsetSeconds !== 0) await advanceClock(-clockOffsetSeconds);
  }

  return {
    url,
    listSms,
    waitForSms,
    readPin,
    createSeller: (options: SellerOptions = {}) => client.post<TestSeller>('/dev/sellers', options),
    replyBySms: (phone: string, text: string) => client.post('/dev/sms/reply', {phone, text}),
    setSmsFailure: (phone: string, isFailing: boolean) =>
      client.post('/dev/sms/failure', {phone, isFailing}),
    advanceClock,
    resetClock,
  };
}

export type DevServer = ReturnType<typeof createDevServer>;
