import {once} from 'node:events';
import {connect} from 'node:net';
import {text} from 'node:stream/consumers';
import {expect, test} from 'vitest';
import {registerParcel} from '../test/support/parcels.ts';
import {createTestServer} from '../test/support/testServer.ts';
import {buildApp} from './app.ts';

const PROXY_ADDRESS = '10.0.0.1';
const server = await createTestServer({
  settings: {TRUSTED_PROXIES: PROXY_ADDRESS, SIGN_INS_PER_IP_PER_HOUR: '1'},
});

/** Sends one sign-in attempt for each X-Forwarded-For value, and returns the statuses. */
async function signInFrom(app, remoteAddress, forwardedValues) {
  const statuses = [];
  for (const forwardedFor of forwardedValues) {
    const {statusCode} = await app.inject({
      method: 'POST',
      url: '/auth/verify',
      payload: {phone: '0712 000 001', code: '000000'},
      headers: {'x-forwarded-for': forwardedFor},
      remoteAddress,
    });
    statuses.push(statusCode);
  }
  return statuses;
}

test('with no trusted proxy, X-Forwarded-For does not reset a per-IP limit', async () => {
  const config = {...server.config, TRUSTED_PROXIES: 'none'};
  const app = await buildApp({...server.dependencies, config});

  expect(await signInFrom(app, '127.0.0.1', ['192.0.2.1', '192.0.2.2'])).toEqual([422, 429]);
});

test('X-Forwarded-For from an untrusted address does not reset a per-IP limit', async () => {
  const forwardedValues = ['192.0.2.3', '192.0.2.4'];

  expect(await signInFrom(server.app, '198.51.100.1', forwardedValues)).toEqual([422, 429]);
});

test('an address that a client adds before the trusted proxy does not reset its limit', async () => {
  const forwardedValues = ['192.0.2.5, 198.51.100.2', '192.0.2.6, 198.51.100.2'];

  expect(await signInFrom(server.app, PROXY_ADDRESS, forwardedValues)).toEqual([422, 429]);
});

test('clients of the trusted proxy each have their own limit', async () => {
  const forwardedValues = ['198.51.100.3', '198.51.100.4'];

  expect(await signInFrom(server.app, PROXY_ADDRESS, forwardedValues)).toEqual([422, 422]);
});

test.each(['/parcels/%zz', `/parcels/${'a'.repeat(200)}/proof`])(
  'the undecodable or overlong URL %s gets the API error format',
  async url => {
    const {body} = await server.anonymous.post(url);

    expect(Object.keys(body)).toEqual(['code', 'message']);
  },
);

test('a browser gets a page for an undecodable URL', async () => {
  const response = await server.app.inject({url: '/p/%zz', headers: {accept: 'text/html'}});

  expect(response.statusCode).toBe(400);
  expect(response.headers['content-type']).toBe('text/html; charset=utf-8');
});

test('a request that is not HTTP gets the API error format', async () => {
  await server.app.listen({host: '127.0.0.1', port: 0});
  const socket = connect(server.app.server.address().port, '127.0.0.1');
  await once(socket, 'connect');

  socket.write('NOT HTTP\r\n\r\n');

  expect(await text(socket)).toMatch(/^HTTP\/1.1 400 .*\{"code":"validation_failed",/s);
});

test('a request is logged with its id and route pattern, and without its signed URL', async () => {
  const seller = await server.createSeller();
  const {photoKeys} = await registerParcel(seller);
  const {url} = (await seller.get(`/media/${photoKeys[0]}/url`)).body;

  const {headers} = await server.anonymous.get(url);

  expect(JSON.parse(server.logLines.at(-1))).toEqual({
    level: 30,
    time: expect.any(Number),
    pid: process.pid,
    hostname: expect.any(String),
    reqId: headers['x-request-id'],
    method: 'GET',
    route: '/media/:key/files/:variant',
    statusCode: 200,
    durationMs: expect.any(Number),
  });
});

test('every response has the security headers', async () => {
  const {headers} = await server.anonymous.get('/parcels');

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'strict-transport-security': 'max-age=31536000; includeSubDomains',
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
  });
});

test('a JSON body above 32 kB is refused', async () => {
  const response = await server.anonymous.post('/auth/refresh', {refreshToken: 'a'.repeat(33_000)});

  expect(response).toMatchObject({status: 413, body: {code: 'payload_too_large'}});
});
