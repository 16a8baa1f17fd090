import {act, fireEvent, screen} from '@testing-library/react-native';
import {createSeller} from '../../../test/fixtures';
import {createInboxItem, createInboxPage} from '../../../test/inboxFixtures';
import {pressButton} from '../../../test/interactions';
import {failWithNetworkError, renderApp} from '../../../test/renderApp';

const newerItem = createInboxItem({id: 8, kind: 'plan_activated'});
const olderItem = createInboxItem({id: 7, kind: 'pin_expired'});

function renderInbox(responses = {}, options = {}) {
  return renderApp({
    initialUrl: '/inbox',
    responses: {
      'GET /me': createSeller({unreadNotificationCount: 2}),
      'GET /notifications': createInboxPage([newerItem, olderItem]),
      'GET /notifications/updates': {items: [], latestId: 8, unreadCount: 2},
      ...responses,
    },
    ...options,
  });
}

test('tapping an item marks it read and opens its target', async () => {
  const app = await renderInbox({'POST /notifications/:id/read': {unreadCount: 1}});

  await pressButton(/Pro is active/);

  expect(await screen.findByRole('tab', {name: 'Plan', selected: true})).toBeOnTheScreen();
  expect(app.getRequests('POST /notifications/:id/read')).toMatchObject([
    {path: '/notifications/8/read'},
  ]);
});

test('marking all read names the newest item on screen', async () => {
  const app = await renderInbox({'POST /notifications/read-all': {unreadCount: 0}});

  await pressButton('Mark all read');

  expect(screen.queryAllByRole('button', {name: /^Unread/})).toEqual([]);
  expect(app.getRequests('POST /notifications/read-all')).toMatchObject([{body: {throughId: 8}}]);
});

test('items stay unread when marking them fails', async () => {
  await renderInbox({'POST /notifications/read-all': failWithNetworkError});

  await pressButton('Mark all read');

  await screen.findByText(/Can't reach server/);
  expect(screen.getAllByRole('button', {name: /^Unread/})).toHaveLength(2);
});

test('returning to the tab shows an item that arrived since the last poll', async () => {
  const app = await renderInbox();
  await screen.findByText('PIN expired');
  await act(async () => fireEvent.press(screen.getByRole('tab', {name: 'Parcels'})));
  const item = createInboxItem({id: 9, kind: 'quota_warning'});
  app.setResponse('GET /notifications/updates', {items: [item], latestId: 9, unreadCount: 3});
  app.setResponse('GET /notifications', createInboxPage([item, newerItem, olderItem]));

  await act(async () => fireEvent.press(screen.getByRole('tab', {name: 'Inbox'})));

  expect(await screen.findByText('1 free parcel left')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  await renderInbox({
    'GET /notifications': ({query}) =>
      query.cursor === '8' ? createInboxPage([olderItem]) : createInboxPage([newerItem], '8'),
  });
  await screen.findByText('Pro is active');

  fireEvent(screen.getByTestId('inbox-list'), 'endReached');

  expect(await screen.findByText('PIN expired')).toBeOnTheScreen();
});

test('an item of a kind that this version lacks is left out', async () => {
  await renderInbox({
    'GET /notifications': createInboxPage([{...newerItem, kind: 'future_kind'}, olderItem]),
  });

  expect(await screen.findAllByRole('button', {name: /^Unread/})).toHaveLength(1);
});

test('the inbox opens from the cache after a restart without a connection', async () => {
  const {closeApp, phone} = await renderInbox();
  await screen.findByText('PIN expired');
  await closeApp();

  await renderInbox({'GET /notifications': failWithNetworkError}, {phone});

  expect(await screen.findByText('PIN expired')).toBeOnTheScreen();
});
