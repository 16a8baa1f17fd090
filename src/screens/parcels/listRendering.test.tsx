import {screen} from '@testing-library/react-native';
import {createParcel, createParcelPage} from '../../../test/fixtures';
import {pullToRefresh} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import * as parcelProgress from './parcelProgress';

function createParcels(parcelCount) {
  return Array.from({length: parcelCount}, (_value, index) =>
    createParcel({
      id: `parcel-${index}`,
      description: `Order ${index}`,
      lastEventAt: '2020-01-10T04:55:00.000Z',
    }),
  );
}

// A card calls `describeProgress` once per render.
function spyOnCardRenders() {
  return jest.spyOn(parcelProgress, 'describeProgress');
}

afterEach(() => jest.restoreAllMocks());

test('a refetch with no change re-renders no card', async () => {
  const {getRequests} = await renderApp({
    responses: {'GET /parcels': createParcelPage(createParcels(5))},
  });
  await screen.findByText('Order 4');
  const cardRenders = spyOnCardRenders();

  await pullToRefresh('parcel-list');

  expect(getRequests('GET /parcels')).toHaveLength(2);
  expect(cardRenders).not.toHaveBeenCalled();
});

test('a refetch with one changed parcel re-renders only its card', async () => {
  const [firstParcel, ...otherParcels] = createParcels(5);
  const {setResponse} = await renderApp({
    responses: {'GET /parcels': createParcelPage([firstParcel, ...otherParcels])},
  });
  await screen.findByText('Order 4');
  const cardRenders = spyOnCardRenders();
  setResponse(
    'GET /parcels',
    createParcelPage([{...firstParcel, attentionReason: 'past_eta'}, ...otherParcels]),
  );

  await pullToRefresh('parcel-list');

  await screen.findByText('Past its ETA');
  expect(cardRenders.mock.calls.map(([parcel]) => parcel.id)).toEqual(['parcel-0']);
});
