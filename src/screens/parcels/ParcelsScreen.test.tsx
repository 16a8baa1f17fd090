import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {createParcel, createParcelPage, createSeller} from '../../../test/fixtures';
import {enterText, pressButton, pullToRefresh, runAndRender} from '../../../test/interactions';
import {failWithNetworkError, renderApp, respondWithError} from '../../../test/renderApp';

const SHOES = createParcel({id: 'shoes', code: 'MWZ-7K4Q'});
const DRESSES = createParcel({
  id: 'dresses',
  code: 'ARU-H3XD',
  status: 'delivered',
  condition: 'intact',
  custodyState: 'with_buyer',
  lastEventType: 'collection_confirmed',
});

function renderParcels(respondWithPage, responses = {}) {
  return renderApp({responses: {'GET /parcels': respondWithPage, ...responses}});
}

test('a card shows the code, status, masked buyer phone and last event', async () => {
  await renderParcels(createParcelPage([DRESSES]));

  expect(await screen.findByRole('button', {name: /^ARU-H3XD, Delivered/})).toHaveTextContent(
    /Mwanza · 0754 ••• 218.*Buyer collected it intact/,
  );
});

test('a card that needs attention names the reason', async () => {
  await renderParcels(createParcelPage([createParcel({attentionReason: 'past_eta'})]));

  expect(await screen.findByText('Past its ETA')).toBeOnTheScreen();
});

test('the header shows the plan, the quota left and the unread count', async () => {
  await renderParcels(createParcelPage([SHOES]), {
    'GET /me': createSeller({unreadNotificationCount: 2}),
  });

  expect(await screen.findByText('Pro · 14 of 20 left this month')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Notifications, 2 unread'})).toBeOnTheScreen();
});

test('a seller without parcels is offered registration', async () => {
  await renderParcels(createParcelPage([]));

  expect(await screen.findByText('No parcels yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Register a parcel'})).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const {setResponse} = await renderParcels(respondWithError(500, 'internal_error'));
  await screen.findByText('Something went wrong');
  setResponse('GET /parcels', createParcelPage([SHOES]));

  await pressButton('Try again');

  expect(await screen.findByText('MWZ-7K4Q')).toBeOnTheScreen();
});

test('the end of the list loads the page at nextCursor', async () => {
  await renderParcels(({query}) =>
    query.cursor === '41' ? createParcelPage([DRESSES]) : createParcelPage([SHOES], '41'),
  );
  await screen.findByText('MWZ-7K4Q');

  fireEvent(screen.getByTestId('parcel-list'), 'endReached');

  expect(await screen.findByText('ARU-H3XD')).toBeOnTheScreen();
});

test('a failed next page keeps the loaded parcels and offers a retry', async () => {
  await renderParcels(({query}) =>
    query.cursor ? failWithNetworkError() : createParcelPage([SHOES], '41'),
  );
  await screen.findByText('MWZ-7K4Q');

  fireEvent(screen.getByTestId('parcel-list'), 'endReached');

  expect(await screen.findByText("More parcels didn't load.")).toBeOnTheScreen();
  expect(screen.getByText('MWZ-7K4Q')).toBeOnTheScreen();
});

test('pull to refresh shows a new parcel', async () => {
  const {setResponse} = await renderParcels(createParcelPage([SHOES]));
  await screen.findByText('MWZ-7K4Q');
  setResponse('GET /parcels', createParcelPage([DRESSES, SHOES]));

  await pullToRefresh('parcel-list');

  expect(await screen.findByText('ARU-H3XD')).toBeOnTheScreen();
});

test('pull to refresh leaves no stale card on a deep page', async () => {
  const respondWithPages =
    lastParcel =>
    ({query: {cursor = 'first'}}) =>
      ({
        first: createParcelPage([SHOES], 'second'),
        second: createParcelPage([DRESSES], 'third'),
        third: createParcelPage([createParcel({id: 'bag', code: 'MBY-4RTC', ...lastParcel})]),
      })[cursor];
  const reachEnd = () =>
    runAndRender(() => fireEvent(screen.getByTestId('parcel-list'), 'endReached'));
  const {setResponse} = await renderParcels(respondWithPages({status: 'registered'}));
  await reachEnd();
  await screen.findByText('ARU-H3XD');
  await reachEnd();
  await screen.findByText('MBY-4RTC');
  setResponse('GET /parcels', respondWithPages({status: 'cancelled'}));

  await pullToRefresh('parcel-list');
  await reachEnd();

  expect(await screen.findByRole('button', {name: /^MBY-4RTC, Cancelled/})).toBeOnTheScreen();
});

test('a failed pull to refresh names the cause and keeps the list', async () => {
  const {setResponse} = await renderParcels(createParcelPage([SHOES]));
  await screen.findByText('MWZ-7K4Q');
  setResponse('GET /parcels', failWithNetworkError);

  await pullToRefresh('parcel-list');

  expect(screen.getByText(/^Can't reach server/)).toBeOnTheScreen();
  expect(screen.getByText('MWZ-7K4Q')).toBeOnTheScreen();
});

test('a new search clears the status filter', async () => {
  await renderParcels(createParcelPage([SHOES, DRESSES]));
  await userEvent.press(await screen.findByRole('radio', {name: 'Delivered, 1'}));

  await enterText('Search by code', 'MWZ');

  expect(await screen.findByRole('radio', {name: 'All, 2'})).toBeChecked();
});

test('without a connection, a filter applies to the cached parcels', async () => {
  const {setResponse} = await renderParcels(createParcelPage([SHOES, DRESSES]));
  await screen.findByText('MWZ-7K4Q');
  setResponse('GET /parcels', failWithNetworkError);

  await userEvent.press(screen.getByRole('radio', {name: 'Delivered, 1'}));

  await screen.findByText("More parcels didn't load.");
  expect(screen.getByText('ARU-H3XD')).toBeOnTheScreen();
  expect(screen.queryByText('MWZ-7K4Q')).not.toBeOnTheScreen();
});
