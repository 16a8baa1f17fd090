import {expect, type Page} from '@playwright/test';

export const ID_NUMBER = '19900131-14101-00002-27';

export async function giveConsent(app: Page) {
  await app.getByRole('checkbox').click();
  await app.getByRole('button', {name: 'Continue'}).click();
}

export async function fillVerificationForm(app: Page) {
  await app.getByLabel('NIDA number').fill(ID_NUMBER);
  for (const expectedCount of [1, 2]) {
    await app.getByRole('button', {name: 'Camera'}).first().click();
    await app.getByRole('button', {name: 'Take photo'}).click();
    await expect(app.getByRole('button', {name: 'Photo 1, uploaded'})).toHaveCount(expectedCount);
  }
}

export async function submitVerification(app: Page) {
  await giveConsent(app);
  await fillVerificationForm(app);
  await app.getByRole('button', {name: 'Submit for review'}).click();
  await expect(app.getByText('Your details are in review')).toBeVisible();
}

/** Approves in the staff console, or rejects when `reason` is given. */
export async function reviewVerification(consolePage: Page, handle: string, reason?: string) {
  await consolePage.goto(new URL('/staff/verifications', consolePage.url()).href);
  await consolePage.getByRole('link', {name: `Review @${handle}`}).click();
  if (reason) await consolePage.getByLabel('Reason for rejecting').fill(reason);
  await consolePage.getByRole('button', {name: reason ? 'Reject' : 'Approve'}).click();
  await expect(consolePage.getByRole('button', {name: 'Approve'})).toBeHidden();
}
