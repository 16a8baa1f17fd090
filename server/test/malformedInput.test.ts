import {beforeEach, expect, test} from 'vitest';
import openApi from '../openapi.json' with {type: 'json'};
import {buildNewParcel} from './support/parcels.ts';
import {createRouteFixture} from './support/routeFixture.ts';
import {signInReviewer} from './support/staff.ts';
import {createTestServer} from './support/testServer.ts';

const PAGE_QUERY_NAMES = ['code', 'lang', 'search', 'cursor', 'page', 'parcelId', 'notice'];

const server = await createTestServer();
let fixture;
let reviewer;

beforeEach(async () => {
  fixture = await createRouteFixture(server);
  reviewer = await signInReviewer(server);
});

function findOperation(route) {
  const [method, path] = route.split(' ');
  return openApi.paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
}

function listBodyFields(route) {
  const schema = findOperation(route)?.requestBody?.content['application/json']?.schema ?? {};
  const {properties = {}} = openApi.components.schemas[schema.$ref?.split('/').at(-1)] ?? schema;
  return Object.keys(properties);
}

function listQueryNames(route) {
  const operation = findOperation(route);
  if (!operation) return route.startsWith('GET') ? PAGE_QUERY_NAMES : [];
  return (operation.parameters ?? []).filter(item => item.in === 'query').map(({name}) => name);
}

/** A valid request with every kind of credential, so that the input reaches its handler. */
function buildRequest(route) {
  const request = fixture.buildRequest(route, fixture.owner.accessToken);
  const headers = {...request.headers, 'x-webhook-secret': server.config.SMS_WEBHOOK_SECRET};
  return {...request, headers, cookies: reviewer.cookies};
}

async function expectNoServerError(request, label) {
  expect.soft((await server.app.inject(request)).statusCode, label).toBeLessThan(500);
}

test.each([
  ['a NUL byte', 'a\0b'],
  ['a lone surrogate and an emoji', 'a\ud83d 📦'],
  ['the last accepted date', '2999-12-31'],
  ['a huge number', 1e30],
  ['null', null],
])('%s in any body field causes no server error', async (_name, value) => {
  for (const route of Object.keys(fixture.rules)) {
    for (const field of listBodyFields(route)) {
      const request = buildRequest(route);
      const body =
        route === 'POST /parcels' ? await buildNewParcel(fixture.owner) : request.payload;
      await expectNoServerError(
        {...request, payload: {...body, [field]: value}},
        `${route} ${field}`,
      );
    }
  }
});

test.each(['%00', '%F0%9F%93%A6', '99999999999999999999', '2999-12-31', 'constructor'])(
  '%s in any query or path parameter causes no server error',
  async value => {
    for (const route of Object.keys(fixture.rules)) {
      const request = buildRequest(route);
      const path = route.split(' ')[1];
      const urls = listQueryNames(route).map(name => `${request.url}?${name}=${value}`);
      if (path.includes(':')) urls.push(path.replace(/:\w+/g, value));
      for (const url of urls) await expectNoServerError({...request, url}, `${route} ${url}`);
    }
  },
);

test.each([
  ['application/json', ''],
  ['application/json', 'null'],
  ['application/json', '{"a":'],
  ['text/plain', 'text'],
  ['application/x-www-form-urlencoded', 'id=%00&from=0754111218&text=%00&_csrf=a&_csrf=b'],
  ['multipart/form-data', '--'],
  [undefined, undefined],
])('a body of type %s with the content %j causes no server error', async (contentType, payload) => {
  for (const route of Object.keys(fixture.rules).filter(route => !route.startsWith('GET'))) {
    const request = buildRequest(route);
    const headers = {...request.headers, ...(contentType && {'content-type': contentType})};
    await expectNoServerError({...request, headers, payload}, route);
  }
});
