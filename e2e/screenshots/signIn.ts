import {createPhone, expect, test} from '../support/fixtures';

test('phone number', async ({page, server, capture}) => {
  await page.goto('/');
  await expect(page.getByText('Proof of every handover')).toBeVisible();
  await capture('01-phone');

  await page.getByLabel('Your phone number').fill('022 211 0000');
  await page.getByRole('button', {name: 'Send code'}).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('02-phone-error');

  await page.route(`${server.url}/auth/code`, route => route.abort());
  await page.getByLabel('Your phone number').fill('712 345 678');
  await page.getByRole('button', {name: 'Send code'}).click();
  await expect(page.getByText("Can't reach server")).toBeVisible();
  await capture('03-unreachable');
});

test('code', async ({page, server, capture}) => {
  const phone = createPhone();
  await page.goto('/');
  await page.getByLabel('Your phone number').fill(phone);
  await page.getByRole('button', {name: 'Send code'}).click();
  await page.getByLabel('6-digit code').fill('481');
  await capture('04-code');

  const wrongCode = (await server.readPin(phone)) === '000000' ? '111111' : '000000';
  for (const attemptsLeft of [4, 3, 2, 1]) {
    await page.getByLabel('6-digit code').fill(wrongCode);
    await expect(page.getByText(`Attempts left: ${attemptsLeft}`)).toBeVisible();
  }
  await capture('05-code-wrong');

  await page.getByLabel('6-digit code').fill(wrongCode);
  await expect(page.getByText('This number is locked')).toBeVisible();
  await capture('06-code-locked');
});

test('profile setup', async ({page, server, capture}) => {
  const phone = createPhone();
  await page.goto('/');
  await page.getByLabel('Your phone number').fill(phone);
  await page.getByRole('button', {name: 'Send code'}).click();
  await page.getByLabel('6-digit code').fill(await server.readPin(phone));
  await expect(page.getByText('Set up your profile')).toBeVisible();
  await capture('07-profile');

  await page.getByRole('button', {name: 'Save profile'}).click();
  await expect(page.getByText('Choose your city.')).toBeVisible();
  await capture('08-profile-errors');

  await page.getByLabel('Name or shop name').fill('Zawadi Crafts');
  await page.getByRole('button', {name: 'Home city'}).click();
  await expect(page.getByRole('button', {name: 'Karatu'})).toBeVisible();
  await capture('09-city');

  await page.getByRole('searchbox').fill('kari');
  await capture('10-city-search');

  await page.getByRole('button', {name: 'Dar es Salaam'}).click();
  await page.getByRole('button', {name: 'Save profile'}).click();
  await expect(page.getByText('Your page is ready')).toBeVisible();
  await capture('11-profile-saved');
});

test('seller cannot be loaded', async ({app, server, capture}) => {
  await app.route(`${server.url}/me`, route => route.abort());
  await app.goto('/');
  await expect(app.getByText("Can't reach server")).toBeVisible();
  await capture('12-startup-unreachable');
});
