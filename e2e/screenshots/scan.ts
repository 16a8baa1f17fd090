import {scanQrCode, setPermission} from '../support/device';
import {expect, test} from '../support/fixtures';

const STICKER_URL = 'https://kabidhi.example/p/MWZ-7K4Q';

test('lookup', async ({app, context, capture}) => {
  await app.goto('/scan');
  await expect(app.getByTestId('qr-scanner')).toBeVisible();
  await capture('01-viewfinder');

  await scanQrCode(app, 'https://example.com/menu');
  await expect(app.getByText('Not a Kabidhi sticker')).toBeVisible();
  await capture('02-foreign');

  await app.getByRole('button', {name: 'Scan again'}).click();
  await scanQrCode(app, STICKER_URL);
  await expect(app.getByText('Not one of your parcels')).toBeVisible();
  await capture('03-another-seller');

  await app.getByRole('button', {name: 'Scan again'}).click();
  await context.setOffline(true);
  await scanQrCode(app, STICKER_URL);
  await expect(app.getByText("Couldn't look it up")).toBeVisible();
  await capture('04-unreachable');
});

test('check against a parcel', async ({app, capture}) => {
  await app.goto('/scan?expectedCode=MWZ-7K4Q');
  await scanQrCode(app, 'https://kabidhi.example/p/ARU-H3XD');
  await expect(app.getByText("The sticker doesn't match")).toBeVisible();
  await capture('05-mismatch');

  await app.getByRole('button', {name: 'Scan again'}).click();
  await scanQrCode(app, STICKER_URL);
  await expect(app.getByText('The sticker matches')).toBeVisible();
  await capture('06-match');
});

test('camera blocked', async ({app, capture}) => {
  await app.goto('/');
  await setPermission(app, 'camera', 'blocked');
  await app.goto('/scan');
  await expect(app.getByText('The camera is off')).toBeVisible();
  await capture('07-camera-blocked');

  await app.getByRole('button', {name: 'Type the code'}).click();
  await app.getByLabel('Parcel code').fill('MWZ-7K');
  await app.getByRole('button', {name: 'Find parcel'}).click();
  await expect(app.getByRole('alert')).toBeVisible();
  await capture('08-code-error');
});
