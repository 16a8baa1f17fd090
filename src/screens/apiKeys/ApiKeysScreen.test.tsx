import {screen} from '@testing-library/react-native';
import {enterText, pressButton} from '../../../test/interactions';
import {createApiKeyList} from '../../../test/planFixtures';
import {failWithNetworkError, renderApp} from '../../../test/renderApp';

const CREATED_KEY = {id: 'key-0', name: 'My website', secret: 'kbd_secret'};

function renderApiKeys(keyList, responses = {}) {
  return renderApp({
    initialUrl: '/account/api-keys',
    responses: {'GET /api-keys': keyList, 'POST /api-keys': CREATED_KEY, ...responses},
  });
}

async function createKey() {
  await pressButton('Create a key');
  await enterText('Key name', 'My website');
  await pressButton('Create key');
}

test('without the Business plan the screen explains it and offers no key', async () => {
  await renderApiKeys(createApiKeyList([], {isEnabled: false}));

  expect(await screen.findByText('Part of the Business plan')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Create a key'})).toBeNull();
});

test('a new key is shared with its request', async () => {
  const {controls} = await renderApiKeys(createApiKeyList([]));
  await createKey();

  await pressButton('Share key');

  expect(controls.log.sharedTexts).toEqual([
    'GET https://kabidhi.test/reputation/neema-fashion\nAuthorization: Bearer kbd_secret',
  ]);
});

test('a new key is shown once, and then listed by name', async () => {
  const {setResponse} = await renderApiKeys(createApiKeyList([]));
  await screen.findByText('No keys yet');
  setResponse('GET /api-keys', createApiKeyList(['My website']));
  await createKey();
  await screen.findByText('kbd_secret');

  await pressButton('I have saved it');

  expect(await screen.findByText('My website')).toBeOnTheScreen();
  expect(screen.queryByText('kbd_secret')).toBeNull();
});

test('a repeated creation names the same key', async () => {
  const {getRequests} = await renderApiKeys(createApiKeyList([]), {
    'POST /api-keys': failWithNetworkError,
  });
  await createKey();
  await screen.findByRole('alert');

  await pressButton('Create key');

  await screen.findByRole('alert');
  const [first, second] = getRequests('POST /api-keys');
  expect(second.body).toEqual(first.body);
});

test('a failed revocation keeps its sheet open with the error', async () => {
  await renderApiKeys(createApiKeyList(['My website']), {
    'DELETE /api-keys/:id': failWithNetworkError,
  });
  await pressButton('Revoke My website');

  await pressButton('Revoke key');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Can't reach server/);
});
