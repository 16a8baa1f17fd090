import {createPhone, expect, test} from './support/fixtures';
import {getWrongPin} from './support/handover';
import {readStorage, waitForStoredText} from './support/storage';

async function requestCode(page, phone) {
  await page.goto('/');
  await page.getByLabel('Your phone number').fill(phone);
  await page.getByRole('button', {name: 'Send code'}).click();
}

test('a new seller signs up, sets up a profile and stays signed in', async ({page, server}) => {
  const phone = createPhone();
  const handle = `zawadi-${phone.slice(-7)}`;
  await requestCode(page, phone);
  await page.getByLabel('6-digit code').fill(await server.readPin(phone));

  await page.getByLabel('Name or shop name').fill('Zawadi Crafts');
  await page.getByLabel('Handle').fill(handle);
  await page.getByRole('button', {name: 'Home city'}).click();
  await page.getByRole('searchbox').fill('bongo');
  await page.getByRole('button', {name: 'Dar es Salaam'}).click();
  await page.getByRole('button', {name: 'Save profile'}).click();
  await expect(page.getByRole('link')).toContainText(`/s/${handle}`);
  await page.getByRole('button', {name: 'Go to parcels'}).click();
  await expect(page.getByText('No parcels yet')).toBeVisible();

  await page.reload();
  await expect(page.getByText('No parcels yet')).toBeVisible();
});

test('five wrong codes lock the number for 15 minutes', async ({page, server}) => {
  const phone = createPhone();
  await requestCode(page, phone);
  const wrongCode = getWrongPin(await server.readPin(phone));

  for (const attemptsLeft of [4, 3, 2, 1]) {
    await page.getByLabel('6-digit code').fill(wrongCode);
    await expect(page.getByRole('alert')).toHaveText(`Wrong code. Attempts left: ${attemptsLeft}.`);
  }
  await page.getByLabel('6-digit code').fill(wrongCode);

  await expect(page.getByRole('alert')).toHaveText('Too many wrong codes. Try again in 15 min.');
  await expect(page.getByLabel('6-digit code')).not.toBeEditable();
});

test('a lost refresh response signs nobody out', async ({app, server}) => {
  const refreshUrl = `${server.url}/auth/refresh`;
  await app.route(refreshUrl, async route => {
    await route.fetch();
    await route.abort();
  });
  await app.goto('/account');
  await expect(app.getByText("Can't reach server")).toBeVisible();

  await app.unroute(refreshUrl);
  await app.getByRole('button', {name: 'Try again'}).click();

  await expect(app.getByText('Neema Fashion')).toBeVisible();
});

test("signing out leaves none of the seller's data on the phone", async ({app, seller, parcel}) => {
  await app.goto('/register');
  await app.getByLabel('What is inside').fill('Kitenge dresses');
  await waitForStoredText(app, 'Kitenge dresses');
  await waitForStoredText(app, parcel.code);

  await app.goto('/account');
  await app.getByRole('button', {name: 'Sign out'}).click();
  await app.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();

  await expect(app.getByText('Proof of every handover')).toBeVisible();
  await expect
    .poll(() => readStorage(app))
    .not.toMatch(new RegExp(`Kitenge dresses|${parcel.code}|${seller.handle}|refreshToken`));
});

test('signing out revokes the refresh token', async ({app, api, server}) => {
  await app.goto('/account');
  await app.getByRole('button', {name: 'Sign out'}).click();
  const signOutResponse = app.waitForResponse(`${server.url}/auth/sign-out`);
  await app.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();
  const {refreshToken} = (await signOutResponse).request().postDataJSON();

  await expect(api.post('/auth/refresh', {refreshToken})).rejects.toThrow('401');
});
