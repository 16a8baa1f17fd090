import fc from 'fast-check';
import {expect, test} from 'vitest';
import {operationArbitrary, parcelOperations} from './support/parcelOperations.ts';
import {registerParcel} from './support/parcels.ts';
import {createTestServer, START_TIME} from './support/testServer.ts';

const SEEDS = [1, 2, 3, 4, 5, 6];
const FINAL_STATUSES = ['delivered', 'cancelled', 'failed'];
const DISPUTE_EVENTS = ['dispute_opened', 'problem_reported'];
const STATUS_BY_EVENT = {
  registered: 'registered',
  pickup_confirmed: 'in_transit',
  collection_confirmed: 'delivered',
  cancel_confirmed: 'cancelled',
  no_show: 'failed',
};
const LEGAL_HISTORIES = {
  carrier: /^registered( in_transit( delivered)?| (in_transit )?(cancelled|failed))?$/,
  self: /^registered( (delivered|cancelled|failed))?$/,
};

const server = await createTestServer();

const scenarioArbitrary = fc.record({
  mode: fc.constantFrom('carrier', 'carrier', 'carrier', 'self'),
  operations: fc.array(operationArbitrary, {minLength: 16, maxLength: 24}),
});

function expectStatusMatchesEvents({mode, status, events}) {
  const statusHistory = events.flatMap(({type}) => STATUS_BY_EVENT[type] ?? []);
  expect(statusHistory.join(' ')).toMatch(LEGAL_HISTORIES[mode]);
  expect(status).toBe(statusHistory.at(-1));
}

function expectValidTransition(previous, current) {
  expect(current.events.slice(0, previous.events.length)).toEqual(previous.events);
  if (!FINAL_STATUSES.includes(previous.status)) return;
  expect(current).toMatchObject({status: previous.status, condition: previous.condition});
  const newTypes = current.events.slice(previous.events.length).map(({type}) => type);
  expect(newTypes.filter(type => !DISPUTE_EVENTS.includes(type))).toEqual([]);
}

function expectChangeCountMatchesEvents({changeCount, events}) {
  const changeCounts = events.flatMap(({data}) => data.changeCount ?? []);
  expect(changeCounts).toEqual([1, 2, 3].slice(0, changeCount));
}

/** `parcel` is the seller's only parcel, or undefined once it is deleted. */
async function expectCountersMatchEvents(seller, parcel) {
  const collections = parcel?.events.filter(({type}) => type === 'collection_confirmed') ?? [];
  const [profile, page] = await Promise.all([seller.get('/me'), seller.get('/parcels')]);
  expect(profile.body).toMatchObject({
    confirmedDeliveries: collections.length,
    damagedDeliveries: collections.filter(({data}) => data.condition === 'damaged').length,
  });
  expect(page.body.statusCounts).toMatchObject({
    ...{registered: 0, in_transit: 0, delivered: 0, cancelled: 0, failed: 0},
    ...(parcel && {[parcel.status]: 1}),
  });
}

async function runScenario({mode, operations}) {
  server.clock.set(START_TIME);
  server.smsSender.failingPhones.clear();
  const seller = await server.createSeller({plan: 'business'});
  let parcel = await registerParcel(seller, {mode, etaDate: '2027-01-10'});
  const context = {server, seller, parcel};

  for (const {name, ...operationArguments} of operations) {
    const response = await parcelOperations[name](context, operationArguments);
    expect(response?.status ?? 200, name).toBeLessThan(500);

    const detail = await seller.get(`/parcels/${parcel.id}`);
    if (detail.status === 404) {
      expect([name, parcel.status]).toEqual(['deleteParcel', 'registered']);
      return expectCountersMatchEvents(seller, undefined);
    }
    expectValidTransition(parcel, detail.body);
    parcel = detail.body;
    expectStatusMatchesEvents(parcel);
    expectChangeCountMatchesEvents(parcel);
  }
  await expectCountersMatchEvents(seller, parcel);
}

// Shrinking replays whole scenarios, and would turn a failure into a timeout without its cause.
test.each(SEEDS)(
  'random operations never leave a final status or change a status without its event (seed %i)',
  seed =>
    fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), {
      seed,
      numRuns: 6,
      endOnFailure: true,
    }),
);
