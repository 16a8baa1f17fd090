import type {Route} from '@playwright/test';
import {expect, test} from '../support/fixtures';
import {signInReviewer} from '../support/reviewer';
import {
  fillVerificationForm,
  giveConsent,
  reviewVerification,
  submitVerification,
} from '../support/verification';

test('form', async ({app, context, capture}) => {
  await app.goto('/account/verification');
  await expect(app.getByRole('checkbox')).toBeVisible();
  await capture('01-consent');

  await app.getByRole('button', {name: 'Continue'}).click();
  await capture('02-consent-error', {
    prepare: () => app.getByRole('alert').scrollIntoViewIfNeeded(),
  });

  await giveConsent(app);
  await capture('03-form');

  await app.getByLabel('NIDA number').fill('19900131-14101');
  await app.getByRole('button', {name: 'Submit for review'}).click();
  await expect(app.getByRole('alert')).toHaveCount(3);
  await capture('04-form-errors');

  await fillVerificationForm(app);
  await capture('05-form-filled');

  await context.setOffline(true);
  await expect(app.getByText('when you are back online')).toBeVisible();
  await capture('06-form-offline');

  await app.getByRole('button', {name: 'Back'}).click();
  await expect(app.getByText('Leave without submitting?')).toBeVisible();
  await capture('07-discard');
});

test('review', async ({app, browser, server, seller, capture}) => {
  const consolePage = await browser.newPage();
  await signInReviewer(consolePage, server);
  await app.goto('/account/verification');
  await submitVerification(app);
  await capture('08-pending');

  const reason = 'The name on the licence is not readable. Photograph the whole page in daylight.';
  await reviewVerification(consolePage, seller.handle, reason);
  await app.reload();
  await expect(app.getByText(reason)).toBeVisible();
  await capture('09-rejected');

  await app.getByRole('button', {name: 'Submit again'}).click();
  await submitVerification(app);
  await reviewVerification(consolePage, seller.handle);
  await consolePage.close();
  await app.reload();
  await expect(app.getByRole('heading', {name: 'Your identity is verified'})).toBeVisible();
  await capture('10-verified');
});

test('loading and error', async ({app, server, capture}) => {
  const heldRoute = new Promise<Route>(
    resolve => void app.route(`${server.url}/verification`, resolve),
  );
  await app.goto('/account/verification');
  await expect(app.getByRole('heading', {name: 'Identity verification'})).toBeVisible();
  await capture('11-loading');

  await (await heldRoute).abort();
  await expect(app.getByText("Can't reach server")).toBeVisible();
  await capture('12-unreachable');
});
