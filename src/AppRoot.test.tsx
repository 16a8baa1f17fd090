import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {createParcel, createSeller, PARCEL_ID} from '../test/fixtures';
import {pressButton} from '../test/interactions';
import {failWithNetworkError, renderApp} from '../test/renderApp';
import {parcelsApi} from './services/parcelsApi';

const OFFLINE_BANNER = "Offline — PINs can't be sent";

function returnToForeground() {
  return act(async () =>
    AppState.addEventListener.mock.calls
      .filter(([eventName]) => eventName === 'change')
      .forEach(([, listener]) => listener('active')),
  );
}

beforeEach(() => AppState.addEventListener.mockClear());

test('shows the offline banner until the connection returns', async () => {
  const {controls} = await renderApp();

  await act(async () => controls.setOnline(false));
  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();

  await act(async () => controls.setOnline(true));
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

test('refreshes the seller on reconnect', async () => {
  const app = await renderApp({initialUrl: '/account'});
  await screen.findByText('Neema Fashion');
  await act(async () => app.controls.setOnline(false));

  app.setResponse('GET /me', createSeller({displayName: 'Neema Shoes'}));
  await act(async () => app.controls.setOnline(true));

  expect(await screen.findByText('Neema Shoes')).toBeOnTheScreen();
});

test('refreshes the seller on return to the foreground', async () => {
  const app = await renderApp({initialUrl: '/account'});
  await screen.findByText('Neema Fashion');

  app.setResponse('GET /me', createSeller({displayName: 'Neema Shoes'}));
  await returnToForeground();

  expect(await screen.findByText('Neema Shoes')).toBeOnTheScreen();
});

test('keeps the cached details of closed screens on return to the foreground', async () => {
  const {store} = await renderApp({responses: {'GET /parcels/:id': createParcel()}});
  const {getParcel} = parcelsApi.endpoints;
  await act(async () => {
    const request = store.dispatch(getParcel.initiate({id: PARCEL_ID}));
    await request;
    request.unsubscribe();
  });

  await returnToForeground();

  expect(getParcel.select({id: PARCEL_ID})(store.getState()).data.code).toBe('MWZ-7K4Q');
});

test('offers a retry when the seller cannot be loaded', async () => {
  const app = await renderApp({responses: {'GET /me': failWithNetworkError}});
  await screen.findByText("Can't reach server");

  app.setResponse('GET /me', createSeller());
  await pressButton('Try again');

  expect(await screen.findByRole('tab', {name: 'Parcels'})).toBeOnTheScreen();
});

test('reports a render error, and recovers from the crash screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderApp({
    initialUrl: '/account',
    responses: {'GET /me': createSeller({phone: null})},
  });
  await screen.findByText('Kabidhi ran into a problem');
  expect(app.controls.log.reportedErrors).toEqual(['TypeError']);

  app.setResponse('GET /me', createSeller());
  await pressButton('Reopen Kabidhi');

  expect(await screen.findByText('Neema Fashion')).toBeOnTheScreen();
  consoleError.mockRestore();
});
