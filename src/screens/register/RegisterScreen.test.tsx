import {act, fireEvent, screen} from '@testing-library/react-native';
import {createParcel, createSeller} from '../../../test/fixtures';
import {doubleTapButton, enterText, pressButton} from '../../../test/interactions';
import {fillRegistration, renderRegister} from '../../../test/registration';
import {failWithNetworkError, respondWithError} from '../../../test/renderApp';

const sellerAtQuota = createSeller({
  plan: 'free',
  quota: {limit: 3, used: 3, remaining: 0, resetDate: null},
});

function listSentParcels(app) {
  return app.getRequests('POST /parcels').map(request => request.body);
}

describe('Register', () => {
  test('sends typed values in their normal form', async () => {
    const app = await renderRegister();
    await fillRegistration();

    await pressButton('Register parcel');

    await screen.findByText('Parcel registered');
    expect(listSentParcels(app)).toEqual([
      {
        id: expect.any(String),
        description: 'Running shoes, 2 pairs',
        photoKeys: ['key-1'],
        buyerPhone: '+255754111218',
        declaredValueTzs: 145000,
        destinationCity: 'Mwanza',
        mode: 'carrier',
      },
    ]);
  });

  test('omits a typed carrier after a switch to self-carry', async () => {
    const app = await renderRegister();
    await fillRegistration();
    await pressButton('Add carrier, office or ETA');
    await enterText("Carrier's phone (optional)", '07');
    await act(async () => fireEvent.press(screen.getByRole('radio', {name: /^I carry it/})));

    await pressButton('Register parcel');

    await screen.findByText('Parcel registered');
    expect(listSentParcels(app)[0]).not.toHaveProperty('carrierPhone');
  });

  test('names every missing field of an empty form', async () => {
    await renderRegister();

    await pressButton('Register parcel');

    expect((await screen.findAllByRole('alert')).map(alert => alert.props.children)).toEqual([
      'Add at least one photo of the goods.',
      'Say what is in the parcel.',
      'Enter a phone number.',
      'Enter the value.',
      'Choose a town.',
    ]);
  });

  test("fills the buyer's name from a chosen contact", async () => {
    await renderRegister({
      responses: {'GET /contacts': {items: [{phone: '+255754111218', label: 'Asha'}]}},
    });

    await pressButton(/0754 111 218/);

    expect(screen.getByLabelText("Buyer's name (optional)")).toHaveDisplayValue('Asha');
  });

  test('sends one request for a double tap', async () => {
    const app = await renderRegister();
    await fillRegistration();

    await doubleTapButton('Register parcel');

    await screen.findByText('Parcel registered');
    expect(listSentParcels(app)).toHaveLength(1);
  });

  test("shows the server's error beside the field that it names", async () => {
    await renderRegister({
      responses: {
        'POST /parcels': respondWithError(422, 'text_too_long', {
          field: 'description',
          maxLength: 9,
        }),
      },
    });
    await fillRegistration();

    await pressButton('Register parcel');

    await screen.findByRole('alert');
    expect(screen.getByLabelText('What is inside').props.accessibilityHint).toBe(
      'Use at most 9 characters.',
    );
  });

  test('uploads the photos again when the server has lost their keys', async () => {
    const app = await renderRegister({
      responses: {'POST /parcels': respondWithError(422, 'media_not_found')},
    });
    await fillRegistration();

    await pressButton('Register parcel');

    await screen.findByRole('alert');
    expect(listSentParcels(app).map(parcel => parcel.photoKeys)).toEqual([['key-1'], ['key-2']]);
  });

  test('takes a new id when the first belongs to a deleted parcel', async () => {
    const app = await renderRegister({
      responses: {'POST /parcels': respondWithError(409, 'parcel_id_taken')},
    });
    await fillRegistration();

    await pressButton('Register parcel');

    await screen.findByRole('alert');
    expect(new Set(listSentParcels(app).map(parcel => parcel.id)).size).toBe(2);
  });

  test('warns when a repeated request returns the parcel without the later edits', async () => {
    const app = await renderRegister();
    app.setResponse('POST /parcels', failWithNetworkError);
    await fillRegistration();
    await pressButton('Register parcel');
    await screen.findByRole('alert');
    app.setResponse('POST /parcels', createParcel({photoKeys: ['key-1']}));
    await enterText('Value', '150000');

    await pressButton('Register parcel');

    expect(await screen.findByText(/already registered before your last edits/)).toBeOnTheScreen();
  });

  test('is blocked at the quota', async () => {
    await renderRegister({responses: {'GET /me': sellerAtQuota}});

    expect(await screen.findByText('You have used your 3 free parcels')).toBeOnTheScreen();
    expect(screen.queryByLabelText('What is inside')).toBeNull();
  });

  test('opens when the cached quota is used up but the current one is not', async () => {
    const app = await renderRegister({responses: {'GET /me': sellerAtQuota}});
    await pressButton('Close');
    app.setResponse('GET /me', createSeller());

    await pressButton('Register a parcel');

    expect(await screen.findByLabelText('What is inside')).toBeOnTheScreen();
  });

  test('keeps the draft when the server refuses it for the quota', async () => {
    const app = await renderRegister({
      responses: {'POST /parcels': respondWithError(403, 'quota_reached')},
    });
    await fillRegistration();
    app.setResponse('GET /me', sellerAtQuota);

    await pressButton('Register parcel');

    expect(await screen.findByText(/^Your draft is kept/)).toBeOnTheScreen();
  });
});
