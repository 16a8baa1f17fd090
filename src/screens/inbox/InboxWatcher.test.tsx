import {act, screen, waitFor} from '@testing-library/react-native';
import {createParcel, createSeller, PARCEL_ID} from '../../../test/fixtures';
import {createInboxItem} from '../../../test/inboxFixtures';
import {renderApp} from '../../../test/renderApp';

const UPDATES_ROUTE = 'GET /notifications/updates';

/** Answers as the server does for an inbox that holds `items`, newest first. */
function respondWithUpdates(items) {
  return ({query}) => ({
    items: items.filter(({id}) => id > Number(query.afterId)),
    latestId: items[0].id,
    unreadCount: items.filter(({read}) => !read).length,
  });
}

const oldItem = createInboxItem({id: 4, kind: 'pin_expired'});
const newItem = createInboxItem({id: 5});

function waitForPosition(app, afterId) {
  return waitFor(() =>
    expect(app.getRequests(UPDATES_ROUTE).at(-1)?.query).toEqual({afterId: String(afterId)}),
  );
}

async function startApp(items, options = {}) {
  const app = await renderApp({
    responses: {[UPDATES_ROUTE]: respondWithUpdates(items), 'GET /parcels/:id': createParcel()},
    ...options,
  });
  await waitForPosition(app, items[0].id);
  return app;
}

/** Reconnecting polls at once, without the wait for the interval. */
async function deliverItem(app, item) {
  app.setResponse(UPDATES_ROUTE, respondWithUpdates([item, oldItem]));
  await act(async () => app.controls.setOnline(false));
  await act(async () => app.controls.setOnline(true));
  await waitForPosition(app, item.id);
}

test('items from before the first sign-in raise no notification', async () => {
  const app = await startApp([newItem, oldItem]);

  expect(app.controls.log.notifications).toEqual([]);
});

test('a new item raises one notification, and none again after a restart', async () => {
  const app = await startApp([oldItem]);
  await deliverItem(app, newItem);
  await app.closeApp();

  await startApp([newItem, oldItem], {phone: app.phone});

  expect(app.controls.log.notifications).toEqual([
    {
      id: '5',
      title: 'Buyer said no to cancelling',
      body: 'MWZ-7K4Q goes ahead.',
      target: `kabidhi://parcels/${PARCEL_ID}`,
      channelName: 'Inbox',
    },
  ]);
});

test('an item that was read on another phone raises no notification', async () => {
  const app = await startApp([oldItem]);

  await deliverItem(app, {...newItem, read: true});

  expect(app.controls.log.notifications).toEqual([]);
});

test('without permission a new item still reaches the bell', async () => {
  const app = await startApp([oldItem]);
  app.controls.setPermission('notifications', 'blocked');
  app.setResponse('GET /me', createSeller({unreadNotificationCount: 2}));

  await deliverItem(app, newItem);

  expect(await screen.findByRole('button', {name: 'Notifications, 2 unread'})).toBeOnTheScreen();
  expect(app.controls.log.notifications).toEqual([]);
});

test('a tap that starts the app opens the target and marks the item read', async () => {
  const firstRun = await startApp([oldItem]);
  await deliverItem(firstRun, newItem);
  await firstRun.closeApp();

  firstRun.controls.tapNotification('Buyer said no to cancelling');
  const app = await startApp([newItem, oldItem], {phone: firstRun.phone});

  expect(await screen.findByRole('heading', {name: 'MWZ-7K4Q'})).toBeOnTheScreen();
  expect(app.getRequests('POST /notifications/5/read')).toHaveLength(1);
});

test('a tap over another screen returns to the target tab', async () => {
  const app = await startApp([oldItem], {initialUrl: `/parcels/${PARCEL_ID}`});
  await deliverItem(app, createInboxItem({id: 5, kind: 'plan_activated'}));

  await act(async () => app.controls.tapNotification('Pro is active'));

  expect(await screen.findByRole('tab', {name: 'Plan', selected: true})).toBeOnTheScreen();
  expect(screen.queryByText('MWZ-7K4Q', {includeHiddenElements: true})).toBeNull();
});
