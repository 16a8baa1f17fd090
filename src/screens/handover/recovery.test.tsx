import {act, screen} from '@testing-library/react-native';
import {PARCEL_ID} from '../../../test/fixtures';
import {
  addPhoto,
  CONFIRM,
  confirmPickup,
  createChallenge,
  GET_PARCEL,
  PICKED_UP_PARCEL,
  REGISTERED_PARCEL,
  renderHandover,
  SEND,
  typePin,
} from '../../../test/handover';
import {doubleTapButton, enterText, pressButton} from '../../../test/interactions';
import {failWithNetworkError, respondWithError} from '../../../test/renderApp';

const DETAIL_URL = `/parcels/${PARCEL_ID}`;

function listAttemptIds(app) {
  return app.getRequests(CONFIRM).map(({body}) => body.attemptId);
}

async function fillDraft() {
  await addPhoto();
  await pressButton('Add waybill number');
  await enterText('Waybill number', 'AB 2041');
}

async function expectDraftRestored() {
  expect(await screen.findByLabelText('Waybill number')).toHaveDisplayValue('AB 2041');
  expect(screen.getByRole('button', {name: 'Photo 1, uploaded'})).toBeOnTheScreen();
}

describe('after a confirmation without a response', () => {
  let app;

  beforeEach(async () => {
    app = await renderHandover({[CONFIRM]: failWithNetworkError});
    await addPhoto();
    await confirmPickup();
    await screen.findByText(/Confirm again/);
    app.setResponse(CONFIRM, PICKED_UP_PARCEL);
  });

  test('the digits are kept, and a repeat sends the same attempt', async () => {
    await pressButton('Confirm pickup');

    expect(await screen.findByText('Pickup confirmed')).toBeOnTheScreen();
    const [firstRequest, secondRequest] = app.getRequests(CONFIRM);
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  test('other digits are a new attempt', async () => {
    await confirmPickup('481727');

    await screen.findByText('Pickup confirmed');
    expect(new Set(listAttemptIds(app)).size).toBe(2);
  });

  test('a reconnection that finds the handover opens the receipt', async () => {
    app.setResponse(GET_PARCEL, PICKED_UP_PARCEL);

    await act(async () => app.controls.setOnline(false));
    await act(async () => app.controls.setOnline(true));

    expect(await screen.findByText('Pickup confirmed')).toBeOnTheScreen();
  });

  test('the stored draft holds the attempt id and not the PIN', async () => {
    await app.closeApp();

    const storedDraft = await app.device.storage.getItem('persist:handoverDrafts');
    expect(storedDraft).toContain(listAttemptIds(app)[0]);
    expect(storedDraft).not.toContain('481726');
    expect(await app.device.storage.getItem('persist:cache')).not.toContain('481726');
  });

  test.each([
    ['reuses the id of an attempt that never arrived', 5, 1],
    ['replaces the id of an attempt that was counted as wrong', 4, 2],
  ])('a restart %s', async (_name, attemptsLeft, expectedIdCount) => {
    await app.closeApp();
    const restartedApp = await renderHandover(
      {[SEND]: createChallenge({attemptsLeft})},
      {phone: app.phone},
    );

    await confirmPickup();

    await screen.findByText('Pickup confirmed');
    const attemptIds = [...listAttemptIds(app), ...listAttemptIds(restartedApp)];
    expect(new Set(attemptIds).size).toBe(expectedIdCount);
  });

  test('after a restart, the parcel opens on the receipt of a recorded attempt', async () => {
    await app.closeApp();

    await renderHandover(
      {[GET_PARCEL]: PICKED_UP_PARCEL},
      {phone: app.phone, initialUrl: DETAIL_URL},
    );

    expect(await screen.findByText("The carrier's PIN is now on record.")).toBeOnTheScreen();
  });
});

test('a double tap sends one request', async () => {
  const {getRequests} = await renderHandover();
  await addPhoto();
  await typePin();

  await doubleTapButton('Confirm pickup');

  await screen.findByText('Pickup confirmed');
  expect(getRequests(CONFIRM)).toHaveLength(1);
});

test('the draft survives a restart', async () => {
  const {phone, closeApp} = await renderHandover();
  await fillDraft();
  await closeApp();

  await renderHandover({}, {phone});

  await expectDraftRestored();
});

test('the draft survives leaving the screen', async () => {
  await renderHandover({}, {initialUrl: DETAIL_URL});
  await pressButton('Hand to carrier');
  await fillDraft();
  await pressButton('Close');

  await pressButton('Hand to carrier');

  await expectDraftRestored();
});

test('the receipt discards the draft and its photos', async () => {
  const {store} = await renderHandover();
  await fillDraft();

  await confirmPickup();

  await screen.findByText('Pickup confirmed');
  expect(store.getState().handoverDrafts.byId).toEqual({});
  expect(store.getState().photoDrafts.photos).toEqual([]);
});

test('opening a cancelled parcel discards its draft photos', async () => {
  const {phone, closeApp} = await renderHandover();
  await fillDraft();
  await closeApp();
  const cancelledParcel = {...REGISTERED_PARCEL, status: 'cancelled', availableActions: []};

  const {store} = await renderHandover(
    {[GET_PARCEL]: cancelledParcel},
    {phone, initialUrl: DETAIL_URL},
  );

  await screen.findAllByText('Cancelled');
  expect(store.getState().photoDrafts.photos).toEqual([]);
});

test.each([
  [
    'discards the draft of a cancelled parcel',
    {...REGISTERED_PARCEL, status: 'cancelled', availableActions: []},
    0,
  ],
  ['discards the draft of a deleted parcel', respondWithError(404, 'not_found'), 0],
  ['keeps the draft of an open handover', REGISTERED_PARCEL, 1],
  ['keeps the draft without a connection', failWithNetworkError, 1],
])('a start on the list %s', async (_name, parcelResponse, expectedPhotoCount) => {
  const {phone, closeApp} = await renderHandover();
  await addPhoto();
  await closeApp();

  const {store} = await renderHandover({[GET_PARCEL]: parcelResponse}, {phone, initialUrl: '/'});

  expect(store.getState().photoDrafts.photos).toHaveLength(expectedPhotoCount);
});

test('offline, the PIN waits and is sent on reconnection', async () => {
  const {controls, getRequests} = await renderHandover({}, {initialUrl: DETAIL_URL});
  await screen.findByRole('button', {name: 'Hand to carrier'});
  await act(async () => controls.setOnline(false));
  await pressButton('Hand to carrier');
  await screen.findByText('Waiting for a connection');
  expect(getRequests(SEND)).toEqual([]);

  await act(async () => controls.setOnline(true));

  expect(await screen.findByText('PIN sent to 0713 333 560')).toBeOnTheScreen();
});
