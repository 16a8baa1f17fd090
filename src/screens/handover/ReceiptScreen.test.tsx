import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {createEvent, createParcel, PARCEL_ID} from '../../../test/fixtures';
import {renderApp} from '../../../test/renderApp';

const initialWindow = Dimensions.get('window');

afterEach(() => Dimensions.set({window: initialWindow}));

test.each([
  [360, /tap "Buyer collecting"/],
  [320, /tap "Hand to buyer"/],
])(
  "at width %d, a pickup's receipt names the detail screen's button",
  async (width, expectedText) => {
    Dimensions.set({window: {...initialWindow, width, fontScale: 1}});
    const events = [createEvent({id: 2, type: 'pickup_confirmed'})];

    await renderApp({
      initialUrl: `/parcels/${PARCEL_ID}/receipt/2`,
      responses: {'GET /parcels/:id': createParcel({status: 'in_transit', events})},
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
