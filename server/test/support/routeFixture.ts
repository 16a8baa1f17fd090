import {randomUUID} from 'node:crypto';
import {createAccessRules} from '../routeAccessRules.ts';
import {reportProblem} from './disputes.ts';
import {startHandover} from './handover.ts';
import {BUYER_PHONE, createPhoto, registerParcel} from './parcels.ts';

/** A seller with one record of each kind, and a valid request to those records for every route. */
export async function createRouteFixture(server) {
  const owner = await server.createSeller({plan: 'business', displayName: 'Owner secret'});
  const parcel = await registerParcel(owner, {description: 'Owner secret'});
  const {challengeId} = await startHandover(server, owner, parcel);
  await reportProblem(server, BUYER_PHONE, `PROBLEM ${parcel.code} Owner secret`);
  const apiKeyId = randomUUID();
  await owner.post('/api-keys', {id: apiKeyId, name: 'Owner secret'});
  const notificationId = (await owner.get('/notifications')).body.items[0].id;
  const uploadKeys = [await createPhoto(owner), await createPhoto(owner)];
  const rules = createAccessRules({parcel, challengeId, uploadKeys, notificationId, apiKeyId});

  /** Returns the options of `app.inject` for `route`, such as `GET /parcels/:id`. */
  function buildRequest(route, accessToken = undefined) {
    const [method, path] = route.split(' ');
    const {body, id = parcel.id} = rules[route];
    const {code, photoKeys} = parcel;
    const parameters = {id, code, key: photoKeys[0], handle: owner.handle, variant: 'photo'};
    return {
      method,
      url: path.replace(/:(\w+)/g, (_match, name) => parameters[name]),
      headers: accessToken ? {authorization: `Bearer ${accessToken}`} : {},
      payload: body,
    };
  }

  return {owner, parcel, rules, buildRequest};
}
