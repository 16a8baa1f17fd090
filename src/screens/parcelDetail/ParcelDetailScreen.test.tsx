import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {createMemoryDevice} from '../../../dev/device/createMemoryDevice';
import {createEvent, createParcel, PARCEL_ID} from '../../../test/fixtures';
import {pressButton} from '../../../test/interactions';
import {failWithNetworkError, renderApp, respondWithError} from '../../../test/renderApp';

function renderDetail(respondWithParcel, options = {}) {
  return renderApp({
    initialUrl: `/parcels/${PARCEL_ID}`,
    responses: {'GET /parcels/:id': respondWithParcel},
    ...options,
  });
}

test.each([
  [['confirm_pickup', 'share_proof'], 'Hand to carrier'],
  [['confirm_carrier_change', 'confirm_collection'], 'Hand to new carrier'],
  [['share_proof', 'open_dispute'], 'Share proof'],
])('the primary action of %j is %s', async (availableActions, expectedLabel) => {
  await renderDetail(createParcel({availableActions}));

  expect(await screen.findByRole('button', {name: expectedLabel})).toBeEnabled();
});

describe('the Swahili primary action', () => {
  const initialWindow = Dimensions.get('window');
  afterEach(() => {
    screen.unmount();
    Dimensions.set({window: initialWindow});
  });

  test.each([
    ['confirm_pickup', 1, 'Kabidhi kwa msafirishaji'],
    ['confirm_pickup', 1.3, 'Kabidhi mzigo'],
    ['confirm_carrier_change', 1, 'Kabidhi mzigo'],
    ['confirm_collection', 1.3, 'Mpe mnunuzi'],
    ['share_proof', 1.3, 'Tuma ushahidi'],
  ])('%s at font scale %d is %s', async (action, fontScale, expectedLabel) => {
    Dimensions.set({window: {...initialWindow, width: 360, fontScale}});

    await renderDetail(createParcel({availableActions: [action]}), {
      phone: createMemoryDevice({systemLanguage: 'sw'}),
    });

    expect(await screen.findByRole('button', {name: expectedLabel})).toBeEnabled();
  });
});

test('the More sheet omits actions that the server does not list', async () => {
  await renderDetail(createParcel({availableActions: ['change_eta']}));

  await pressButton('More');

  expect(screen.getByRole('button', {name: 'Edit ETA'})).toBeEnabled();
  expect(screen.queryByText('Delete parcel')).not.toBeOnTheScreen();
});

test('a change shows how many changes are used', async () => {
  await renderDetail(createParcel({availableActions: ['change_office'], changeCount: 1}));

  await pressButton('More');

  expect(screen.getByRole('button', {name: 'Change office, 1 of 3 used'})).toBeEnabled();
});

test('a blocked action is disabled and says why', async () => {
  await renderDetail(
    createParcel({blockedActions: [{action: 'change_office', reason: 'change_limit_reached'}]}),
  );

  await pressButton('More');

  expect(screen.getByRole('button', {name: /^Change office, Change limit reached/})).toBeDisabled();
});

test('folded wrong PINs open to show each attempt', async () => {
  const events = [1, 2].map(id =>
    createEvent({id, type: 'pin_wrong', data: {purpose: 'pickup', attemptNumber: id}}),
  );
  await renderDetail(createParcel({events}));
  await screen.findByText('2 wrong PINs');

  await pressButton('Show attempts');

  expect(screen.getAllByText(/^Pickup · Attempt \d of 5$/)).toHaveLength(2);
});

test('the share button shares the public link', async () => {
  const {controls} = await renderDetail(createParcel());

  await pressButton('Share public link');

  expect(controls.log.sharedTexts).toEqual([
    'Follow parcel MWZ-7K4Q on Kabidhi: https://kabidhi.test/p/MWZ-7K4Q',
  ]);
});

test('the summary calls the buyer', async () => {
  const {controls} = await renderDetail(createParcel());

  await pressButton(/^Parcel details/);
  await pressButton(/^Call the buyer/);

  expect(controls.log.openedUrls).toEqual(['tel:+255754111218']);
});

test('an unknown parcel is reported as not found', async () => {
  await renderDetail(respondWithError(404, 'not_found'));

  expect(await screen.findByText('Parcel not found')).toBeOnTheScreen();
});

test('a visited parcel opens from the cache after a restart without a connection', async () => {
  const {closeApp, phone} = await renderDetail(createParcel());
  await screen.findByText('Ready for the carrier');
  await closeApp();

  await renderDetail(failWithNetworkError, {phone});

  expect(await screen.findByText('Ready for the carrier')).toBeOnTheScreen();
});
