import {expect, test, vi} from 'vitest';
import {readText} from '../../../test/support/html.ts';
import {registerParcel} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';

const server = await createTestServer({settings: {FAILED_LOOKUPS_PER_IP_PER_HOUR: '3'}});

function submitLookup(input) {
  return server.anonymous.get(`/?code=${encodeURIComponent(input)}`);
}

function getFromAddress(remoteAddress, url) {
  return server.app.inject({url, remoteAddress});
}

test.each([
  ['mwz7k4q', 'MWZ-7K4Q'],
  [' mwz – 7k4q ', 'MWZ-7K4Q'],
  ['d0m-5xkf', 'DOM-5XKF'],
  ['https://kabidhi.example/p/MWZ-7K4Q?lang=sw', 'MWZ-7K4Q'],
])('the input "%s" leads to the page of %s', async (input, code) => {
  expect((await submitLookup(input)).headers.location).toBe(`/p/${code}?lang=en`);
});

test.each([
  [' ', 'Enter the parcel code.'],
  ['MWZ-7K', 'This code is too short.'],
  ['MWZ-7K4QQ', 'This code is too long.'],
  ['MWZ-7K4A', 'never include A, E, I, O, U, 0 or 1.'],
])('the input "%s" stays in the field with the error "%s"', async (input, expectedError) => {
  const {status, body} = await submitLookup(input);

  expect(status).toBe(422);
  expect(body).toContain(`value="${input}"`);
  expect(readText(body)).toContain(expectedError);
});

test('markup in the input stays text', async () => {
  expect((await submitLookup('"><b>x')).body).toContain('value="&quot;>&lt;b>x"');
});

test('an unknown code shows the form again with the cause', async () => {
  const {status, body} = await server.anonymous.get('/p/MWZ-7K4Q');

  expect(status).toBe(404);
  expect(body).toContain('value="MWZ-7K4Q"');
  expect(readText(body)).toContain('No parcel has this code.');
});

test.each([
  ['/', 'sw-TZ,sw;q=0.9,en;q=0.8', 'sw'],
  ['/', 'fr, en;q=0.5, sw;q=0.7', 'sw'],
  ['/', 'sw;q=0, fr', 'en'],
  ['/?lang=en', 'sw', 'en'],
  ['/?lang=fr', 'sw', 'sw'],
])('%s with Accept-Language "%s" is in "%s"', async (url, acceptLanguage, expectedLanguage) => {
  const {body} = await server.app.inject({url, headers: {'accept-language': acceptLanguage}});

  expect(body).toContain(`<html lang="${expectedLanguage}">`);
});

test('successful lookups do not count toward the limit', async () => {
  const {code} = await registerParcel(await server.createSeller());
  for (let index = 0; index < 3; index++) await getFromAddress('192.0.2.1', `/p/${code}`);

  expect((await getFromAddress('192.0.2.1', `/p/${code}`)).statusCode).toBe(200);
});

test('failed lookups limit only their own IP address', async () => {
  const {code} = await registerParcel(await server.createSeller());
  for (const url of ['/p/AAA-2222', '/p/AAA-2223', '/s/nobody'])
    await getFromAddress('192.0.2.2', url);

  const limitedResponse = await getFromAddress('192.0.2.2', `/p/${code}`);

  expect(limitedResponse.statusCode).toBe(429);
  expect(readText(limitedResponse.body)).toContain('Try again in 60 min.');
  expect((await getFromAddress('192.0.2.3', `/p/${code}`)).statusCode).toBe(200);
});

test('an unknown path is a page for a browser', async () => {
  const page = await server.app.inject({url: '/missing', headers: {accept: 'text/html'}});

  expect(page.statusCode).toBe(404);
  expect(readText(page.body)).toContain('Page not found');
});

test('an unknown path is JSON for an API client', async () => {
  expect(await server.anonymous.get('/missing')).toMatchObject({
    status: 404,
    body: {code: 'not_found'},
  });
});

test('a database failure shows the error page', async () => {
  vi.spyOn(server.database.$client, 'query').mockRejectedValueOnce(new Error('Query failed'));

  const {status, body} = await server.anonymous.get('/p/MWZ-7K4Q');

  expect(status).toBe(503);
  expect(readText(body)).toContain('Something went wrong');
});
