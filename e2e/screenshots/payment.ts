import {expect, test} from '../support/fixtures';
import {DECLINING_PHONE, submitPayment, UNRESPONSIVE_PHONE} from '../support/payment';

test.use({sellerOptions: {plan: 'pro', parcelCount: 2}});

test('upgrade', async ({app, server, capture}) => {
  await app.goto('/plan/payment?plan=business');
  await expect(app.getByLabel('Mobile money number')).toBeVisible();
  await capture('01-form');

  await app.getByLabel('Mobile money number').fill('07');
  await app.getByRole('button', {name: /^Pay TSh/}).click();
  await expect(app.getByRole('alert')).toBeVisible();
  await capture('02-suggestions-error');

  await submitPayment(app, UNRESPONSIVE_PHONE);
  await capture('03-prompt');

  await server.advanceClock(300);
  await expect(app.getByRole('heading', {name: 'No answer yet'})).toBeVisible();
  await capture('04-unanswered');

  await app.getByRole('button', {name: 'I did not pay, try again'}).click();
  await submitPayment(app, DECLINING_PHONE);
  await server.advanceClock(5);
  await expect(app.getByRole('heading', {name: 'Payment did not go through'})).toBeVisible();
  await capture('05-failed');

  await app.getByRole('button', {name: 'Try again'}).click();
  await submitPayment(app);
  await server.advanceClock(5);
  await expect(app.getByRole('heading', {name: 'Business is active'})).toBeVisible();
  await capture('06-paid');
});

test('without a connection', async ({app, server, context, capture}) => {
  await app.route(`${server.url}/plans/pay`, route => route.abort());
  await app.goto('/plan/payment?plan=pro');
  await app.getByRole('button', {name: /^Pay TSh/}).click();
  await expect(app.getByRole('alert')).toBeVisible();
  await capture('07-unreachable');

  await context.setOffline(true);
  await expect(app.getByText('You need a connection to pay.')).toBeVisible();
  await capture('08-offline');
});
