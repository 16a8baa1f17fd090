import {beforeEach, expect, test} from 'vitest';
import {postInboundSms, requestCancellation} from '../../../test/support/cancellation.ts';
import {BUYER_PHONE, getParcel, registerParcel} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';

const server = await createTestServer();
const secret = server.config.SMS_WEBHOOK_SECRET;
let seller, parcel, sms;

beforeEach(async () => {
  seller = await server.createSeller();
  parcel = await registerParcel(seller);
  const replyCode = await requestCancellation(server, seller, parcel);
  sms = {id: 'message-1', from: BUYER_PHONE, text: `YES ${replyCode}`};
});

function postWebhook(request) {
  return server.app.inject({method: 'POST', url: '/webhooks/sms', payload: sms, ...request});
}

async function getStatus() {
  return (await getParcel(seller, parcel)).status;
}

test.each([
  ['no secret', {}],
  ['a wrong header', {headers: {'x-webhook-secret': 'wrong'}}],
  ['a wrong query', {query: {secret: 'wrong'}}],
])('a request with %s changes nothing', async (_name, request) => {
  expect((await postWebhook(request)).statusCode).toBe(401);
  expect(await getStatus()).toBe('registered');
});

test('a form with extra fields and the secret in the query is accepted', async () => {
  await postWebhook({
    query: {secret},
    headers: {'content-type': 'application/x-www-form-urlencoded'},
    payload: new URLSearchParams({...sms, networkCode: '64004'}).toString(),
  });

  expect(await getStatus()).toBe('cancelled');
});

test('the secret in the query is not logged', async () => {
  await postWebhook({query: {secret}});

  expect(server.logLines.join()).toContain('/webhooks/sms');
  expect(server.logLines.join()).not.toContain(secret);
});

test.each(['255754111218', ' 255754111218', '0754111218', 255754111218])(
  'the sender %j is the buyer',
  async from => {
    await postInboundSms(server, sms.text, {from, id: 7});

    expect(await getStatus()).toBe('cancelled');
  },
);

test('a sender that is not a mobile number is acknowledged and ignored', async () => {
  expect((await postInboundSms(server, sms.text, {from: 'VODACOM'})).statusCode).toBe(200);
  expect(await getStatus()).toBe('registered');
});

test('duplicates are acknowledged and applied once', async () => {
  const responses = await Promise.all([1, 2, 3].map(() => postWebhook({query: {secret}})));
  await server.deliverQueuedSms();

  expect(responses.map(({statusCode}) => statusCode)).toEqual([200, 200, 200]);
  expect(server.listSms(BUYER_PHONE).slice(1)).toEqual([
    expect.stringContaining('is now cancelled'),
  ]);
});

test('a message whose effect fails is applied on the retry', async () => {
  const pool = server.database.$client;
  await pool.query('alter table notifications rename to unavailable');
  const failure = await postWebhook({query: {secret}});
  await pool.query('alter table unavailable rename to notifications');

  await postWebhook({query: {secret}});

  expect(failure.statusCode).toBe(500);
  expect(await getStatus()).toBe('cancelled');
});

test('a message without an id is refused, naming the field', async () => {
  const response = await postWebhook({query: {secret}, payload: {...sms, id: undefined}});

  expect(response.json()).toMatchObject({code: 'validation_failed', field: 'id'});
});
