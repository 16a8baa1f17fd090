import {expect, test} from './support/fixtures';
import {waitForStoredText} from './support/storage';

const OFFLINE_BANNER = "Offline — PINs can't be sent";

test('the list and a visited detail open after a restart without a connection', async ({
  app,
  api,
  context,
}) => {
  const parcel = await api.registerParcel({declaredValueTzs: 85_000});
  await app.goto('/');
  await app.getByText(parcel.code).click();
  await waitForStoredText(app, 'getParcel(');

  await context.setOffline(true);
  await app.goto('/');

  await expect(app.getByText(OFFLINE_BANNER)).toBeVisible();
  await app.getByText(parcel.code).click();
  await expect(app.getByText('TSh 85,000')).toBeVisible();
});

test('the list refreshes when the connection returns', async ({app, api, context}) => {
  await app.goto('/');
  await expect(app.getByText('No parcels yet')).toBeVisible();
  await context.setOffline(true);
  await expect(app.getByText(OFFLINE_BANNER)).toBeVisible();
  const parcel = await api.registerParcel();

  await context.setOffline(false);

  await expect(app.getByText(parcel.code)).toBeVisible();
  await expect(app.getByText(OFFLINE_BANNER)).toBeHidden();
});

test('the cached list appears while the server has not answered', async ({app, server, parcel}) => {
  await app.goto('/');
  await waitForStoredText(app, parcel.code);

  await app.route(`${server.url}/**`, () => {});
  await app.reload();

  await expect(app.getByText(parcel.code)).toBeVisible();
});

test('a parcel that was never opened shows its card offline, and completes in place', async ({
  app,
  api,
  context,
}) => {
  const parcel = await api.registerParcel({declaredValueTzs: 85_000});
  await app.goto('/');
  await expect(app.getByText(parcel.code)).toBeVisible();
  await context.setOffline(true);
  // The banner moves the screen down, so it must be there before anything is measured.
  await expect(app.getByText(OFFLINE_BANNER)).toBeVisible();

  await app.getByText(parcel.code).click();

  await expect(app.getByText('The rest needs a connection')).toBeVisible();
  const getHistoryOffset = async () => {
    const titleBox = await app.getByRole('heading', {name: parcel.code}).boundingBox();
    const historyBox = await app.getByText('History', {exact: true}).boundingBox();
    return historyBox.y - titleBox.y;
  };
  const offlineOffset = await getHistoryOffset();

  await context.setOffline(false);

  await expect(app.getByText('TSh 85,000')).toBeVisible();
  expect(await getHistoryOffset()).toBe(offlineOffset);
});
