import {expect, test} from 'vitest';
import {closeParcelDispute, reportProblem} from '../../test/support/disputes.ts';
import {confirmCollection, confirmPickup} from '../../test/support/handover.ts';
import {BUYER_PHONE, registerParcel} from '../../test/support/parcels.ts';
import {signInReviewer} from '../../test/support/staff.ts';
import {createTestServer} from '../../test/support/testServer.ts';
import {submitVerification} from '../../test/support/verification.ts';
import {parcels} from '../db/schema/parcels.ts';
import {updateSeller} from '../modules/sellers/sellerQueries.ts';
import {findSellerVerification} from '../modules/verification/verificationQueries.ts';

const server = await createTestServer();

const createMarkup = name => `"><q>${name}`;

/** The names of the marked-up values that a page shows as text. Fails if any is still markup. */
function listEscapedNames({body}) {
  expect(body).not.toContain('<q>');
  return [...new Set(body.match(/(?<=&quot;>&lt;q>)\w+/g))].sort();
}

test("markup in a parcel's texts shows as text in the console", async () => {
  const seller = await server.createSeller({displayName: createMarkup('seller')});
  const parcel = await registerParcel(seller, {
    description: createMarkup('description'),
    buyerName: createMarkup('buyer'),
    office: createMarkup('office'),
  });
  await confirmPickup(server, seller, parcel, {waybillNumber: createMarkup('waybill')});
  await confirmCollection(server, seller, parcel, {
    condition: 'damaged',
    note: createMarkup('damage'),
  });
  await reportProblem(server, BUYER_PHONE, `PROBLEM ${parcel.code} see ${createMarkup('report')}`);
  await closeParcelDispute(server, parcel, {note: createMarkup('decision')});
  const reviewer = await signInReviewer(server);

  expect(listEscapedNames(await reviewer.get(`/staff/parcels/${parcel.code}`))).toEqual([
    'buyer',
    'damage',
    'decision',
    'description',
    'office',
    'report',
    'seller',
    'waybill',
  ]);
});

test("markup in a seller's name, a reason and a search shows as text in the console", async () => {
  const seller = await server.createSeller({displayName: createMarkup('seller')});
  await submitVerification(seller);
  const {id} = await findSellerVerification(server.database, seller.id);
  const reviewer = await signInReviewer(server);
  const reason = `${createMarkup('reason')} ${'x'.repeat(300)}`;

  const pages = [
    await reviewer.get('/staff/verifications'),
    await reviewer.post(`/staff/verifications/${id}/reject`, {reason}),
    await reviewer.get(`/staff/parcels?search=${encodeURIComponent(createMarkup('search'))}`),
  ];

  expect(pages.map(listEscapedNames)).toEqual([['seller'], ['reason', 'seller'], ['search']]);
});

test('markup in a city shows as text on the public pages', async () => {
  const seller = await server.createSeller();
  const {code} = await registerParcel(seller);
  await updateSeller(server.database, seller.id, {city: createMarkup('city')});
  await server.database.update(parcels).set({destinationCity: createMarkup('destination')});

  const pages = [
    await server.anonymous.get(`/s/${seller.handle}`),
    await server.anonymous.get(`/p/${code}`),
  ];

  expect(pages.map(listEscapedNames)).toEqual([['city'], ['destination']]);
});
