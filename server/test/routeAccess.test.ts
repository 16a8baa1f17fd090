import {subscribe} from 'node:diagnostics_channel';
import {beforeEach, expect, test} from 'vitest';
import openApi from '../openapi.json' with {type: 'json'};
import {createRouteFixture} from './support/routeFixture.ts';
import {createTestServer} from './support/testServer.ts';

// Unlike the OpenAPI file, this hook also sees the pages and the other undocumented routes.
const registeredRoutes = [];
subscribe('fastify.initialization', ({fastify}) =>
  fastify.addHook('onRoute', ({method, url}) => {
    if (method !== 'HEAD') registeredRoutes.push(`${method} ${url}`);
  }),
);

const server = await createTestServer();
const OWNER_SECRET = /Owner secret|\+255754111218|0754 (111|•••) 218/;
let owner;
let parcel;
let rules;
let buildRequest;

beforeEach(async () => {
  ({owner, parcel, rules, buildRequest} = await createRouteFixture(server));
});

function sendRequest(route, accessToken) {
  return server.app.inject(buildRequest(route, accessToken));
}

async function readOwnerState() {
  const paths = ['/me', `/parcels/${parcel.id}`, '/notifications', '/api-keys', '/plans'];
  return Promise.all(paths.map(async path => (await owner.get(path)).body));
}

test('every route has an access rule', () => {
  const documentedRoutes = Object.entries(openApi.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      method => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );

  expect(new Set(Object.keys(rules))).toEqual(new Set([...registeredRoutes, ...documentedRoutes]));
});

test.each(['anonymous', 'otherSeller'])(
  "the caller %s gets the answer of each rule, and neither reads nor changes a seller's data",
  async caller => {
    const {accessToken} =
      caller === 'anonymous' ? {} : await server.createSeller({plan: 'business'});
    const stateBefore = await readOwnerState();

    for (const [route, rule] of Object.entries(rules)) {
      const {statusCode, headers, body} = await sendRequest(route, accessToken);
      expect.soft(`${statusCode} ${headers.location ?? ''}`.trim(), route).toBe(rule[caller]);
      expect.soft(body, route).not.toMatch(OWNER_SECRET);
    }

    expect(await readOwnerState()).toEqual(stateBefore);
  },
);

test('the requests that answer 404 to another seller reach their record for its owner', async () => {
  const ownerOnlyRoutes = Object.keys(rules).filter(route => rules[route].isOwnerOnly);

  for (const route of ownerOnlyRoutes) {
    const {statusCode} = await sendRequest(route, owner.accessToken);
    expect.soft(statusCode, route).toBeOneOf([200, 204, 409, 422, 429]);
  }
});
