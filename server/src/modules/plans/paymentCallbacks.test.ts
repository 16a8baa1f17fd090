import {afterEach, expect, test, vi} from 'vitest';
import {UNRESPONSIVE_PAYER_PHONE} from '../../../dev/fakePaymentGateway.ts';
import {listNotificationContents} from '../../../test/support/inbox.ts';
import {
  buyPlan,
  getPlanOverview,
  markPaid,
  sendCallback,
  startPayment,
} from '../../../test/support/payments.ts';
import {createTestServer} from '../../../test/support/testServer.ts';
import {subscriptions} from '../../db/schema/plans.ts';
import {sellers} from '../../db/schema/sellers.ts';
import {DAY_SECONDS} from '../../lib/time.ts';
import {updateSeller} from '../sellers/sellerQueries.ts';

const server = await createTestServer();

afterEach(() => vi.restoreAllMocks());

async function startUnansweredPayment(plan = 'pro', sellerOptions = {}) {
  const seller = await server.createSeller(sellerOptions);
  return {seller, payment: await startPayment(seller, plan, UNRESPONSIVE_PAYER_PHONE)};
}

async function confirmByCallback(payment) {
  markPaid(server, payment);
  expect(await sendCallback(server, payment)).toBe(204);
}

test('duplicate callbacks that race the job give 30 days once', async () => {
  const {seller, payment} = await startUnansweredPayment();
  markPaid(server, payment);

  await Promise.all([
    server.runPeriodicOperations(),
    ...Array.from({length: 5}, () => confirmByCallback(payment)),
  ]);
  await confirmByCallback(payment);

  expect(await getPlanOverview(seller)).toMatchObject({plan: 'pro', daysLeft: 30});
  expect(await listNotificationContents(seller)).toHaveLength(1);
});

test('a callback with a forged signature changes nothing', async () => {
  const {seller, payment} = await startUnansweredPayment();
  markPaid(server, payment);

  expect(await sendCallback(server, payment, 'another-secret')).toBe(401);
  expect((await getPlanOverview(seller)).plan).toBe('free');
});

test('a callback without a signature is refused', async () => {
  const {payment} = await startUnansweredPayment();

  const response = await server.anonymous.post('/webhooks/payments', {
    reference: payment.reference,
  });

  expect(response.status).toBe(401);
});

test('a signed callback that the status query does not confirm changes nothing', async () => {
  const {seller, payment} = await startUnansweredPayment();

  await sendCallback(server, payment);

  expect(await getPlanOverview(seller)).toMatchObject({
    plan: 'free',
    payments: [{state: 'pending'}],
  });
});

test('a callback for an unknown reference is not found', async () => {
  expect(await sendCallback(server, {reference: 'KB0000000000'})).toBe(404);
});

test('a callback asks for a retry when the status query fails', async () => {
  const {payment} = await startUnansweredPayment();
  vi.spyOn(server.paymentGateway, 'queryStatus').mockRejectedValue(new Error('timeout'));

  expect(await sendCallback(server, payment)).toBe(503);
});

test.each([9999, 10_001])('a callback for a paid amount of %i gives no plan', async amountTzs => {
  const {seller, payment} = await startUnansweredPayment();
  markPaid(server, payment, amountTzs);

  await sendCallback(server, payment);

  expect(await getPlanOverview(seller)).toMatchObject({
    plan: 'free',
    payments: [{state: 'failed', failureReason: 'wrong_amount'}],
    supportContact: 'support@kabidhi.example',
  });
});

test('a late callback credits a payment that was closed as unconfirmed', async () => {
  const {seller, payment} = await startUnansweredPayment();
  server.clock.advance(2 * DAY_SECONDS);
  await server.runPeriodicOperations();

  await confirmByCallback(payment);

  expect(await getPlanOverview(seller)).toMatchObject({
    plan: 'pro',
    daysLeft: 30,
    payments: [{state: 'paid', failureReason: null}],
  });
});

test('a late wrong amount notifies the seller again, once', async () => {
  const {seller, payment} = await startUnansweredPayment();
  server.clock.advance(2 * DAY_SECONDS);
  await server.runPeriodicOperations();
  markPaid(server, payment, 9999);

  await sendCallback(server, payment);
  await sendCallback(server, payment);

  expect(await listNotificationContents(seller)).toEqual([
    {kind: 'payment_failed', plan: 'pro'},
    {kind: 'payment_failed', plan: 'pro'},
  ]);
});

test('a success after account deletion is recorded and gives no plan', async () => {
  const {seller, payment} = await startUnansweredPayment();
  await updateSeller(server.database, seller.id, {phone: null, deletedAt: server.clock.now()});

  await confirmByCallback(payment);

  expect(await server.database.select().from(subscriptions)).toMatchObject([{state: 'paid'}]);
  expect(await server.database.select().from(sellers)).toMatchObject([{plan: 'free'}]);
});

test('a late success after a second payment for the same plan adds its 30 days', async () => {
  const {seller, payment} = await startUnansweredPayment();
  server.clock.advance(300);
  await buyPlan(server, seller, 'pro');

  await confirmByCallback(payment);

  expect(await getPlanOverview(seller)).toMatchObject({plan: 'pro', daysLeft: 60});
});

test('a late Pro success keeps Business and starts when Business expires', async () => {
  const {seller, payment} = await startUnansweredPayment('pro');
  server.clock.advance(300);
  await buyPlan(server, seller, 'business');

  await confirmByCallback(payment);

  expect(await getPlanOverview(seller)).toMatchObject({
    plan: 'business',
    daysLeft: 30,
    deferredProDays: 30,
  });
  server.clock.advance(30 * DAY_SECONDS);
  expect(await getPlanOverview(seller)).toMatchObject({
    plan: 'pro',
    daysLeft: 30,
    deferredProDays: 0,
  });
});

test('a late Business success forfeits only the Pro days shown before that payment', async () => {
  const {seller, payment} = await startUnansweredPayment('business', {plan: 'pro'});
  server.clock.advance(300);
  await buyPlan(server, seller, 'pro');

  await confirmByCallback(payment);

  expect(await getPlanOverview(seller)).toMatchObject({
    plan: 'business',
    daysLeft: 30,
    deferredProDays: 30,
  });
});

test('the start of deferred Pro days is announced in place of an expiry', async () => {
  const {seller, payment} = await startUnansweredPayment('pro');
  server.clock.advance(300);
  await buyPlan(server, seller, 'business');
  await confirmByCallback(payment);
  server.clock.advance(30 * DAY_SECONDS);

  await server.runPeriodicOperations();

  expect(await listNotificationContents(seller)).toEqual([
    {kind: 'plan_activated', plan: 'business', date: '2027-02-09'},
    {kind: 'plan_activated', plan: 'pro', date: '2027-03-11'},
  ]);
});
