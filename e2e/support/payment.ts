import {expect, type Page} from '@playwright/test';

/** The phones on which the development gateway fails, and never answers. */
export const DECLINING_PHONE = '0700 000 001';
export const UNRESPONSIVE_PHONE = '0700 000 002';

export async function submitPayment(app: Page, payerPhone = '0754 111 999') {
  await app.getByLabel('Mobile money number').fill(payerPhone);
  await app.getByRole('button', {name: /^Pay TSh/}).click();
  await expect(app.getByRole('heading', {name: 'Check the phone'})).toBeVisible();
}
