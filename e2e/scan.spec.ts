import {selectAction} from './support/changes';
import {scanQrCode, setPermission} from './support/device';
import {expect, test} from './support/fixtures';

test("a sticker's QR code opens its parcel", async ({app, parcel}) => {
  await app.goto('/');

  await app.getByRole('button', {name: 'Scan sticker'}).click();
  await scanQrCode(app, parcel.publicUrl);

  await expect(app.getByRole('heading', {name: parcel.code})).toBeVisible();
});

test('Scan sticker on a detail confirms the matching sticker', async ({app, parcel}) => {
  await app.goto(`/parcels/${parcel.id}`);

  await selectAction(app, 'Scan sticker');
  await scanQrCode(app, parcel.publicUrl);

  await expect(app.getByText('The sticker matches')).toBeVisible();
});

test('with the camera denied, a typed code opens its parcel', async ({app, parcel}) => {
  await app.goto('/');
  await setPermission(app, 'camera', 'denied');

  await app.getByRole('button', {name: 'Scan sticker'}).click();
  await expect(app.getByText('The camera is off')).toBeVisible();
  await app.getByRole('button', {name: 'Type the code'}).click();
  await app.getByLabel('Parcel code').fill(parcel.code.toLowerCase());
  await app.getByRole('button', {name: 'Find parcel'}).click();

  await expect(app.getByRole('heading', {name: parcel.code})).toBeVisible();
});
