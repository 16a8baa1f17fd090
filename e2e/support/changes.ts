import type {Page} from '@playwright/test';
import type {ParcelDetail} from '../../src/services/generatedApi';
import type {DevServer} from './devServer';

export const DAY_SECONDS = 24 * 60 * 60;
const UTC_OFFSET_SECONDS = 3 * 60 * 60;

/** The Dar es Salaam date `dayCount` days after the server's clock, which tests advance. */
export async function getServerDate(server: DevServer, dayCount = 0): Promise<string> {
  const {now} = await server.advanceClock(0);
  const offsetMs = (dayCount * DAY_SECONDS + UTC_OFFSET_SECONDS) * 1000;
  return new Date(Date.parse(now) + offsetMs).toISOString().slice(0, 10);
}

/** Selects an action in the open detail screen's More sheet. */
export async function selectAction(app: Page, name: string) {
  await app.getByRole('button', {name: 'More'}).click();
  await app.getByRole('dialog').getByRole('button', {name}).click();
}

/** Answers the parcel's cancellation question as its buyer. */
export async function answerQuestion(server: DevServer, parcel: ParcelDetail, answer: string) {
  const question = await server.waitForSms(parcel.buyerPhone, /asks to cancel/);
  await server.replyBySms(parcel.buyerPhone, `${answer} ${/YES (\d{4})/.exec(question)?.[1]}`);
}
