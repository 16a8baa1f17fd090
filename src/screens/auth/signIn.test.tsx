import {fireEvent, screen} from '@testing-library/react-native';
import {createMemoryDevice} from '../../../dev/device/createMemoryDevice';
import {createSeller} from '../../../test/fixtures';
import {doubleTapButton, enterText, pressButton} from '../../../test/interactions';
import {failWithNetworkError, renderApp, respondWithError} from '../../../test/renderApp';

const UNREACHABLE_MESSAGE = "Can't reach server. Check your connection and try again.";

function renderSignIn(responses = {}) {
  return renderApp({
    isSignedIn: false,
    responses: {
      'POST /auth/code': {phone: '+255712345678', resendInSeconds: 60},
      'POST /auth/verify': {accessToken: 'access-1', refreshToken: 'refresh-1'},
      ...responses,
    },
  });
}

async function submitPhone(phone = '0712 345 678') {
  await enterText('Your phone number', phone);
  await pressButton('Send code');
}

function enterCode() {
  return enterText('6-digit code', '481702');
}

describe('phone number', () => {
  test('names the cause of an invalid number without a request', async () => {
    const app = await renderSignIn();
    await submitPhone('+254 712 345 678');

    expect(await screen.findByRole('alert')).toHaveTextContent('Use a Tanzanian number (+255).');
    expect(app.getRequests('POST /auth/code')).toEqual([]);
  });

  test('sends one request for a double tap', async () => {
    const app = await renderSignIn();
    await enterText('Your phone number', '0712345678');

    await doubleTapButton('Send code');

    await screen.findByText('Enter your code');
    expect(app.getRequests('POST /auth/code')).toHaveLength(1);
  });

  test('offers a retry when the server is unreachable', async () => {
    const app = await renderSignIn({'POST /auth/code': failWithNetworkError});
    await submitPhone();
    await screen.findByText(UNREACHABLE_MESSAGE);

    app.setResponse('POST /auth/code', {phone: '+255712345678', resendInSeconds: 60});
    await pressButton('Try again');

    expect(await screen.findByText('We sent it by SMS to 0712 345 678.')).toBeOnTheScreen();
  });

  test('says how long to wait at the hourly limit', async () => {
    await renderSignIn({
      'POST /auth/code': respondWithError(429, 'code_limit_reached', {retryAfterSeconds: 1500}),
    });
    await submitPhone();

    expect(
      await screen.findByText('Too many codes requested. Try again in 25 min.'),
    ).toBeOnTheScreen();
  });

  test('requests the SMS in the chosen language', async () => {
    const app = await renderSignIn();
    await pressButton('Kiswahili');
    await enterText('Namba yako ya simu', '0712345678');
    await pressButton('Tuma namba ya kuingia');

    await screen.findByText('Andika namba ya kuingia');
    expect(app.getRequests('POST /auth/code')[0].body).toEqual({
      phone: '0712345678',
      language: 'sw',
    });
  });

  test("starts in the phone's language", async () => {
    await renderApp({isSignedIn: false, phone: createMemoryDevice({systemLanguage: 'sw'})});

    expect(await screen.findByText('Ushahidi wa kila makabidhiano')).toBeOnTheScreen();
  });

  test('opens the privacy notice', async () => {
    const app = await renderSignIn();
    fireEvent.press(await screen.findByRole('link'));

    expect(app.controls.log.openedUrls).toEqual(['https://api.test/privacy?lang=en']);
  });
});

describe('code', () => {
  test('signs in on the sixth digit and stores the refresh token in the keychain', async () => {
    const app = await renderSignIn();
    await submitPhone();
    await enterCode();

    expect(await screen.findByRole('tab', {name: 'Parcels'})).toBeOnTheScreen();
    expect(await app.device.keychain.getRefreshToken()).toBe('refresh-1');
  });

  test('leads a new seller to profile setup', async () => {
    await renderSignIn({'GET /me': createSeller({displayName: null, handle: null, city: null})});
    await submitPhone();
    await enterCode();

    expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
  });

  test('clears a wrong code and shows the attempts left', async () => {
    await renderSignIn({
      'POST /auth/verify': respondWithError(422, 'code_wrong', {field: 'code', attemptsLeft: 3}),
    });
    await submitPhone();
    await enterCode();

    expect(await screen.findByRole('alert')).toHaveTextContent('Wrong code. Attempts left: 3.');
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('keeps the digits after a network error', async () => {
    await renderSignIn({'POST /auth/verify': failWithNetworkError});
    await submitPhone();
    await enterCode();

    await screen.findByText(UNREACHABLE_MESSAGE);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('481702');
  });

  test('shows the wait of a locked number in place of the resend timer', async () => {
    await renderSignIn({
      'POST /auth/verify': respondWithError(429, 'code_locked', {retryAfterSeconds: 900}),
    });
    await submitPhone();
    await enterCode();

    expect(await screen.findByText('Too many wrong codes. Try again in 15 min.')).toBeOnTheScreen();
    expect(screen.queryByText(/Resend/)).toBeNull();
  });

  test('restarts the timer after a resend', async () => {
    const app = await renderSignIn({
      'POST /auth/code': {phone: '+255712345678', resendInSeconds: 0},
    });
    await submitPhone();
    app.setResponse('POST /auth/code', {phone: '+255712345678', resendInSeconds: 120});
    await pressButton('Resend code');

    expect(await screen.findByText('Resend in 2 min')).toBeOnTheScreen();
  });
});
