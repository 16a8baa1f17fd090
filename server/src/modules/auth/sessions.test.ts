import {expect, test} from 'vitest';
import {createApiClient} from '../../../test/support/apiClient.ts';
import {createTestServer} from '../../../test/support/testServer.ts';
import {DAY_SECONDS} from '../../lib/time.ts';
import {createSession} from './sessions.ts';

const server = await createTestServer();

async function createRefreshToken() {
  return createSession(server.dependencies, (await server.createSeller()).id);
}

function refreshTokens(refreshToken) {
  return server.anonymous.post('/auth/refresh', {refreshToken});
}

test('a refresh returns a working access token', async () => {
  const {body} = await refreshTokens(await createRefreshToken());

  expect((await createApiClient(server.app, body.accessToken).get('/me')).status).toBe(200);
});

test('a refresh repeated after a lost response returns the same successor', async () => {
  const refreshToken = await createRefreshToken();

  const lostResponse = await refreshTokens(refreshToken);
  const repeatedResponse = await refreshTokens(refreshToken);

  expect(repeatedResponse.body.refreshToken).toBe(lostResponse.body.refreshToken);
  expect((await refreshTokens(repeatedResponse.body.refreshToken)).status).toBe(200);
});

test('a token stops working once its successor is used', async () => {
  const refreshToken = await createRefreshToken();
  await refreshTokens((await refreshTokens(refreshToken)).body.refreshToken);

  expect((await refreshTokens(refreshToken)).status).toBe(401);
});

test('signing out ends the session', async () => {
  const refreshToken = await createRefreshToken();

  await server.anonymous.post('/auth/sign-out', {refreshToken});

  expect((await refreshTokens(refreshToken)).status).toBe(401);
});

test('a session lasts until the last second of 180 idle days', async () => {
  const refreshToken = await createRefreshToken();
  server.clock.advance(180 * DAY_SECONDS - 1);

  expect((await refreshTokens(refreshToken)).status).toBe(200);
});

test('a session ends after 180 idle days', async () => {
  const refreshToken = await createRefreshToken();
  server.clock.advance(180 * DAY_SECONDS);

  expect((await refreshTokens(refreshToken)).status).toBe(401);
});

test('an expired access token is refused', async () => {
  const {id} = await server.createSeller();
  const expiredToken = server.app.jwt.sign({sub: id, iat: 1}, {expiresIn: '15m'});

  expect((await createApiClient(server.app, expiredToken).get('/me')).body.code).toBe(
    'unauthorized',
  );
});
