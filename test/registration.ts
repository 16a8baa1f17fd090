import {screen} from '@testing-library/react-native';
import {createParcel} from './fixtures';
import {enterText, pressButton} from './interactions';
import {renderApp} from './renderApp';

/** Opens Register with a server that accepts uploads, as `key-1`, `key-2`, and the parcel. */
export function renderRegister(options: Parameters<typeof renderApp>[0] = {}) {
  let uploadCount = 0;
  return renderApp({
    initialUrl: '/register',
    ...options,
    responses: {
      'POST /media': () => ({key: `key-${++uploadCount}`}),
      'POST /parcels': createParcel(),
      'GET /parcels/:id': createParcel(),
      ...options.responses,
    },
  });
}

/** Completes the Register form with one uploaded photo and only the required fields. */
export async function fillRegistration(): Promise<void> {
  await pressButton('Gallery');
  await screen.findByLabelText('Photo 1, uploaded');
  await enterText('What is inside', 'Running shoes, 2 pairs');
  await enterText("Buyer's phone", '0754 111 218');
  await enterText('Value', 'TSh 145,000/=');
  await pressButton(/^Going to/);
  await pressButton(/^Mwanza/);
}
