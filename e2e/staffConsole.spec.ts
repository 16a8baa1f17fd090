import {createDamagedParcel} from './support/evidence';
import {expect, test} from './support/fixtures';
import {closeDispute, releasePhoto, signInReviewer} from './support/reviewer';

test('buyer texts a problem, reviewer releases one photo, only that photo is public, dispute closes, its URL stops working', async ({
  page,
  browser,
  request,
  api,
  server,
}) => {
  const parcel = await createDamagedParcel({api, server, request});
  const photoUrls = parcel.events
    .flatMap(({photoKeys}) => photoKeys)
    .map(key => `${parcel.publicUrl}/photos/${key}`);
  const getPhotoStatuses = () =>
    Promise.all(photoUrls.map(async url => (await request.get(url)).status()));
  const publicPage = await browser.newPage();

  await server.replyBySms(parcel.buyerPhone, `PROBLEM ${parcel.code} The soles are torn`);
  await signInReviewer(page, server);
  await page.getByRole('link', {name: `Review ${parcel.code}`}).click();
  await expect(page.getByText('The soles are torn')).toBeVisible();
  await releasePhoto(page, 'Carrier confirmed pickup, photo 1');

  await publicPage.goto(parcel.publicUrl);
  await expect(publicPage.locator('img')).toHaveCount(1);
  await expect(publicPage.getByAltText('Released photo 1')).toHaveJSProperty('naturalWidth', 800);
  expect(await getPhotoStatuses()).toEqual([404, 200, 404, 404]);

  await closeDispute(page, 'Damaged in transit', 'The box was whole at pickup.');

  await publicPage.reload();
  await expect(publicPage.getByText('Dispute closed')).toBeVisible();
  await expect(publicPage.locator('img')).toHaveCount(0);
  expect(await getPhotoStatuses()).toEqual([404, 404, 404, 404]);
  await server.waitForSms(parcel.buyerPhone, /Outcome: the parcel was damaged in transit/);
  await publicPage.close();
});

test("a reviewer finds a parcel by the buyer's phone, and the photo view is audited", async ({
  page,
  server,
  parcel,
}) => {
  const {username} = await signInReviewer(page, server);

  await page.getByRole('link', {name: 'Parcels'}).click();
  await page.getByLabel('Code, phone or handle').fill(parcel.buyerPhone);
  await page.getByRole('button', {name: 'Search'}).click();
  await page.getByRole('link', {name: parcel.code}).click();
  await expect(page.getByAltText('Registered, photo 1')).not.toHaveJSProperty('naturalWidth', 0);
  await page.getByRole('link', {name: 'Who viewed this'}).click();

  await expect(page.getByRole('row').filter({hasText: username})).toContainText([
    'Viewed photo',
    'Viewed parcel',
  ]);
});

test('after signing out, the console asks for the password', async ({page, server}) => {
  await signInReviewer(page, server);

  await page.getByRole('button', {name: 'Sign out'}).click();
  await page.goto(`${server.url}/staff/audit`);

  await expect(page.getByLabel('Password')).toBeVisible();
});
