import {screen, userEvent} from '@testing-library/react-native';
import {createEvent, createParcel, PARCEL_ID} from '../../../test/fixtures';
import {pressButton} from '../../../test/interactions';
import {failWithNetworkError, renderApp} from '../../../test/renderApp';

const ROUTE = 'POST /parcels/:id/disputes';

function createDisputedParcel(data) {
  return createParcel({
    hasOpenDispute: true,
    events: [createEvent(), createEvent({id: 2, type: 'dispute_opened', data})],
  });
}

function renderDetail(parcel, responses = {}) {
  return renderApp({
    initialUrl: `/parcels/${PARCEL_ID}`,
    responses: {'GET /parcels/:id': parcel, ...responses},
  });
}

async function submitReason(reason, responder = {}) {
  const parcel = createParcel({availableActions: ['open_dispute']});
  const app = await renderDetail(parcel, {[ROUTE]: responder});
  await pressButton('More');
  await pressButton('Open a dispute');
  await userEvent.paste(screen.getByLabelText('What went wrong?'), reason);
  await pressButton('Open dispute');
  return app;
}

test('opening a dispute sends the reason and shows the card', async () => {
  const app = await submitReason(
    ' Lost ',
    createDisputedParcel({openedBy: 'seller', note: 'Lost'}),
  );

  expect(await screen.findByText('Dispute in review')).toBeOnTheScreen();
  expect(app.getRequests(ROUTE)).toMatchObject([{body: {reason: 'Lost'}}]);
});

test.each([
  ['a blank', '  ', 'Tell the reviewer what went wrong.'],
  ['a long', 'a'.repeat(501), 'Use at most 500 characters.'],
])('%s reason is refused beside its field', async (_name, reason, expectedMessage) => {
  const app = await submitReason(reason);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(app.getRequests(ROUTE)).toEqual([]);
});

test('a network error keeps the reason', async () => {
  await submitReason('Lost', failWithNetworkError);

  expect(await screen.findByText(/Can't reach server/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Lost')).toBeOnTheScreen();
});

test('the card names who opened the dispute', async () => {
  await renderDetail(createDisputedParcel({openedBy: 'buyer'}));

  expect(await screen.findByText(/^Opened by the buyer/)).toBeOnTheScreen();
});
