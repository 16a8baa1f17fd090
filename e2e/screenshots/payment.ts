import {createPlanOverview, DECLINED_PAYMENT, PAID_PAYMENT} from '../../test/planFixtures';
import {expect, test} from '../support/fixtures';
import {DECLINING_PHONE, submitPayment, UNRESPONSIVE_PHONE} from '../support/payment';
import {createRegistrationDraft} from '../support/registration';
import {stubResponse} from '../support/stubResponse';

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

test('the prompt without a connection', async ({app, context, capture}) => {
  await app.goto('/plan/payment?plan=pro');
  await submitPayment(app, UNRESPONSIVE_PHONE);
  await context.setOffline(true);
  await expect(app.getByText('We check the payment when you are back online.')).toBeVisible();
  await capture('09-prompt-offline');
});

test('paid with an unfinished registration', async ({app, server, capture}) => {
  await createRegistrationDraft(app);
  await app.goto('/plan/payment?plan=pro');
  await submitPayment(app);
  await server.advanceClock(5);
  await expect(app.getByRole('heading', {name: 'Pro is active'})).toBeVisible();
  await capture('10-paid-draft');
});

test('paid for Pro during Business', async ({app, server, capture}) => {
  const overview = createPlanOverview({
    plan: 'business',
    deferredProDays: 30,
    quota: {limit: 150, used: 6, remaining: 144, resetDate: '2027-02-01'},
    payments: [PAID_PAYMENT],
  });
  await stubResponse(app, server, '/plans', overview);
  await app.goto('/plan/payment');
  await expect(app.getByRole('heading', {name: 'Payment received'})).toBeVisible();
  await capture('11-paid-deferred');
});

for (const failureReason of ['rejected', 'wrong_amount', 'unconfirmed'] as const) {
  test(`failed: ${failureReason}`, async ({app, server, capture}) => {
    const payments = [{...DECLINED_PAYMENT, failureReason}];
    await stubResponse(app, server, '/plans', createPlanOverview({payments}));
    await app.goto('/plan/payment');
    await expect(app.getByRole('button', {name: 'Try again'})).toBeVisible();
    await capture(`12-failed-${failureReason}`);
  });
}
