import {expect, test} from '../support/fixtures';

async function overrideSeller(page, server, overrides) {
  await page.route(`${server.url}/me`, async route => {
    const response = await route.fetch();
    await route.fulfill({response, json: {...(await response.json()), ...overrides}});
  });
}

test('account', async ({app, server, capture}) => {
  await overrideSeller(app, server, {
    confirmedDeliveries: 17,
    damagedDeliveries: 1,
    deliveriesToTrusted: 3,
  });
  await app.goto('/account');
  await expect(app.getByText('Neema Fashion')).toBeVisible();
  await capture('01-top');
  await capture('02-bottom', {
    prepare: () => app.getByText(/062\d \d{3} \d{3}/).scrollIntoViewIfNeeded(),
  });

  await app.getByRole('button', {name: 'SMS language'}).click();
  await capture('03-sms-language');

  await app.getByRole('button', {name: 'Close'}).click();
  await app.getByRole('button', {name: 'Sign out'}).click();
  await capture('04-sign-out');
});

test('longest values, offline', async ({app, server, context, capture}) => {
  await overrideSeller(app, server, {
    displayName: 'Mwanamvua Wamwanamwinyi Wholesale Kitenge and Khanga Centre',
    handle: 'mwanamvua-wamwanamwinyi-kanga1',
    publicUrl: 'https://kabidhi.example/s/mwanamvua-wamwanamwinyi-kanga1',
    trusted: true,
    confirmedDeliveries: 1284,
    deliveriesToTrusted: 0,
    verification: 'verified',
  });
  await app.goto('/account');
  await expect(app.getByText('You are a Trusted seller')).toBeVisible();
  await context.setOffline(true);
  await capture('05-trusted-offline');
});

test('edit profile', async ({app, server, capture}) => {
  const otherSeller = await server.createSeller();
  await app.goto('/account/profile');
  await app.getByLabel('Handle').fill(otherSeller.handle);
  await app.getByRole('button', {name: 'Save profile'}).click();
  await expect(app.getByText('This handle is taken')).toBeVisible();
  await capture('06-handle-taken');

  await app.getByRole('button', {name: 'Back'}).click();
  await capture('07-discard');
});

test('crash', async ({app, server, capture}) => {
  await overrideSeller(app, server, {phone: null});
  await app.goto('/account');
  await expect(app.getByText('Kabidhi ran into a problem')).toBeVisible();
  await capture('08-crash');
});

test('tab bar with unread notifications', async ({app, server, capture}) => {
  await overrideSeller(app, server, {unreadNotificationCount: 2});
  await app.goto('/');
  await expect(app.getByText('No parcels yet')).toBeVisible();
  await capture('09-tab-bar');
});
