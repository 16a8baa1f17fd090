import {answerQuestion} from './support/changes';
import {getDeviceLog, tapNotification} from './support/device';
import {expect, test} from './support/fixtures';

async function createDeniedParcel({api, server}) {
  const parcel = await api.registerParcel();
  await api.post(`/parcels/${parcel.id}/cancel-request`);
  await answerQuestion(server, parcel, 'NO');
  return parcel;
}

test('tapping an item opens its parcel and marks it read', async ({app, api, server}) => {
  const parcel = await createDeniedParcel({api, server});
  await app.goto('/inbox');

  await app.getByRole('button', {name: 'Unread, Buyer said no'}).click();

  await expect(app.getByRole('heading', {name: parcel.code})).toBeVisible();
  await app.getByRole('button', {name: 'Back'}).click();
  await expect(app.getByRole('button', {name: /^Buyer said no/})).toBeVisible();
  await expect.poll(async () => (await api.get('/me')).unreadNotificationCount).toBe(0);
});

test('marking all read clears the bell', async ({app, api, server}) => {
  await createDeniedParcel({api, server});
  await createDeniedParcel({api, server});
  await app.goto('/');
  await app.getByRole('button', {name: '2 unread'}).click();

  await app.getByRole('button', {name: 'Mark all read'}).click();

  await expect(app.getByRole('button', {name: 'Mark all read'})).toBeHidden();
  await app.getByRole('tab', {name: 'Parcels'}).click();
  await expect(app.getByRole('button', {name: 'Notifications', exact: true})).toBeVisible();
});

test('a reply raises one local notification, which opens the parcel', async ({
  app,
  api,
  server,
}) => {
  await createDeniedParcel({api, server});
  const parcel = await api.registerParcel();
  await api.post(`/parcels/${parcel.id}/cancel-request`);
  const firstPoll = app.waitForResponse(/notifications\/updates\?afterId/);
  await app.goto(`/parcels/${parcel.id}`);
  await firstPoll;

  await answerQuestion(server, parcel, 'YES');
  await expect(app.getByRole('heading', {name: 'Cancelled by agreement'})).toBeVisible();
  await app.getByRole('button', {name: 'Back'}).click();
  await tapNotification(app, 'Buyer agreed to cancel');

  await expect(app.getByRole('heading', {name: parcel.code})).toBeVisible();
  expect((await getDeviceLog(app)).notifications).toMatchObject([
    {body: `${parcel.code} is cancelled.`},
  ]);
});
