import {act, screen, userEvent} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {renderApp, respondWithError} from '../../../test/renderApp';

function renderDeletion(responses = {}) {
  return renderApp({
    initialUrl: '/account/delete',
    responses: {'POST /me/deletion-code': {resendInSeconds: 60}, 'DELETE /me': null, ...responses},
  });
}

async function enterCode() {
  await pressButton('Send me the code');
  await userEvent.paste(await screen.findByLabelText('6-digit code'), '481726');
}

test('lists what goes and what stays before any code is sent', async () => {
  const app = await renderDeletion();

  expect(await screen.findByText('Your profile')).toBeOnTheScreen();
  expect(screen.getByText('Evidence in an open dispute')).toBeOnTheScreen();
  expect(app.getRequests('POST /me/deletion-code')).toEqual([]);
});

test('a complete code deletes nothing without a press', async () => {
  const app = await renderDeletion();

  await enterCode();

  expect(app.getRequests('DELETE /me')).toEqual([]);
});

test('deleting signs out and clears the phone', async () => {
  const app = await renderDeletion();
  app.controls.fileContents.set('file:///cache/photo', 'photo');
  await enterCode();

  await pressButton('Delete my account');

  expect(await screen.findByText('Proof of every handover')).toBeOnTheScreen();
  expect(app.getRequests('DELETE /me')).toMatchObject([{body: {code: '481726'}}]);
  expect(await app.device.keychain.getRefreshToken()).toBeNull();
  expect(app.controls.fileContents.size).toBe(0);
});

test('a wrong code keeps the account', async () => {
  const app = await renderDeletion({
    'DELETE /me': respondWithError(422, 'code_wrong', {field: 'code', attemptsLeft: 4}),
  });
  await enterCode();

  await pressButton('Delete my account');

  expect(await screen.findByText('Wrong code. Attempts left: 4.')).toBeOnTheScreen();
  expect(app.store.getState().auth.isSignedIn).toBe(true);
});

test('a failed SMS is explained', async () => {
  await renderDeletion({'POST /me/deletion-code': respondWithError(502, 'sms_failed')});

  await pressButton('Send me the code');

  expect(await screen.findByText("The SMS couldn't be sent. Try again.")).toBeOnTheScreen();
});

test('offline, no code can be requested', async () => {
  const app = await renderDeletion();

  await act(async () => app.controls.setOnline(false));

  expect(screen.getByRole('button', {name: 'Send me the code'})).toBeDisabled();
});
