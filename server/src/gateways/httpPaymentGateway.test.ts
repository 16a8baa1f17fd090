import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {expect, onTestFinished, test} from 'vitest';
import {createHttpPaymentGateway} from './httpPaymentGateway.ts';

const PUSH = {reference: 'KB12AB34CD56', payerPhone: '+255754111218', amountTzs: 10_000};

/** Without `status`, the provider never answers. */
async function startProvider({status = undefined, body = '', timeoutMs = undefined}) {
  const requests = [];
  const provider = createServer(async (request, response) => {
    const {method, url, headers} = request;
    requests.push({method, url, authorization: headers.authorization, body: await text(request)});
    if (status) response.writeHead(status).end(body);
  }).listen(0, '127.0.0.1');
  await once(provider, 'listening');
  onTestFinished(() => provider.close().closeAllConnections());

  const gateway = createHttpPaymentGateway({
    baseUrl: `http://127.0.0.1:${provider.address().port}/v1`,
    token: 'provider-token',
    callbackUrl: 'https://kabidhi.example/webhooks/payments',
    timeoutMs,
  });
  return {gateway, requests};
}

test('a push posts the payment with the token and the callback URL', async () => {
  const {gateway, requests} = await startProvider({status: 202});

  expect(await gateway.startPush(PUSH)).toBe('accepted');
  expect(requests).toEqual([
    {
      method: 'POST',
      url: '/v1/payments',
      authorization: 'Bearer provider-token',
      body: '{"reference":"KB12AB34CD56","payerPhone":"+255754111218","amountTzs":10000,"callbackUrl":"https://kabidhi.example/webhooks/payments"}',
    },
  ]);
});

test.each([401, 422])('a push answered with %i is rejected', async status => {
  const {gateway} = await startProvider({status});

  expect(await gateway.startPush(PUSH)).toBe('rejected');
});

test.each([408, 409, 502])(
  'a push answered with %i has an unknown result and is not repeated',
  async status => {
    const {gateway, requests} = await startProvider({status});

    await expect(gateway.startPush(PUSH)).rejects.toThrow(`HTTP ${status}`);
    expect(requests).toHaveLength(1);
  },
);

test('a provider that never answers times out', async () => {
  const {gateway} = await startProvider({timeoutMs: 50});

  await expect(gateway.startPush(PUSH)).rejects.toMatchObject({name: 'TimeoutError'});
  await expect(gateway.queryStatus(PUSH.reference)).rejects.toMatchObject({name: 'TimeoutError'});
});

test.each([
  {state: 'pending'},
  {state: 'failed'},
  {state: 'paid', amountTzs: 10_000, providerRef: 'TX1'},
])('a status query returns $state', async expectedStatus => {
  const {gateway, requests} = await startProvider({
    status: 200,
    body: JSON.stringify(expectedStatus),
  });

  expect(await gateway.queryStatus('KB12AB34CD56')).toEqual(expectedStatus);
  expect(requests).toMatchObject([{method: 'GET', url: '/v1/payments/KB12AB34CD56'}]);
});

test('a reference that the provider does not know is pending', async () => {
  const {gateway} = await startProvider({status: 404});

  expect(await gateway.queryStatus('KB12AB34CD56')).toEqual({state: 'pending'});
});

test('a status query answered with 500 rejects', async () => {
  const {gateway} = await startProvider({status: 500, body: '{"state":"failed"}'});

  await expect(gateway.queryStatus('KB12AB34CD56')).rejects.toThrow('HTTP 500');
});

test.each(['<html>', '{"state":"paid"}', '{"state":"SUCCESS"}'])(
  'the status body %s is refused',
  async body => {
    const {gateway} = await startProvider({status: 200, body});

    await expect(gateway.queryStatus('KB12AB34CD56')).rejects.toThrow(
      'does not match the contract',
    );
  },
);
