import type {Page} from '@playwright/test';
import {pickDate, setPermission} from '../support/device';
import {expect, test} from '../support/fixtures';
import {fillRequiredFields, getRegisterButton, takePhoto} from '../support/registration';

function scrollToEnd(page: Page) {
  return {
    prepare: () =>
      page.getByRole('radiogroup').evaluate(element => {
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
          parent.scrollTop = parent.scrollHeight;
        }
      }),
  };
}

test('form', async ({app, api, capture}) => {
  await api.registerParcel({
    buyerPhone: '+255754111218',
    buyerName: 'Asha',
    carrierPhone: '+255715222442',
  });
  await app.goto('/register');
  await expect(app.getByRole('button', {name: '0754 111 218'})).toBeVisible();
  await capture('01-empty');

  await getRegisterButton(app).click();
  await expect(app.getByText('Add at least one photo')).toBeVisible();
  await capture('02-errors');

  await takePhoto(app);
  await app.getByRole('button', {name: 'Gallery'}).click();
  await fillRequiredFields(app);
  await expect(app.getByRole('button', {name: 'Photo 2, uploaded'})).toBeVisible();
  await capture('03-filled');

  await app.getByRole('button', {name: 'Add carrier, office or ETA'}).click();
  await app.getByRole('button', {name: '0715 222 442'}).click();
  await app
    .getByLabel('Office')
    .fill('Nyegezi bus terminal, Happy Nation Express office number 14');
  await app.getByRole('button', {name: /^ETA/}).click();
  await pickDate(app, '2099-01-11');
  await app.getByLabel('Value', {exact: true}).fill('50,000,000');
  await capture('04-transport', scrollToEnd(app));

  await app.getByRole('button', {name: 'Discard draft'}).click();
  await capture('05-discard');

  await app.reload();
  await expect(app.getByText('Continuing your draft')).toBeVisible();
  await capture('06-resumed');
});

test('connection', async ({app, context, server, capture}) => {
  await app.goto('/register');
  await fillRequiredFields(app);
  await takePhoto(app);
  await expect(app.getByRole('button', {name: 'Photo 1, uploaded'})).toBeVisible();
  await app.route(`${server.url}/media`, route => route.abort());
  await takePhoto(app);
  await expect(app.getByText('A photo did not upload')).toBeVisible();
  await capture('07-upload-failed');

  await getRegisterButton(app).click();
  await expect(app.getByText("Can't reach server")).toBeVisible();
  await capture('08-unreachable');

  await context.setOffline(true);
  await takePhoto(app);
  await expect(app.getByText('2 photos are waiting')).toBeVisible();
  await capture('09-offline');

  await app.route(`${server.url}/media`, () => {});
  await context.setOffline(false);
  await getRegisterButton(app).click();
  await expect(app.getByText('Uploading photo 2 of 3')).toBeVisible();
  await capture('10-submitting');
});

test('slow upload', async ({app, context, capture}) => {
  await app.goto('/register');
  await takePhoto(app);
  await expect(app.getByRole('button', {name: 'Photo 1, uploaded'})).toBeVisible();
  const session = await context.newCDPSession(app);
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 1500,
  });
  await takePhoto(app);
  await expect(app.getByRole('button', {name: /^Photo 2, uploading, [3-9]\d%/})).toBeVisible({
    timeout: 60_000,
  });
  await capture('16-upload-progress');
});

test('camera', async ({app, capture}) => {
  await app.goto('/register');
  await app.getByRole('button', {name: 'Camera'}).click();
  await expect(app.getByRole('button', {name: 'Take photo'})).toBeVisible();
  await capture('11-camera');

  await app.getByRole('button', {name: 'Take photo'}).click();
  await takePhoto(app);
  await app.getByRole('button', {name: 'Photo 2, uploaded'}).click();
  await capture('12-viewer');

  await app.getByRole('dialog').getByRole('button', {name: 'Close'}).click();
  await setPermission(app, 'camera', 'blocked');
  await app.getByRole('button', {name: 'Camera'}).click();
  await expect(app.getByText('Camera access is off')).toBeVisible();
  await capture('13-camera-denied');
});

test('send another over a draft', async ({app, api, capture}) => {
  const parcel = await api.registerParcel();
  await app.goto('/register');
  await takePhoto(app);
  await expect(app.getByRole('button', {name: 'Photo 1, uploaded'})).toBeVisible();
  await app.goto(`/register?copyFromParcelId=${parcel.id}`);
  await expect(app.getByText('Replace your draft?')).toBeVisible();
  await capture('14-replace-draft');
});

test.describe('free plan', () => {
  test.use({sellerOptions: {plan: 'free', parcelCount: 3}});

  test('quota reached', async ({app, capture}) => {
    await app.goto('/register');
    await expect(app.getByText('You have used your 3 free parcels')).toBeVisible();
    await capture('15-quota');
  });
});
