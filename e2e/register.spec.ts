import type {ParcelPage} from '../src/services/generatedApi';
import {DAY_SECONDS} from './support/clock';
import {getDeviceLog, pickDate, setPermission} from './support/device';
import {expect, test} from './support/fixtures';
import {fillRequiredFields, getRegisterButton, takePhoto} from './support/registration';
import type {SellerApi} from './support/sellerApi';
import {waitForStoredText} from './support/storage';

async function listParcels(api: SellerApi) {
  const {items} = await api.get<ParcelPage>('/parcels');
  return Promise.all(items.map(({id}) => api.getParcel(id)));
}

test('acceptance check 12: a buyer phone used before is suggested for "07"', async ({app, api}) => {
  await api.registerParcel({
    buyerPhone: '+255754111218',
    buyerName: 'Asha',
    carrierPhone: '+255682222907',
  });
  await app.goto('/register');

  await app.getByLabel("Buyer's phone").fill('07');

  const suggestions = app.getByRole('group', {name: 'Recent contacts'}).getByRole('button');
  await expect(suggestions).toHaveText([/0754 111 218.*Asha/]);
});

test('registering a parcel with every field leads to its sticker', async ({app, api}) => {
  await app.goto('/register');
  await takePhoto(app);
  await app.getByRole('button', {name: 'Gallery'}).click();
  await fillRequiredFields(app);
  await app.getByLabel("Buyer's name").fill('Asha');
  await app.getByRole('button', {name: 'Add carrier, office or ETA'}).click();
  await app.getByLabel("Carrier's phone").fill('+255 (0) 713-333-560');
  await app.getByLabel('Office').fill('Nyegezi');
  await app.getByRole('button', {name: /^ETA/}).click();
  await pickDate(app, '2099-01-11');

  await getRegisterButton(app).click();

  await expect(app.getByText('Parcel registered')).toBeVisible();
  const parcels = await listParcels(api);
  expect(parcels).toMatchObject([
    {
      description: 'Running shoes, 2 pairs',
      photoKeys: [expect.any(String), expect.any(String)],
      buyerPhone: '+255754111218',
      buyerName: 'Asha',
      declaredValueTzs: 145_000,
      destinationCity: 'Mwanza',
      carrierPhone: '+255713333560',
      office: 'Nyegezi',
      etaDate: '2099-01-11',
    },
  ]);
  await expect(app.getByRole('img', {name: `parcel ${parcels[0]?.code}`})).toBeVisible();
});

test('a registration continues after going offline and a restart, with nothing retyped', async ({
  app,
  api,
  context,
}) => {
  await app.goto('/register');
  await fillRequiredFields(app);
  await context.setOffline(true);
  await takePhoto(app);
  await waitForStoredText(app, '.jpg');

  await app.reload();
  await expect(app.getByText('1 photo is waiting for a connection')).toBeVisible();
  await context.setOffline(false);
  await getRegisterButton(app).click();

  await expect(app.getByText('Parcel registered')).toBeVisible();
  expect(await listParcels(api)).toMatchObject([
    {
      description: 'Running shoes, 2 pairs',
      photoKeys: [expect.any(String)],
      buyerPhone: '+255754111218',
      declaredValueTzs: 145_000,
      destinationCity: 'Mwanza',
    },
  ]);
});

test.describe('with one free parcel left', () => {
  test.use({sellerOptions: {plan: 'free', parcelCount: 2}});

  test('repeating a registration whose response was lost creates no duplicate', async ({
    app,
    api,
    server,
  }) => {
    await app.goto('/register');
    await takePhoto(app);
    await fillRequiredFields(app);
    await app.route(`${server.url}/parcels`, async route => {
      await route.fetch();
      await route.abort();
    });
    await getRegisterButton(app).click();
    await expect(app.getByText("Can't reach server")).toBeVisible();
    await app.unroute(`${server.url}/parcels`);

    await getRegisterButton(app).click();

    await expect(app.getByText('Parcel registered')).toBeVisible();
    expect(await listParcels(api)).toHaveLength(3);
  });
});

test('a failed upload succeeds when its photo is tapped', async ({app, server}) => {
  await app.goto('/register');
  await app.route(`${server.url}/media`, route => route.abort(), {times: 1});
  await takePhoto(app);

  await app.getByRole('button', {name: 'Photo 1, upload failed'}).click();

  await expect(app.getByRole('button', {name: 'Photo 1, uploaded'})).toBeVisible();
});

test('a draft registers after the server has deleted its week-old upload', async ({
  app,
  server,
}) => {
  await app.goto('/register');
  await takePhoto(app);
  await fillRequiredFields(app);
  await expect(app.getByRole('button', {name: 'Photo 1, uploaded'})).toBeVisible();
  await server.advanceClock(8 * DAY_SECONDS);
  const secondUpload = app.waitForRequest(`${server.url}/media`);

  await getRegisterButton(app).click();

  await secondUpload;
  await expect(app.getByText('Parcel registered')).toBeVisible();
});

test('a photo crosses the network once, from the camera to the list', async ({app}) => {
  const mediaRequests: string[] = [];
  app.on('request', request => {
    const {pathname} = new URL(request.url());
    if (pathname.startsWith('/media')) mediaRequests.push(`${request.method()} ${pathname}`);
  });
  await app.goto('/register');
  await takePhoto(app);
  await fillRequiredFields(app);
  await getRegisterButton(app).click();
  await expect(app.getByText('Parcel registered')).toBeVisible();

  await app.getByRole('button', {name: 'Close'}).click();

  await expect(app.getByTestId('photo-image')).toBeVisible();
  expect(mediaRequests).toEqual(['POST /media']);
});

test.describe('with the camera denied', () => {
  test.beforeEach(async ({app}) => {
    await app.goto('/register');
    await setPermission(app, 'camera', 'blocked');
    await app.getByRole('button', {name: 'Camera'}).click();
  });

  test('a photo comes from the gallery', async ({app}) => {
    await app.getByRole('button', {name: 'Choose from gallery'}).click();

    await expect(app.getByRole('button', {name: 'Photo 1, uploaded'})).toBeVisible();
  });

  test('the system settings are one tap away', async ({app}) => {
    await app.getByRole('button', {name: 'Open settings'}).click();

    await expect.poll(() => getDeviceLog(app)).toMatchObject({settingsOpenCount: 1});
  });
});
