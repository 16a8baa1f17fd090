import {beforeEach, expect, test} from 'vitest';
import {registerParcel} from '../../../../test/support/parcels.ts';
import {listAuditActions, signInReviewer} from '../../../../test/support/staff.ts';
import {createTestServer} from '../../../../test/support/testServer.ts';
import {auditEntries} from '../../../db/schema/staff.ts';

const server = await createTestServer();
let reviewer;
let parcel;

beforeEach(async () => {
  reviewer = await signInReviewer(server);
  parcel = await registerParcel(await server.createSeller({handle: 'neema-fashion'}));
});

test('each view of a photo, in either size, is recorded and cannot be cached', async () => {
  const [key] = parcel.photoKeys;

  await reviewer.get(`/staff/images/${key}/thumbnail`);
  const {headers} = await reviewer.get(`/staff/images/${key}/photo`);

  expect(headers).toMatchObject({'content-type': 'image/jpeg', 'cache-control': 'no-store'});
  expect(await listAuditActions(server)).toEqual(['signed_in', 'photo_viewed', 'photo_viewed']);
});

test('the log names the time, reviewer, action, parcel, seller and photo', async () => {
  const [key] = parcel.photoKeys;
  await reviewer.get(`/staff/images/${key}/photo`);

  expect((await reviewer.get('/staff/audit')).text).toContain(
    `10 Jan 2027, 10:00 ${reviewer.username} Viewed photo ${parcel.code} @neema-fashion ${key.slice(0, 8)}`,
  );
});

test("a parcel's log omits other entries", async () => {
  await reviewer.get(`/staff/parcels/${parcel.code}`);

  const {text} = await reviewer.get(`/staff/audit?parcelId=${parcel.id}`);

  expect(text.match(/Viewed parcel|Signed in/g)).toEqual(['Viewed parcel']);
});

test('the log comes in pages of 50, newest first', async () => {
  const [{reviewerId, at}] = await server.database.select().from(auditEntries);
  await server.database
    .insert(auditEntries)
    .values(Array(50).fill({reviewerId, at, action: 'parcel_viewed'}));

  const firstPage = await reviewer.get('/staff/audit');
  const secondPage = await reviewer.get(`/staff/audit?${/cursor=\d+/.exec(firstPage.body)}`);

  expect(firstPage.text.match(/Viewed parcel/g)).toHaveLength(50);
  expect(secondPage.text.match(/Viewed parcel|Signed in|Older/g)).toEqual(['Signed in']);
});
