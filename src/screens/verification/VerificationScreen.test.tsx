import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {failWithNetworkError, renderApp} from '../../../test/renderApp';

const ID_NUMBER = '19900131-14101-00002-27';
const SUBMIT_ROUTE = 'POST /verification';
const NONE = {
  state: 'none',
  reason: null,
  submittedAt: null,
  reviewedAt: null,
  imageRetentionDays: 30,
};
const PENDING = {...NONE, state: 'pending', submittedAt: '2027-01-10T07:00:00.000Z'};

function renderVerification(verification = NONE, options = {}) {
  const keys = ['selfie-key', 'licence-key'];
  return renderApp({
    initialUrl: '/account/verification',
    responses: {'GET /verification': verification, 'POST /media': () => ({key: keys.shift()})},
    ...options,
  });
}

async function giveConsent() {
  await userEvent.press(await screen.findByRole('checkbox'));
  await pressButton('Continue');
}

async function fillForm() {
  await giveConsent();
  await userEvent.paste(screen.getByLabelText('NIDA number'), ID_NUMBER);
  for (const expectedCount of [1, 2]) {
    await userEvent.press(screen.getAllByRole('button', {name: 'Gallery'})[0]);
    await waitFor(() =>
      expect(screen.getAllByLabelText('Photo 1, uploaded')).toHaveLength(expectedCount),
    );
  }
}

test('the form opens only after consent', async () => {
  await renderVerification();

  await pressButton('Continue');

  expect(screen.getByText('Tick the box to continue.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('NIDA number')).not.toBeOnTheScreen();
});

test('an empty form names each missing part', async () => {
  await renderVerification();
  await giveConsent();

  await pressButton('Submit for review');

  expect(await screen.findByText('Enter your NIDA number.')).toBeOnTheScreen();
  expect(screen.getByText('Add a selfie.')).toBeOnTheScreen();
  expect(screen.getByText('Add a photo of your licence.')).toBeOnTheScreen();
});

test('submitting sends the details, shows the pending state and discards the drafts', async () => {
  const app = await renderVerification();
  await fillForm();
  app.setResponse(SUBMIT_ROUTE, PENDING);
  app.setResponse('GET /verification', PENDING);

  await pressButton('Submit for review');

  expect(await screen.findByText('Your details are in review')).toBeOnTheScreen();
  expect(app.getRequests(SUBMIT_ROUTE).map(({body}) => body)).toEqual([
    {
      hasConsented: true,
      idNumber: '19900131141010000227',
      selfieKey: 'selfie-key',
      licenceKey: 'licence-key',
    },
  ]);
  expect(app.store.getState().photoDrafts.photos).toEqual([]);
});

test('the selfie and the licence stay out of the photo cache', async () => {
  const {device} = await renderVerification();

  await fillForm();

  expect(await device.photoCache.findUri('selfie-key')).toBeNull();
  expect(await device.photoCache.findUri('licence-key')).toBeNull();
});

test('a network error keeps the form', async () => {
  const app = await renderVerification();
  await fillForm();
  app.setResponse(SUBMIT_ROUTE, failWithNetworkError);

  await pressButton('Submit for review');

  expect(await screen.findByText(/Can't reach server/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(ID_NUMBER)).toBeOnTheScreen();
});

test("the ID number is never written to the phone's storage", async () => {
  const app = await renderVerification();
  const setItem = jest.spyOn(app.device.storage, 'setItem');
  await fillForm();
  app.setResponse(SUBMIT_ROUTE, failWithNetworkError);
  await pressButton('Submit for review');
  await screen.findByText(/Can't reach server/);

  await app.closeApp();

  const storedText = JSON.stringify(setItem.mock.calls);
  expect(storedText).toContain('selfie-key');
  expect(storedText).not.toContain('19900131');
});

test('after a restart the form opens with its photos', async () => {
  const app = await renderVerification();
  await fillForm();
  await app.closeApp();

  await renderVerification(NONE, {phone: app.phone});

  expect(await screen.findAllByLabelText('Photo 1, uploaded')).toHaveLength(2);
});

test('leaving asks first, and then discards the photos', async () => {
  const app = await renderVerification();
  await fillForm();

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.queryByLabelText('NIDA number')).not.toBeOnTheScreen();
  expect(app.store.getState().photoDrafts.photos).toEqual([]);
});

test('a rejection shows its reason and leads to a new submission', async () => {
  await renderVerification({...PENDING, state: 'rejected', reason: 'The licence is blurred.'});
  expect(await screen.findByText('The licence is blurred.')).toBeOnTheScreen();

  await pressButton('Submit again');
  await giveConsent();

  expect(screen.getByLabelText('NIDA number')).toBeOnTheScreen();
});

test('a verified seller sees the badge', async () => {
  await renderVerification({...PENDING, state: 'verified'});

  expect(await screen.findByText('ID verified')).toBeOnTheScreen();
});
