import {createHmac} from 'node:crypto';
import {expect} from 'vitest';

export const PAYER_PHONE = '+255754111999';

/** Returns the pending payment. */
export async function startPayment(seller, plan = 'pro', payerPhone = PAYER_PHONE) {
  const response = await seller.post('/plans/pay', {plan, payerPhone});
  expect(response).toMatchObject({status: 200});
  return response.body;
}

/** Pays for `plan`, which advances the clock by 5 seconds. */
export async function buyPlan(server, seller, plan = 'pro') {
  await startPayment(seller, plan);
  server.clock.advance(5);
  expect((await seller.get('/plans/status')).body.state).toBe('paid');
}

/** Makes the provider report `payment` as paid. */
export function markPaid(server, payment, amountTzs = payment.amountTzs) {
  server.paymentGateway.statusOverrides.set(payment.reference, {
    state: 'paid',
    amountTzs,
    providerRef: 'TX1',
  });
}

function signCallback(secret, payload) {
  return createHmac('sha256', secret).update(payload).digest('hex');
}

/** Resolves to the HTTP status. */
export async function sendCallback(
  server,
  {reference},
  secret = server.config.PAYMENT_WEBHOOK_SECRET,
) {
  const payload = `{ "reference": "${reference}", "state": "paid" }`;
  const response = await server.app.inject({
    method: 'POST',
    url: '/webhooks/payments',
    headers: {'content-type': 'application/json', 'x-signature': signCallback(secret, payload)},
    payload,
  });
  return response.statusCode;
}

export async function getPlanOverview(seller) {
  return (await seller.get('/plans')).body;
}
