import {act, screen} from '@testing-library/react-native';
import {createParcel, PARCEL_ID} from '../../../test/fixtures';
import {enterText, pressButton} from '../../../test/interactions';
import {fillRegistration, renderRegister} from '../../../test/registration';
import {failWithNetworkError, respondWithError} from '../../../test/renderApp';
import {signedOut} from '../../features/auth/authSlice';

const COPY_URL = `/register?copyFromParcelId=${PARCEL_ID}`;

async function restartApp(app, options = {}) {
  await app.closeApp();
  return renderRegister({phone: app.phone, ...options});
}

async function loseRegistrationResponse() {
  const app = await renderRegister({responses: {'POST /parcels': failWithNetworkError}});
  await fillRegistration();
  await pressButton('Register parcel');
  await screen.findByRole('alert');
  return app;
}

function listDraftFiles(app) {
  return [...app.controls.fileContents.keys()].filter(uri => uri.includes('/drafts/'));
}

describe('registration draft', () => {
  test('resumes with its text and photos after a restart', async () => {
    const app = await renderRegister();
    await fillRegistration();

    await restartApp(app);

    expect(await screen.findByLabelText('What is inside')).toHaveDisplayValue(
      'Running shoes, 2 pairs',
    );
    expect(screen.getByLabelText('Photo 1, uploaded')).toBeOnTheScreen();
  });

  test('is in storage before the gallery opens', async () => {
    const app = await renderRegister();
    let storedDraft;
    app.device.photos.pickFromGallery = async () => {
      storedDraft = app.controls.storedValues.get('persist:registrationDraft');
      return [];
    };
    await enterText('What is inside', 'Honey');

    await pressButton('Gallery');

    expect(storedDraft).toContain('Honey');
  });

  test('repeats the parcel id after a lost request and a restart', async () => {
    const app = await loseRegistrationResponse();
    const restartedApp = await restartApp(app, {
      responses: {'GET /parcels/:id': respondWithError(404, 'not_found')},
    });
    // The sticker loads the parcel once the repeated request has created it.
    restartedApp.setResponse('GET /parcels/:id', createParcel());

    await pressButton('Register parcel');

    await screen.findByText('Parcel registered');
    expect(restartedApp.getRequests('POST /parcels')[0].body.id).toBe(
      app.getRequests('POST /parcels')[0].body.id,
    );
  });

  test('is cleared on resuming when its parcel turns out to exist', async () => {
    await restartApp(await loseRegistrationResponse());

    expect(await screen.findByText('Your parcel was registered as MWZ-7K4Q.')).toBeOnTheScreen();
    expect(screen.getByLabelText('What is inside')).toHaveDisplayValue('');
  });

  test('is gone with its files after the parcel is registered', async () => {
    const app = await renderRegister();
    await fillRegistration();
    await pressButton('Register parcel');
    await screen.findByText('Parcel registered');

    await restartApp(app);

    expect(await screen.findByLabelText('What is inside')).toHaveDisplayValue('');
    expect(listDraftFiles(app)).toEqual([]);
  });

  test('is discarded with its files after a confirmation', async () => {
    const app = await renderRegister();
    await fillRegistration();

    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(screen.getByLabelText('What is inside')).toHaveDisplayValue('');
    expect(listDraftFiles(app)).toEqual([]);
  });

  test('leaves nothing in storage after sign-out', async () => {
    const app = await renderRegister();
    await fillRegistration();

    await act(async () => app.store.dispatch(signedOut()));

    await app.closeApp();
    expect([...app.controls.storedValues.values()].join()).not.toMatch(/Running shoes|key-1/);
  });
});

describe('Send another like this', () => {
  test('copies the route, and neither the goods nor the buyer', async () => {
    await renderRegister({
      initialUrl: COPY_URL,
      responses: {'GET /parcels/:id': createParcel({office: 'Nyegezi'})},
    });

    expect(await screen.findByLabelText('Office (optional)')).toHaveDisplayValue('Nyegezi');
    expect(screen.getByLabelText("Carrier's phone (optional)")).toHaveDisplayValue('0713 333 560');
    expect(screen.getByLabelText('Going to, Mwanza')).toBeOnTheScreen();
    expect(screen.getByLabelText('What is inside')).toHaveDisplayValue('');
    expect(screen.getByLabelText("Buyer's phone")).toHaveDisplayValue('');
  });

  test.each([
    ['Keep my draft', 'Honey'],
    ['Replace draft', ''],
  ])('asks about an existing draft, and obeys "%s"', async (answer, expectedDescription) => {
    const app = await renderRegister();
    await enterText('What is inside', 'Honey');
    await restartApp(app, {initialUrl: COPY_URL});

    await pressButton(answer);

    expect(screen.getByLabelText('What is inside')).toHaveDisplayValue(expectedDescription);
  });
});
