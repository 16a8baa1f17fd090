import {expect, test} from './support/fixtures';
import {confirmHandover} from './support/handover';

test.use({javaScriptEnabled: false});

test('acceptance check 10: a logged-out browser sees the status and events without phone numbers', async ({
  page,
  api,
  server,
}) => {
  const parcel = await api.registerParcel({
    buyerPhone: '0754 111 218',
    carrierPhone: '0713 333 560',
  });
  await confirmHandover({api, server}, parcel, 'pickup');

  await page.goto(parcel.publicUrl);

  await expect(page.getByRole('heading', {level: 1})).toHaveText('In transit');
  await expect(page.getByRole('listitem').filter({has: page.locator('time')})).toContainText([
    'Carrier confirmed pickup',
    'Registered',
  ]);
  expect(await page.content()).not.toMatch(/754 ?111 ?218|713 ?333 ?560|•••/);
});

test('a lookup works without JavaScript, and keeps a mistyped code', async ({
  page,
  api,
  server,
}) => {
  const {code} = await api.registerParcel();
  const field = page.getByLabel('Parcel code');
  await page.goto(server.url);

  await field.fill(code.slice(0, 6));
  await field.press('Enter');
  await expect(field).toHaveValue(code.slice(0, 6));
  await expect(field).toHaveAccessibleDescription(/This code is too short/);

  await field.fill(code.toLowerCase().replace('-', ' '));
  await page.getByRole('button', {name: 'Check parcel'}).click();
  await expect(page.getByText('This parcel has not been handed over yet.')).toBeVisible();
});

test('the chosen language follows the link from a parcel to its seller', async ({
  page,
  seller,
  parcel,
}) => {
  await page.goto(parcel.publicUrl);

  await page.getByRole('link', {name: 'Kiswahili'}).click();
  await page.getByRole('link', {name: `@${seller.handle}`}).click();

  await expect(page.getByRole('heading', {name: 'Maana ya beji'})).toBeVisible();
});

test('the parcel and seller pages each load styled in one request', async ({
  page,
  server,
  seller,
  parcel,
}) => {
  const expectedUrls = [parcel.publicUrl, `${server.url}/s/${seller.handle}`];
  const requestedUrls = [];
  page.on('request', request => requestedUrls.push(request.url()));

  for (const url of expectedUrls) {
    await page.goto(url);
    await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(248, 250, 252)');
  }

  expect(requestedUrls).toEqual(expectedUrls);
});
