import {createEvent} from '../../test/fixtures';
import {expect, test} from '../support/fixtures';
import {matchPath, stubResponse} from '../support/stubResponse';

const CARRIER = '0713 ••• 560';
const NEW_CARRIER = '0688 ••• 014';
const BUYER = '0754 ••• 218';
const LONG_OFFICE = 'Nyegezi bus terminal, Kilimanjaro Express parcel office no 4';
const FINAL_ACTIONS = {availableActions: ['share_proof', 'open_dispute'], blockedActions: []};

test.use({sellerOptions: {plan: 'pro', parcelCount: 3}});

function getInstant(hoursAgo) {
  return new Date(Date.now() - hoursAgo * 3_600_000).toISOString();
}

function createEvents(events) {
  return events.map((event, index) =>
    createEvent({id: index + 1, at: getInstant((events.length - index) ** 2 / 4), ...event}),
  );
}

function createNode(role, state, hoursAgo?, phoneMasked = null) {
  return {role, state, at: hoursAgo ? getInstant(hoursAgo) : null, phoneMasked};
}

function createInTransitState(photoKeys) {
  return {
    status: 'in_transit',
    custodyState: 'with_carrier',
    office: 'Nyegezi office',
    waybillNumber: 'KX-20417',
    etaDate: getInstant(-27).slice(0, 10),
    noShowAvailableDate: getInstant(-51).slice(0, 10),
    changeCount: 1,
    custodyChain: [
      createNode('seller', 'confirmed', 3),
      createNode('carrier', 'confirmed', 2),
      createNode('buyer', 'pending'),
    ],
    availableActions: [
      'confirm_collection',
      'change_carrier',
      'change_office',
      'change_eta',
      'request_cancel',
      'share_proof',
      'open_dispute',
    ],
    blockedActions: [
      {action: 'mark_no_show', reason: 'no_show_too_early'},
      {action: 'change_buyer_phone', reason: 'buyer_phone_already_changed'},
    ],
    events: createEvents([
      {type: 'registered', photoKeys: photoKeys.slice(0, 1)},
      {type: 'pin_wrong', data: {purpose: 'pickup', attemptNumber: 1}},
      {type: 'pickup_confirmed', actorPhoneMasked: CARRIER, photoKeys: photoKeys.slice(1)},
      {type: 'office_changed', data: {oldValue: 'Buzuruga', newValue: 'Nyegezi', changeCount: 1}},
    ]),
  };
}

function createLongestState(photoKeys) {
  const note =
    'One corner of the carton was crushed and wet, and two of the six baskets have torn handles.';
  return {
    ...FINAL_ACTIONS,
    status: 'delivered',
    condition: 'damaged',
    declaredValueTzs: 50_000_000,
    description:
      'Hand-woven sisal baskets in three sizes, with leather handles, packed in two cartons and wrapped in a blue tarpaulin',
    custodyChain: [
      createNode('seller', 'confirmed', 90),
      createNode('carrier', 'confirmed', 50, CARRIER),
      createNode('carrier', 'confirmed', 25, NEW_CARRIER),
      createNode('buyer', 'confirmed', 2),
    ],
    events: createEvents([
      {type: 'registered', photoKeys},
      {type: 'sms_failed', actorPhoneMasked: CARRIER, data: {purpose: 'pickup'}},
      ...[1, 2, 3].map(attemptNumber => ({
        type: 'pin_wrong',
        data: {purpose: 'pickup', attemptNumber},
      })),
      {type: 'pin_resent', data: {purpose: 'pickup', resendNumber: 1}},
      {type: 'pickup_confirmed', actorPhoneMasked: CARRIER, data: {waybillNumber: 'KX-20417'}},
      {type: 'carrier_change_started', data: {oldValue: CARRIER, newValue: NEW_CARRIER}},
      {type: 'carrier_change_abandoned'},
      {
        type: 'carrier_changed',
        data: {oldValue: CARRIER, newValue: NEW_CARRIER, changeCount: 1, isHandover: true},
      },
      {type: 'office_changed', data: {newValue: LONG_OFFICE}},
      {type: 'buyer_phone_changed', data: {oldValue: '0754 ••• 281', newValue: BUYER}},
      {type: 'cancel_requested', actorPhoneMasked: BUYER},
      {type: 'cancel_expired'},
      {type: 'cancel_denied', actorPhoneMasked: BUYER},
      {
        type: 'collection_confirmed',
        actorPhoneMasked: BUYER,
        photoKeys,
        data: {condition: 'damaged', note},
      },
      {type: 'dispute_opened', actorPhoneMasked: BUYER, data: {openedBy: 'buyer'}},
      {type: 'dispute_closed', data: {outcome: 'damaged_in_transit'}},
    ]),
  };
}

function createNoShowState(photoKeys) {
  const {events} = createInTransitState(photoKeys);
  const etaDate = getInstant(48).slice(0, 10);
  return {
    ...FINAL_ACTIONS,
    status: 'failed',
    noShowReason: 'buyer_absent',
    custodyState: 'with_carrier',
    etaDate,
    custodyChain: [
      createNode('seller', 'confirmed', 96),
      createNode('carrier', 'confirmed', 95),
      createNode('buyer', 'broken'),
    ],
    events: createEvents([
      events[0],
      events[2],
      {type: 'eta_changed', data: {oldValue: getInstant(72).slice(0, 10), newValue: etaDate}},
      {type: 'no_show', data: {reason: 'buyer_absent'}},
    ]),
  };
}

