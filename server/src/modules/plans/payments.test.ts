import {afterEach, expect, test, vi} from 'vitest';
import {DECLINING_PAYER_PHONE, UNRESPONSIVE_PAYER_PHONE} from '../../../dev/fakePaymentGateway.ts';
import {listNotificationContents} from '../../../test/support/inbox.ts';
import {
  getPlanOverview,
  markPaid,
  PAYER_PHONE,
  startPayment,
} from '../../../test/support/payments.ts';
import {createTestServer} from '../../../test/support/testServer.ts';

const server = await createTestServer();
const {paymentGateway, clock} = server;

afterEach(() => vi.restoreAllMocks());

async function getStatus(seller) {
  return (await seller.get('/plans/status')).body;
}

test('paying sends one push for the price to the phone as typed', async () => {
  const seller = await server.createSeller();

  const payment = await startPayment(seller, 'business', '0754 111 999');

  expect(payment).toMatchObject({state: 'pending', amountTzs: 60_000, retryInSeconds: 300});
  expect(paymentGateway.pushes).toMatchObject([
    {reference: payment.reference, payerPhone: '+255754111999', amountTzs: 60_000},
  ]);
});

test('a payment is still pending after 4 seconds', async () => {
  const seller = await server.createSeller();
  await startPayment(seller);
  clock.advance(4);

  expect((await getStatus(seller)).state).toBe('pending');
  expect((await getPlanOverview(seller)).plan).toBe('free');
});

test('a confirmed payment starts 30 days and notifies the seller', async () => {
  const seller = await server.createSeller();
  await startPayment(seller);
  clock.advance(5);

  expect(await getStatus(seller)).toMatchObject({
    state: 'paid',
    periodEnd: '2027-02-09T07:00:05.000Z',
  });
  expect((await seller.get('/me')).body).toMatchObject({plan: 'pro', quota: {limit: 20}});
  expect(await listNotificationContents(seller)).toEqual([
    {kind: 'plan_activated', plan: 'pro', date: '2027-02-09'},
  ]);
});

test('a declined payment fails and can be retried at once', async () => {
  const seller = await server.createSeller();
  await startPayment(seller, 'pro', DECLINING_PAYER_PHONE);
  clock.advance(5);
  expect(await getStatus(seller)).toMatchObject({state: 'failed', failureReason: 'declined'});

  await startPayment(seller);

  expect(paymentGateway.pushes).toHaveLength(2);
});

test('a double tap on Pay sends one push', async () => {
  const seller = await server.createSeller();

  const [first, second] = await Promise.all([startPayment(seller), startPayment(seller)]);

  expect(second.id).toBe(first.id);
  expect(paymentGateway.pushes).toHaveLength(1);
});

test.each([
  [299, 1],
  [300, 2],
])('paying again after %i seconds makes %i pushes in total', async (seconds, pushCount) => {
  const seller = await server.createSeller();
  await startPayment(seller, 'pro', UNRESPONSIVE_PAYER_PHONE);
  clock.advance(seconds);

  await startPayment(seller);

  expect(paymentGateway.pushes).toHaveLength(pushCount);
});

test('paying again returns the earlier payment if it has succeeded meanwhile', async () => {
  const seller = await server.createSeller();
  const {id} = await startPayment(seller);
  clock.advance(300);

  expect(await startPayment(seller)).toMatchObject({id, state: 'paid'});
  expect(paymentGateway.pushes).toHaveLength(1);
});

test('no second push starts while the status of the first cannot be queried', async () => {
  const seller = await server.createSeller();
  await startPayment(seller);
  clock.advance(300);
  vi.spyOn(paymentGateway, 'queryStatus').mockRejectedValue(new Error('timeout'));

  const response = await seller.post('/plans/pay', {plan: 'pro', payerPhone: PAYER_PHONE});

  expect(response.body.code).toBe('service_unavailable');
  expect(paymentGateway.pushes).toHaveLength(1);
});

test('a push that times out leaves the payment pending', async () => {
  vi.spyOn(paymentGateway, 'startPush').mockRejectedValue(new Error('timeout'));

  expect((await startPayment(await server.createSeller())).state).toBe('pending');
});

test('a rejected push fails the payment', async () => {
  vi.spyOn(paymentGateway, 'startPush').mockResolvedValue('rejected');

  expect(await startPayment(await server.createSeller())).toMatchObject({
    state: 'failed',
    failureReason: 'rejected',
  });
});

test('the 11th push in an hour is refused', async () => {
  const seller = await server.createSeller();
  vi.spyOn(paymentGateway, 'startPush').mockResolvedValue('rejected');
  for (let index = 0; index < 10; index++) await startPayment(seller);

  const response = await seller.post('/plans/pay', {plan: 'pro', payerPhone: PAYER_PHONE});

  expect(response.body).toMatchObject({code: 'rate_limited', retryAfterSeconds: 3600});
});

test('a landline is refused beside payerPhone', async () => {
  const seller = await server.createSeller();

  const response = await seller.post('/plans/pay', {plan: 'pro', payerPhone: '022 211 0000'});

  expect(response.body).toMatchObject({code: 'phone_landline', field: 'payerPhone'});
});

test("a seller does not see another seller's payment", async () => {
  await startPayment(await server.createSeller());

  expect((await getStatus(await server.createSeller())).code).toBe('not_found');
});

test('the job credits a success that arrives after 23 hours without a callback', async () => {
  const seller = await server.createSeller();
  const payment = await startPayment(seller, 'pro', UNRESPONSIVE_PAYER_PHONE);
  clock.advance(23 * 3600);
  await server.runPeriodicOperations();
  markPaid(server, payment);

  await server.runPeriodicOperations();

  expect(await getPlanOverview(seller)).toMatchObject({plan: 'pro', daysLeft: 30});
});

test('the job closes a payment that is unanswered after 24 hours', async () => {
  const seller = await server.createSeller();
  await startPayment(seller, 'pro', UNRESPONSIVE_PAYER_PHONE);
  clock.advance(24 * 3600);

  await server.runPeriodicOperations();

  expect(await getStatus(seller)).toMatchObject({state: 'failed', failureReason: 'unconfirmed'});
  expect(await listNotificationContents(seller)).toEqual([{kind: 'payment_failed', plan: 'pro'}]);
});

test('a payment stays pending past 24 hours while the provider is unreachable', async () => {
  const seller = await server.createSeller();
  await startPayment(seller);
  clock.advance(25 * 3600);
  vi.spyOn(paymentGateway, 'queryStatus').mockRejectedValue(new Error('timeout'));

  await server.runPeriodicOperations();

  expect((await getStatus(seller)).state).toBe('pending');
});
