import {act, screen, within} from '@testing-library/react-native';
import {createParcel, createParcelCard, createParcelPage} from '../../../test/fixtures';
import {pressButton} from '../../../test/interactions';
import {failWithNetworkError, renderApp, respondWithError} from '../../../test/renderApp';

const DETAIL_ROUTE = 'GET /parcels/:id';
const IN_TRANSIT = {
  status: 'in_transit',
  custodyState: 'with_carrier',
  lastEventType: 'pickup_confirmed',
};

async function openCard(respondWithParcel, cardOverrides = IN_TRANSIT) {
  const app = await renderApp({
    responses: {
      'GET /parcels': createParcelPage([createParcelCard(cardOverrides)]),
      [DETAIL_ROUTE]: respondWithParcel,
    },
  });
  await pressButton(/^MWZ-7K4Q/);
  return app;
}

function listChainLabels() {
  return within(screen.getByLabelText('Custody chain'))
    .getAllByRole('listitem')
    .map(node => node.props['aria-label']);
}

test("shows the card's data while the detail loads, with no other request", async () => {
  const {getRequests} = await openCard(() => new Promise(() => {}));

  expect(screen.getByRole('heading', {name: 'MWZ-7K4Q'})).toBeOnTheScreen();
  expect(screen.getByText('On its way to Mwanza')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Parcel details, Running shoes, 2 pairs, Mwanza, Buyer 0754 ••• 218'),
  ).toBeOnTheScreen();
  expect(getRequests('GET /parcels')).toHaveLength(1);
  expect(getRequests(DETAIL_ROUTE)).toHaveLength(1);
});

test('does not offer the summary to TalkBack as clickable', async () => {
  await openCard(failWithNetworkError);

  expect(screen.getByLabelText(/^Parcel details/)).toHaveProp('focusable', false);
});

test('does not claim that the ETA is unset', async () => {
  await openCard(failWithNetworkError);

  expect(screen.getByText('Carrier confirmed pickup')).toBeOnTheScreen();
  expect(screen.queryByText('No arrival date is set')).toBeNull();
});

test.each([
  [
    IN_TRANSIT,
    [
      'You, Confirmed',
      'Carrier, Confirmed, Handover confirmed',
      'Buyer, Not yet, Handover pending',
    ],
  ],
  [{status: 'cancelled', mode: 'self'}, ['You, Confirmed', 'Buyer, Cancelled, Handover failed']],
])('derives the custody chain of %j', async (cardOverrides, expectedLabels) => {
  await openCard(failWithNetworkError, cardOverrides);

  expect(listChainLabels()).toEqual(expectedLabels);
});

test('says that the rest needs a connection, and offers no action', async () => {
  await openCard(failWithNetworkError);

  expect(await screen.findByText('The rest needs a connection')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'More'})).toBeNull();
});

test('loads the detail when the connection returns', async () => {
  const {controls, setResponse} = await openCard(failWithNetworkError);
  await act(async () => controls.setOnline(false));
  setResponse(DETAIL_ROUTE, createParcel());

  await act(async () => controls.setOnline(true));

  expect(await screen.findByText('TSh 145,000')).toBeOnTheScreen();
});

test('reports a server error, and loads the detail on retry', async () => {
  const {setResponse} = await openCard(respondWithError(500, 'internal_error'));
  await screen.findByRole('alert');
  setResponse(DETAIL_ROUTE, createParcel());

  await pressButton('Try again');

  expect(await screen.findByText('TSh 145,000')).toBeOnTheScreen();
});

test('gives way to "not found" for a deleted parcel', async () => {
  await openCard(respondWithError(404, 'not_found'));

  expect(await screen.findByText('Parcel not found')).toBeOnTheScreen();
});
