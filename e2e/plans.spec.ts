import {expect, test} from './support/fixtures';
import {DECLINING_PHONE, submitPayment, UNRESPONSIVE_PHONE} from './support/payment';
import {fillRequiredFields, getRegisterButton, takePhoto} from './support/registration';

test.use({sellerOptions: {plan: 'free'}});

test('acceptance check 1: after 3 free parcels, Register is blocked and leads to Plan', async ({
  app,
}) => {
  const openRegister = () => app.getByRole('button', {name: /^Register( a parcel)?$/}).click();
  await app.goto('/');
  for (let index = 0; index < 3; index++) {
    await openRegister();
    await takePhoto(app);
    await fillRequiredFields(app);
    await getRegisterButton(app).click();
    await expect(app.getByText('Parcel registered')).toBeVisible();
    await app.getByRole('button', {name: 'Close'}).click();
  }

  await openRegister();

  await expect(app.getByText('You have used your 3 free parcels')).toBeVisible();
  await expect(getRegisterButton(app)).toBeHidden();
  await app.getByRole('button', {name: 'See plans'}).click();
  await expect(app.getByRole('heading', {name: 'Plan', exact: true})).toBeVisible();
  await expect(app.getByText('All used')).toBeVisible();
});

test('blocked at the quota, pay, register', async ({app, api, server}) => {
  await app.goto('/register');
  await takePhoto(app);
  await fillRequiredFields(app);
  await Promise.all([api.registerParcel(), api.registerParcel(), api.registerParcel()]);
  await getRegisterButton(app).click();
  await app.getByRole('button', {name: 'See plans'}).click();

  await app.getByRole('button', {name: 'Pay with mobile money'}).click();
  await submitPayment(app);
  await server.advanceClock(5);
  await expect(app.getByRole('heading', {name: 'Pro is active'})).toBeVisible();
  await app.getByRole('button', {name: 'Continue your draft'}).click();

  await expect(app.getByLabel('What is inside')).toHaveValue('Running shoes, 2 pairs');
  await getRegisterButton(app).click();
  await expect(app.getByText('Parcel registered')).toBeVisible();
  expect(await api.get('/me')).toMatchObject({plan: 'pro', quota: {used: 4, limit: 20}});
});

test('a pending payment survives a restart', async ({app}) => {
  await app.goto('/plan/payment?plan=pro');
  await submitPayment(app, UNRESPONSIVE_PHONE);

  await app.goto('/plan');
  await app.getByRole('button', {name: 'View payment'}).click();

  await expect(app.getByText('We sent a payment request to 0700 000 002.')).toBeVisible();
});

test('a declined payment is retried with another number', async ({app, server}) => {
  await app.goto('/plan/payment?plan=business');
  await submitPayment(app, DECLINING_PHONE);
  await server.advanceClock(5);
  await app.getByRole('button', {name: 'Try again'}).click();

  await submitPayment(app);
  await server.advanceClock(5);

  await expect(app.getByRole('heading', {name: 'Business is active'})).toBeVisible();
});

test.describe('on the Business plan', () => {
  test.use({sellerOptions: {plan: 'business'}});

  test('an API key reads the reputation until it is revoked', async ({
    app,
    server,
    seller,
    request,
  }) => {
    await app.goto('/account/api-keys');
    await app.getByRole('button', {name: 'Create a key'}).click();
    await app.getByLabel('Key name').fill('My website');
    await app.getByRole('button', {name: 'Create key'}).click();
    const secret = await app.getByText(/^kbd_/).innerText();
    const getReputation = () =>
      request.get(`${server.url}/reputation/${seller.handle}`, {
        headers: {authorization: `Bearer ${secret}`},
      });
    expect(await (await getReputation()).json()).toMatchObject({handle: seller.handle});

    await app.getByRole('button', {name: 'I have saved it'}).click();
    await app.getByRole('button', {name: 'Revoke My website'}).click();
    await app.getByRole('button', {name: 'Revoke key'}).click();

    await expect(app.getByText('No keys yet')).toBeVisible();
    expect((await getReputation()).status()).toBe(401);
  });
});