function createCancelledState() {
  return {
    ...FINAL_ACTIONS,
    status: 'cancelled',
    custodyChain: [
      createNode('seller', 'confirmed', 30),
      createNode('carrier', 'broken'),
      createNode('buyer', 'pending'),
    ],
    events: createEvents([
      {type: 'cancel_requested', actorPhoneMasked: BUYER},
      {type: 'cancel_confirmed', actorPhoneMasked: BUYER},
    ]),
  };
}

/** Opens a sample parcel whose fields are overridden by the result of `createState`. */
async function openParcel({app, api, server}, createState) {
  const {items} = await api.get('/parcels');
  const parcel = await api.getParcel(items[0].id);
  const photoKeys = items.map(item => item.photoKeys[0]);
  await stubResponse(app, server, `/parcels/${parcel.id}`, {...parcel, ...createState(photoKeys)});
  await app.goto(`/parcels/${parcel.id}`);
  await expect(app.getByRole('button', {name: 'Parcel details'}).locator('img')).toBeAttached();
}

test('registered', async ({app, api, server, capture}) => {
  await openParcel({app, api, server}, () => ({}));
  await capture('01-registered');
});

test('in transit', async ({app, api, server, capture}) => {
  await openParcel({app, api, server}, createInTransitState);
  await capture('02-in-transit');

  await app.getByRole('button', {name: 'Parcel details'}).click();
  await capture('03-summary');

  await app.getByRole('dialog').getByRole('button', {name: 'Open photo 1'}).click();
  await capture('03-summary-viewer');

  await app.getByRole('button', {name: 'Close'}).click();
  await app.getByRole('button', {name: 'Close'}).click();
  await app.getByRole('button', {name: 'More'}).click();
  await capture('04-more');
  await capture('05-more-end', {
    prepare: () => app.getByRole('dialog').getByRole('button').last().scrollIntoViewIfNeeded(),
  });
});

test('no-show', async ({app, api, server, capture}) => {
  await openParcel({app, api, server}, createNoShowState);
  await capture('06-no-show');
});

test('cancelled', async ({app, api, server, capture}) => {
  await openParcel({app, api, server}, createCancelledState);
  await capture('07-cancelled');
});

test('self-carry', async ({app, api, capture}) => {
  const parcel = await api.registerParcel({mode: 'self', destinationCity: 'Dar es Salaam'});
  await app.goto(`/parcels/${parcel.id}`);
  await expect(app.getByText('You are taking it')).toBeVisible();
  await capture('08-self-carry');
});

test('longest values', async ({app, api, server, capture}) => {
  await openParcel({app, api, server}, createLongestState);
  await capture('09-two-carriers');

  await app.getByRole('button', {name: 'Show attempts'}).click();
  for (const [name, rowIndex] of [
    ['10-history-start', 0],
    ['11-history-middle', 6],
    ['12-history-end', 12],
  ]) {
    const row = app.getByRole('list').last().getByRole('listitem').nth(rowIndex);
    await capture(name, {prepare: () => row.evaluate(element => element.scrollIntoView())});
  }
});

test('unavailable', async ({app, server, capture}) => {
  const path = '/parcels/00000000-0000-4000-8000-000000000000';
  await app.goto(path);
  await expect(app.getByText('Parcel not found')).toBeVisible();
  await capture('13-not-found');

  await app.route(matchPath(server, path), route => route.abort());
  await app.reload();
  await expect(app.getByRole('button', {name: 'Try again'})).toBeVisible();
  await capture('14-unreachable');

  await app.route(matchPath(server, path), () => {});
  await app.reload();
  await expect(app.getByRole('heading', {name: 'Parcel', exact: true})).toBeVisible();
  await capture('15-loading');
});

test('only the card is cached', async ({app, api, server, context, capture}) => {
  const {items} = await api.get('/parcels');
  const card = {
    ...items[0],
    status: 'in_transit',
    custodyState: 'with_carrier',
    lastEventType: 'pickup_confirmed',
  };
  const path = `/parcels/${card.id}`;
  const parcel = {...(await api.getParcel(card.id)), ...createInTransitState(card.photoKeys)};
  await stubResponse(app, server, '/parcels', {...(await api.get('/parcels')), items: [card]});
  const detailRoute = new Promise(resolve => app.route(matchPath(server, path), resolve));
  await app.goto('/');
  await app.getByText(card.code).click();
  await capture('16-card-loading');

  await context.setOffline(true);
  await (await detailRoute).abort();
  await expect(app.getByText('The rest needs a connection')).toBeVisible();
  await capture('17-card-offline');

  await stubResponse(app, server, path, parcel);
  await context.setOffline(false);
  await expect(app.getByRole('button', {name: 'More'})).toBeVisible();
  await capture('18-card-loaded');
});
