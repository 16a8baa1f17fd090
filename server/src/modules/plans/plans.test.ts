import {expect, test} from 'vitest';
import {confirmPickup} from '../../../test/support/handover.ts';
import {listNotificationContents} from '../../../test/support/inbox.ts';
import {buildNewParcel, registerParcel} from '../../../test/support/parcels.ts';
import {buyPlan, getPlanOverview, PAYER_PHONE} from '../../../test/support/payments.ts';
import {createTestServer} from '../../../test/support/testServer.ts';
import {DAY_SECONDS} from '../../lib/time.ts';
import {updateSeller} from '../sellers/sellerQueries.ts';

const server = await createTestServer();
const {clock} = server;

async function createSellerWithUsage(plan, parcelCount) {
  const seller = await server.createSeller({plan});
  await updateSeller(server.database, seller.id, {
    monthParcels: parcelCount,
    lifetimeParcels: parcelCount,
  });
  return seller;
}

async function postRegistration(seller) {
  return (await seller.post('/parcels', await buildNewParcel(seller))).status;
}

test('a free seller is offered both plans, with Pro suggested', async () => {
  expect(await getPlanOverview(await server.createSeller())).toMatchObject({
    plan: 'free',
    quota: {used: 0, limit: 3, resetDate: null},
    suggestedPlan: 'pro',
    offers: [
      {plan: 'pro', kind: 'new', priceTzs: 10_000, parcelsPerMonth: 20, pinsPerHour: 30},
      {plan: 'business', kind: 'new', priceTzs: 60_000, parcelsPerMonth: 150, pinsPerHour: 100},
    ],
  });
});

test('a Pro seller at the limit is pointed to Business and the reset date', async () => {
  const seller = await createSellerWithUsage('pro', 20);
  clock.advance(18 * DAY_SECONDS);

  expect(await getPlanOverview(seller)).toMatchObject({
    quota: {remaining: 0, resetDate: '2027-02-01'},
    suggestedPlan: 'business',
    offers: [
      {kind: 'renewal', remainingParcels: 0, forfeitedDays: 0},
      {kind: 'upgrade', remainingParcels: 130, forfeitedDays: 12},
    ],
  });
});

test('a renewal extends the expiry and adds no quota', async () => {
  const seller = await createSellerWithUsage('pro', 20);

  await buyPlan(server, seller, 'pro');

  expect(await getPlanOverview(seller)).toMatchObject({
    expiresAt: '2027-03-11T07:00:00.000Z',
    quota: {remaining: 0},
  });
});

test("an upgrade starts 30 days at once and keeps the month's usage", async () => {
  const seller = await createSellerWithUsage('pro', 20);
  clock.advance(10 * DAY_SECONDS);

  await buyPlan(server, seller, 'business');

  expect(await getPlanOverview(seller)).toMatchObject({
    plan: 'business',
    expiresAt: '2027-02-19T07:00:05.000Z',
    deferredProDays: 0,
    quota: {used: 20, limit: 150},
  });
});

test('Pro is offered to a Business seller only after expiry', async () => {
  const seller = await server.createSeller({plan: 'business'});
  const payForPro = () => seller.post('/plans/pay', {plan: 'pro', payerPhone: PAYER_PHONE});

  expect((await payForPro()).body.code).toBe('plan_not_offered');
  clock.advance(30 * DAY_SECONDS);
  expect((await payForPro()).body.state).toBe('pending');
});

test('the quota resets at 21:00 UTC on the last day of the month', async () => {
  const seller = await createSellerWithUsage('pro', 20);

  clock.set('2027-01-31T20:59:59Z');
  expect(await postRegistration(seller)).toBe(403);
  clock.set('2027-01-31T21:00:00Z');
  expect(await postRegistration(seller)).toBe(200);
  expect((await getPlanOverview(seller)).quota).toEqual({
    limit: 20,
    used: 1,
    remaining: 19,
    resetDate: '2027-03-01',
  });
});

test('expiry restores the free limit before the job runs, and handovers keep working', async () => {
  const seller = await createSellerWithUsage('pro', 5);
  const parcel = await registerParcel(seller);

  clock.advance(30 * DAY_SECONDS);

  expect(await postRegistration(seller)).toBe(403);
  expect((await confirmPickup(server, seller, parcel)).status).toBe('in_transit');
});

test('the seller is warned once 3 days before expiry, and told once at expiry', async () => {
  const seller = await server.createSeller({plan: 'pro'});
  const runJobsTwice = async instant => {
    clock.set(instant);
    await Promise.all([server.runPeriodicOperations(), server.runPeriodicOperations()]);
    return (await listNotificationContents(seller)).map(({kind}) => kind);
  };

  expect(await runJobsTwice('2027-02-06T06:59:59Z')).toEqual([]);
  expect(await runJobsTwice('2027-02-06T07:00:00Z')).toEqual(['plan_expiring']);
  expect(await runJobsTwice('2027-02-09T06:59:59Z')).toEqual(['plan_expiring']);
  expect(await runJobsTwice('2027-02-09T07:00:00Z')).toEqual(['plan_expiring', 'plan_expired']);
});

test('a renewed plan gets a warning before its new expiry', async () => {
  const seller = await server.createSeller({plan: 'pro'});
  clock.advance(28 * DAY_SECONDS);
  await server.runPeriodicOperations();
  await buyPlan(server, seller, 'pro');
  clock.advance(30 * DAY_SECONDS);

  await server.runPeriodicOperations();

  expect((await listNotificationContents(seller)).at(-1)).toEqual({
    kind: 'plan_expiring',
    plan: 'pro',
    date: '2027-03-11',
  });
});

test('a free seller is warned with one parcel left and at the limit', async () => {
  const seller = await server.createSeller();

  for (let index = 0; index < 3; index++) await registerParcel(seller);

  expect(await listNotificationContents(seller)).toEqual([
    {kind: 'quota_warning', plan: 'free', remainingCount: 1},
    {kind: 'quota_reached', plan: 'free', remainingCount: 0},
  ]);
});

test.each([
  ['pro', 14, 4],
  ['business', 118, 30],
])(
  'a %s seller is warned once at four fifths of the quota',
  async (plan, parcelCount, remainingCount) => {
    const seller = await createSellerWithUsage(plan, parcelCount);

    for (let index = 0; index < 3; index++) await registerParcel(seller);

    expect(await listNotificationContents(seller)).toEqual([
      {kind: 'quota_warning', plan, remainingCount, date: '2027-02-01'},
    ]);
  },
);
