import {beforeEach, describe, expect, test, vi} from 'vitest';
import {deleteAccount} from '../../../test/support/accountDeletion.ts';
import {reportProblem} from '../../../test/support/disputes.ts';
import {confirmCollection, confirmPickup} from '../../../test/support/handover.ts';
import {BUYER_PHONE, registerParcel} from '../../../test/support/parcels.ts';
import {expectGsm7} from '../../../test/support/sms.ts';
import {createTestServer} from '../../../test/support/testServer.ts';
import {createSession} from '../auth/sessions.ts';
import {listEvents} from '../parcels/parcelStore.ts';
import {findOrCreateSeller} from '../sellers/findOrCreateSeller.ts';
import {lockSeller} from '../sellers/sellerQueries.ts';
import {deletionCodeSms} from './deletionSms.ts';

const server = await createTestServer();
let seller;

beforeEach(async () => {
  seller = await server.createSeller({handle: 'neema-fashion'});
});

const getPublicPage = parcel => server.anonymous.get(`/p/${parcel.code}?lang=en`);

function waitUntilBlocked(transactionCount) {
  return vi.waitUntil(async () => {
    const {rowCount} = await server.database.$client.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount === transactionCount;
  }, 10_000);
}

describe('the code', () => {
  test.each(['en', 'sw'])('fits one SMS segment in %s', language => {
    expectGsm7(deletionCodeSms[language]('481726'), 1);
  });

  test('must match', async () => {
    await seller.post('/me/deletion-code', {});
    const code = server.readOtp(seller.phone) === '000000' ? '111111' : '000000';

    expect((await seller.delete('/me', {code})).body.code).toBe('code_wrong');
    expect((await seller.get('/me')).status).toBe(200);
  });

  test('cannot be a sign-in code', async () => {
    await server.anonymous.post('/auth/code', {phone: seller.phone});

    const response = await seller.delete('/me', {code: server.readOtp(seller.phone)});

    expect(response.body.code).toBe('code_expired');
  });
});

describe('after deletion', () => {
  test('the tokens are refused', async () => {
    const refreshToken = await createSession(server.dependencies, seller.id);

    await deleteAccount(server, seller);

    expect((await seller.get('/me')).status).toBe(401);
    expect((await server.anonymous.post('/auth/refresh', {refreshToken})).status).toBe(401);
  });

  test('the same phone signs up again with its free quota still used', async () => {
    await registerParcel(seller);
    await deleteAccount(server, seller);

    const returningSeller = await server.createSeller({phone: seller.phone});

    expect((await returningSeller.get('/me')).body.quota).toMatchObject({used: 1, remaining: 2});
    expect((await returningSeller.get('/parcels')).body.items).toEqual([]);
  });

  test('a sign-in that races the deletion does not reset the free quota', async () => {
    await registerParcel(seller);

    const operations = await server.database.transaction(async transaction => {
      await lockSeller(transaction, seller.id);
      const deletion = deleteAccount(server, seller);
      await waitUntilBlocked(1);
      const signIn = findOrCreateSeller(server.dependencies, seller.phone);
      await waitUntilBlocked(2);
      return [signIn, deletion];
    });

    const [returningSeller] = await Promise.all(operations);
    expect(returningSeller).toMatchObject({handle: null, lifetimeParcels: 1});
  });

  test('the handle stays reserved', async () => {
    await deleteAccount(server, seller);
    const otherSeller = await server.createSeller();

    expect((await otherSeller.patch('/me', {handle: 'neema-fashion'})).body.code).toBe(
      'handle_taken',
    );
  });

  test('the public seller page is gone', async () => {
    await deleteAccount(server, seller);

    expect((await server.anonymous.get('/s/neema-fashion')).status).toBe(404);
  });

  test('a parcel with no handover is gone', async () => {
    const parcel = await registerParcel(seller);

    await deleteAccount(server, seller);

    expect((await getPublicPage(parcel)).status).toBe(404);
  });

  test("a delivered parcel's public page keeps its status", async () => {
    const parcel = await registerParcel(seller, {mode: 'self', carrierPhone: undefined});
    await confirmCollection(server, seller, parcel, {condition: 'damaged', note: 'Torn'});

    await deleteAccount(server, seller);

    expect((await getPublicPage(parcel)).body).toContain('Delivered – damaged');
  });

  test('an open parcel accepts no reply', async () => {
    const parcel = await confirmPickup(server, seller, await registerParcel(seller));
    await seller.post(`/parcels/${parcel.id}/cancel-request`);
    await server.deliverQueuedSms();
    const [answer] = /YES \d{4}/.exec(server.listSms(BUYER_PHONE).join());
    await deleteAccount(server, seller);

    await reportProblem(server, BUYER_PHONE, answer);
    await reportProblem(server, BUYER_PHONE, `PROBLEM ${parcel.code}`);

    expect((await listEvents(server.database, parcel.id)).at(-1).type).toBe('cancel_requested');
  });

  test("another seller's parcel for the same buyer is unchanged", async () => {
    const otherSeller = await server.createSeller();
    const parcel = await registerParcel(otherSeller);
    await registerParcel(seller);

    await deleteAccount(server, seller);

    expect((await otherSeller.get(`/parcels/${parcel.id}`)).body).toEqual(parcel);
    expect((await otherSeller.get(`/media/${parcel.photoKeys[0]}/url`)).status).toBe(200);
  });
});
