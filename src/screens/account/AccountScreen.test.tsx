import {act, fireEvent, screen} from '@testing-library/react-native';
import {createSeller} from '../../../test/fixtures';
import {failWithNetworkError, renderApp} from '../../../test/renderApp';

async function press(role, name) {
  const controls = await screen.findAllByRole(role, {name});
  await act(async () => fireEvent.press(controls.at(-1)));
}

function renderAccount(responses = {}) {
  return renderApp({initialUrl: '/account', responses});
}

test('shares the public link', async () => {
  const app = await renderAccount();
  await press('button', 'Share link');

  expect(app.controls.log.sharedTexts).toEqual([
    'See my confirmed deliveries on Kabidhi: https://kabidhi.test/s/neema-fashion',
  ]);
});

test("shows the public link's handle as one part, without truncation", async () => {
  await renderAccount();

  expect(await screen.findByText('neema-fashion')).not.toHaveProp('numberOfLines');
});

test.each([
  [{confirmedDeliveries: 17, deliveriesToTrusted: 3}, '17 of 20 confirmed deliveries'],
  [
    {confirmedDeliveries: 22, damagedDeliveries: 3, deliveriesToTrusted: 8},
    '3 damaged. The badge allows 1 in 10.',
  ],
  [{confirmedDeliveries: 20, deliveriesToTrusted: 0, trusted: true}, 'You are a Trusted seller'],
])('shows the progress to Trusted for %j', async (counts, expectedText) => {
  await renderAccount({'GET /me': createSeller(counts)});

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('keeps the app language after a restart', async () => {
  const app = await renderAccount();
  await press('button', 'App language, English');
  await press('radio', 'Kiswahili');
  await app.closeApp();

  await renderApp({initialUrl: '/account', phone: app.phone});

  expect(await screen.findByText('Akaunti')).toBeOnTheScreen();
});

test('saves the SMS language', async () => {
  const app = await renderAccount({'PATCH /me': createSeller({smsLanguage: 'en'})});
  await press('button', 'SMS language, Kiswahili');
  await press('radio', 'English');

  expect(await screen.findByRole('button', {name: 'SMS language, English'})).toBeOnTheScreen();
  expect(app.getRequests('PATCH /me')[0].body).toEqual({smsLanguage: 'en'});
});

test('keeps the SMS language and shows the error when saving fails', async () => {
  await renderAccount({'PATCH /me': failWithNetworkError});
  await press('button', 'SMS language, Kiswahili');
  await press('radio', 'English');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Can't reach server/);
  expect(screen.getByRole('radio', {name: 'Kiswahili'})).toBeChecked();
});

test("removes the token, the cache and the photos on sign-out, even when the server can't be reached", async () => {
  const app = await renderAccount({'POST /auth/sign-out': failWithNetworkError});
  await app.device.draftPhotos.save((await app.device.photos.pickFromGallery(1))[0]);
  await press('button', 'Sign out');
  await press('button', 'Sign out');

  await screen.findByText('Proof of every handover');
  await app.closeApp();
  expect(await app.device.keychain.getRefreshToken()).toBeNull();
  expect([...app.controls.storedValues.values()].join()).not.toContain('Neema');
  expect(app.controls.fileContents.size).toBe(0);
});
