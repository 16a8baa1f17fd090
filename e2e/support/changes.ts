import type {Page} from '@playwright/test';
import type {ParcelDetail} from '../../src/services/generatedApi';
import type {DevServer} from './devServer';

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
