import {screen} from '@testing-library/react-native';
import {createEvent, createParcel, PARCEL_ID} from '../../../test/fixtures';
import {doubleTapButton, enterText, pressButton} from '../../../test/interactions';
import {failWithNetworkError, renderApp, respondWithError} from '../../../test/renderApp';

const changedParcel = createParcel({events: [createEvent(), createEvent({id: 2})]});

async function openAction(name, parcelOverrides, responses = {}) {
  const app = await renderApp({
    initialUrl: `/parcels/${PARCEL_ID}`,
    responses: {'GET /parcels/:id': createParcel(parcelOverrides), ...responses},
  });
  await pressButton('More');
  await pressButton(new RegExp(`^${name}`));
  return app;
}

describe('the office sheet', () => {
  async function typeOffice(office, response = changedParcel) {
    const app = await openAction(
      'Change office',
      {availableActions: ['change_office'], office: 'Buzuruga', changeCount: 2},
      {'POST /parcels/:id/office': response},
    );
    await enterText('New office', office);
    return app;
  }

  test('shows the changes used', async () => {
    await typeOffice('');

    expect(await screen.findByText('2 of 3 used')).toBeOnTheScreen();
  });

  test('names the cause of an empty office and sends nothing', async () => {
    const app = await typeOffice('  ');

    await pressButton('Save');

    expect(await screen.findByText("Enter the office's name.")).toBeOnTheScreen();
    expect(app.getRequests('POST /parcels/:id/office')).toEqual([]);
  });

  test('sends one request for a double tap', async () => {
    const app = await typeOffice('Nyegezi ');

    await doubleTapButton('Save');

    await screen.findByText('Office saved');
    expect(app.getRequests('POST /parcels/:id/office')).toMatchObject([
      {body: {office: 'Nyegezi'}},
    ]);
  });

  test('says when the value was already set', async () => {
    await typeOffice('Buzuruga', createParcel());

    await pressButton('Save');

    expect(await screen.findByText('That is already set, so nothing changed')).toBeOnTheScreen();
  });

  test('keeps the text after a network error', async () => {
    await typeOffice('Nyegezi', failWithNetworkError);

    await pressButton('Save');

    await screen.findByText(/Can't reach server/);
    expect(screen.getByLabelText('New office')).toHaveDisplayValue('Nyegezi');
  });

  test('asks before discarding typed text', async () => {
    await typeOffice('Nyegezi');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('New office')).toHaveDisplayValue('Nyegezi');
  });
});

test("the carrier sheet shows the server's refusal beside the field", async () => {
  await openAction(
    'Change carrier',
    {availableActions: ['change_carrier']},
    {
      'POST /parcels/:id/carrier': respondWithError(422, 'carrier_is_buyer', {
        field: 'carrierPhone',
      }),
    },
  );
  await enterText("New carrier's phone", '0754 111 218');

  await pressButton('Save');

  expect(await screen.findByHintText(/need different numbers/)).toHaveDisplayValue('0754 111 218');
});

describe('the no-show sheet', () => {
  test('requires a reason', async () => {
    await openAction('Mark no-show', {availableActions: ['mark_no_show']});

    await pressButton('Mark as failed');

    expect(await screen.findByText('Choose what happened.')).toBeOnTheScreen();
  });

  test('offers no absent carrier for self-carry', async () => {
    await openAction('Mark no-show', {availableActions: ['mark_no_show'], mode: 'self'});

    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(screen.queryByRole('radio', {name: "The carrier didn't come"})).toBeNull();
  });

  test('asks for the ETA when there is none', async () => {
    await openAction('Mark no-show', {
      blockedActions: [{action: 'mark_no_show', reason: 'eta_required'}],
    });

    expect(screen.getByRole('button', {name: /^Expected arrival/})).toBeOnTheScreen();
  });
});

test('notification permission is requested at the first cancellation request only', async () => {
  const parcel = {availableActions: ['request_cancel']};
  const app = await openAction('Request cancel', parcel, {
    'POST /parcels/:id/cancel-request': createParcel(parcel),
  });
  expect(app.controls.log.permissionRequests).toEqual([]);

  await pressButton('Ask the buyer');
  await pressButton('More');
  await pressButton('Request cancel');
  await pressButton('Ask the buyer');

  expect(app.getRequests('POST /parcels/:id/cancel-request')).toHaveLength(2);
  expect(app.controls.log.permissionRequests).toEqual(['notifications']);
});

test('a refused deletion says why', async () => {
  await openAction(
    'Delete parcel',
    {availableActions: ['delete']},
    {'DELETE /parcels/:id': respondWithError(409, 'dispute_open')},
  );

  await pressButton('Delete parcel');

  expect(await screen.findByRole('alert')).toHaveTextContent('This parcel has an open dispute.');
});
