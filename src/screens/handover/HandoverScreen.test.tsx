import {screen, userEvent} from '@testing-library/react-native';
import {createEvent, PARCEL_ID} from '../../../test/fixtures';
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
import {enterText, pressButton} from '../../../test/interactions';
import {respondWithError} from '../../../test/renderApp';

describe('pickup', () => {
  test('sends the PIN, the photos and the waybill number', async () => {
    const {getRequests} = await renderHandover();
    await addPhoto();
    await pressButton('Add waybill number');
    await enterText('Waybill number', ' AB 2041 ');

    await confirmPickup();

    await screen.findByText('Pickup confirmed');
    expect(getRequests(CONFIRM)[0].body).toEqual({
      challengeId: 'challenge-1',
      attemptId: expect.any(String),
      pin: '481726',
      photoKeys: ['photo-1'],
      waybillNumber: 'AB 2041',
    });
  });

  test('ends on a receipt, with a haptic', async () => {
    const {controls} = await renderHandover();
    await addPhoto();

    await confirmPickup();

    expect(await screen.findByText('Pickup confirmed')).toBeOnTheScreen();
    for (const text of ['0713 ••• 560', '10 Jan 2027, 08:31', '3 more to become Trusted']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(controls.log.haptics).toEqual(['success']);
  });

  test('cannot be confirmed with five digits', async () => {
    await renderHandover();

    await typePin('48172');

    expect(screen.getByRole('button', {name: 'Confirm pickup'})).toBeDisabled();
  });

  test('without a photo asks for one and keeps the digits', async () => {
    const {getRequests} = await renderHandover();

    await confirmPickup();

    expect(await screen.findByText('Add at least one photo of the handover.')).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit PIN')).toHaveDisplayValue('481726');
    expect(getRequests(CONFIRM)).toEqual([]);
  });

  test('offers to call the carrier', async () => {
    const {controls} = await renderHandover();

    await pressButton('Call carrier');

    expect(controls.log.openedUrls).toEqual(['tel:+255713333560']);
  });

  test('that is already recorded sends no PIN', async () => {
    const {getRequests} = await renderHandover({[GET_PARCEL]: PICKED_UP_PARCEL});

    expect(await screen.findByText("This handover isn't open")).toBeOnTheScreen();
    expect(getRequests(SEND)).toEqual([]);
  });
});

describe("without a carrier's phone", () => {
  async function submitPhone(typedPhone, responses = {}) {
    const app = await renderHandover({
      [GET_PARCEL]: {...REGISTERED_PARCEL, carrierPhone: null},
      ...responses,
    });
    await enterText("Carrier's phone", typedPhone);
    await pressButton('Send PIN');
    return app;
  }

  test('the PIN goes to the typed number', async () => {
    const {getRequests} = await submitPhone('0713 333 560');

    expect(await screen.findByText('PIN sent to 0713 333 560')).toBeOnTheScreen();
    expect(getRequests(SEND).map(({body}) => body)).toEqual([
      {purpose: 'pickup', carrierPhone: '0713 333 560'},
    ]);
  });

  test('a short number is refused without a request', async () => {
    const {getRequests} = await submitPhone('0713 333');

    expect(await screen.findByText(/This number is too short/)).toBeOnTheScreen();
    expect(getRequests(SEND)).toEqual([]);
  });

  test("the seller's own number suggests self-carry", async () => {
    await submitPhone('0712 345 678', {
      [SEND]: respondWithError(422, 'carrier_is_seller', {field: 'carrierPhone'}),
    });

    expect(await screen.findByText(/register it with "I carry it"/)).toBeOnTheScreen();
  });
});

describe('collection', () => {
  async function renderCollection(condition) {
    const collectionEvent = createEvent({
      id: 3,
      type: 'collection_confirmed',
      data: {condition: condition?.toLowerCase()},
    });
    const app = await renderHandover(
      {
        [GET_PARCEL]: PICKED_UP_PARCEL,
        [SEND]: createChallenge({purpose: 'collection', recipientPhone: '+255754111218'}),
        [CONFIRM]: {...PICKED_UP_PARCEL, events: [...PICKED_UP_PARCEL.events, collectionEvent]},
      },
      {initialUrl: `/parcels/${PARCEL_ID}/handover/collection`},
    );
    await addPhoto();
    await typePin();
    if (condition) await userEvent.press(screen.getByRole('radio', {name: condition}));
    return app;
  }

  test('suggests a photo for a seller who is not there', async () => {
    await renderCollection();

    expect(screen.getByText(/Use a photo that the buyer sent, or the receipt/)).toBeOnTheScreen();
  });

  test.each([
    [undefined, 'Choose Intact or Damaged.'],
    ['Damaged', 'Describe the damage.'],
  ])('with the condition %s and no note says "%s"', async (condition, expectedError) => {
    const {getRequests} = await renderCollection(condition);

    await pressButton('Confirm collection');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(getRequests(CONFIRM)).toEqual([]);
  });

  test('of a damaged parcel sends the note', async () => {
    const {getRequests} = await renderCollection('Damaged');
    await enterText('What is damaged', 'Box crushed');

    await pressButton('Confirm collection');

    expect(await screen.findByText('Delivered, damaged')).toBeOnTheScreen();
    expect(getRequests(CONFIRM)[0].body).toMatchObject({condition: 'damaged', note: 'Box crushed'});
  });

  test('changed back to intact sends no note', async () => {
    const {getRequests} = await renderCollection('Damaged');
    await enterText('What is damaged', 'Box crushed');
    await userEvent.press(screen.getByRole('radio', {name: 'Intact'}));

    await pressButton('Confirm collection');

    await screen.findByText("The buyer's PIN is now on record.");
    expect(getRequests(CONFIRM)[0].body).not.toHaveProperty('note');
  });
});
