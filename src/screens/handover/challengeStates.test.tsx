import {screen, waitFor} from '@testing-library/react-native';
import {
  addPhoto,
  confirmPickup,
  CONFIRM,
  createChallenge,
  renderHandover,
  RESEND,
  SEND,
} from '../../../test/handover';
import {pressButton} from '../../../test/interactions';
import {failWithNetworkError, respondWithError} from '../../../test/renderApp';

test('opening the screen sends the PIN once and shows the durations', async () => {
  const {getRequests} = await renderHandover({[SEND]: createChallenge({expiresInSeconds: 840})});

  expect(await screen.findByText('PIN sent to 0713 333 560')).toBeOnTheScreen();
  expect(screen.getByText('Expires in 14 min')).toBeOnTheScreen();
  expect(screen.getByText(/^Resend in \d+ s$/)).toBeOnTheScreen();
  expect(getRequests(SEND).map(({body}) => body)).toEqual([{purpose: 'pickup'}]);
});

test.each([
  [60, 'Resend'],
  [900, 'Resend PIN'],
])('after %i seconds the screen offers "%s"', async (seconds, buttonName) => {
  await renderHandover();
  await screen.findByText(/PIN sent to/);

  jest.setSystemTime(Date.now() + seconds * 1000);

  expect(await screen.findByRole('button', {name: buttonName})).toBeEnabled();
});

test('a resend names its number, so that a repeat sends no second SMS', async () => {
  const {getRequests} = await renderHandover({
    [SEND]: createChallenge({resendCount: 1, resendsLeft: 2, nextSendInSeconds: 0}),
    [RESEND]: failWithNetworkError,
  });

  await pressButton('Resend');
  await screen.findByText(/Can't reach server/);
  await pressButton('Resend');

  const expectedBody = {challengeId: 'challenge-1', resendNumber: 2};
  expect(getRequests(RESEND).map(({body}) => body)).toEqual([expectedBody, expectedBody]);
});

test('a wrong PIN is cleared, with the attempts left and a haptic', async () => {
  const {controls} = await renderHandover({
    [CONFIRM]: respondWithError(422, 'pin_wrong', {attemptsLeft: 4}),
  });
  await addPhoto();

  await confirmPickup();

  expect(await screen.findByText('Wrong PIN. Attempts left: 4.')).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit PIN')).toHaveDisplayValue('');
  expect(controls.log.haptics).toEqual(['error']);
});

test('a locked PIN shows the wait before a resend', async () => {
  await renderHandover({[SEND]: createChallenge({state: 'locked', attemptsLeft: 0})});

  expect(await screen.findByText('PIN locked')).toBeOnTheScreen();
  expect(screen.getByText(/You can resend in \d+ s/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Resend PIN'})).toBeDisabled();
});

test('a PIN that the server finds expired offers a resend', async () => {
  const {setResponse} = await renderHandover({[CONFIRM]: respondWithError(409, 'pin_expired')});
  await addPhoto();
  setResponse(SEND, createChallenge({state: 'expired', nextSendInSeconds: 0}));

  await confirmPickup();

  expect(await screen.findByText('PIN expired')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('button', {name: 'Resend PIN'})).toBeEnabled());
});

describe('after the last resend', () => {
  const exhausted = {state: 'expired', resendCount: 3, resendsLeft: 0};

  test('the screen shows the wait for a new PIN', async () => {
    await renderHandover({[SEND]: createChallenge({...exhausted, nextSendInSeconds: 840})});

    expect(await screen.findByText(/You can send a new PIN in 14 min/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Send new PIN'})).toBeDisabled();
  });

  test('a new challenge starts when the wait is over', async () => {
    const {setResponse} = await renderHandover({
      [SEND]: createChallenge({...exhausted, nextSendInSeconds: 0}),
    });
    await screen.findByText('PIN expired');
    setResponse(SEND, createChallenge({challengeId: 'challenge-2'}));

    await pressButton('Send new PIN');

    expect(await screen.findByText('PIN sent to 0713 333 560')).toBeOnTheScreen();
  });
});

test.each([
  ['SMS failed', createChallenge({state: 'failed', nextSendInSeconds: 0})],
  ["Couldn't send the PIN", failWithNetworkError],
])('"%s" can be retried at once', async (title, response) => {
  const {setResponse} = await renderHandover({[SEND]: response});
  await screen.findByText(title);
  setResponse(SEND, createChallenge());

  await pressButton('Try again');

  expect(await screen.findByText('PIN sent to 0713 333 560')).toBeOnTheScreen();
});

test('a send that is still in progress is polled until it ends', async () => {
  const responses = [createChallenge({state: 'sending'}), createChallenge()];

  await renderHandover({[SEND]: () => responses.shift()});

  expect(await screen.findByText('PIN sent to 0713 333 560')).toBeOnTheScreen();
});

test('the hourly limit shows its wait and offers a higher plan', async () => {
  await renderHandover({
    [SEND]: respondWithError(429, 'pin_limit_reached', {retryAfterSeconds: 1380}),
  });

  expect(await screen.findByText('You can send the next one in 23 min.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Try again'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'See plans with higher limits'})).toBeEnabled();
});

test('a resend refused by the hourly limit leaves the current PIN usable', async () => {
  await renderHandover({
    [SEND]: createChallenge({nextSendInSeconds: 0}),
    [RESEND]: respondWithError(429, 'pin_limit_reached', {retryAfterSeconds: 1380}),
  });
  await addPhoto();
  await pressButton('Resend');
  await screen.findByText(/Try again in 23 min/);

  await confirmPickup();

  expect(await screen.findByText('Pickup confirmed')).toBeOnTheScreen();
});
