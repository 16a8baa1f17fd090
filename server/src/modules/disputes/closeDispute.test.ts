import {beforeEach, describe, expect, test} from 'vitest';
import {closeParcelDispute, reportProblem, reviewDispute} from '../../../test/support/disputes.ts';
import {
  BUYER_PHONE,
  createPhoto,
  getParcel,
  registerParcel,
} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';
import {disputeReporters} from '../../db/schema/disputes.ts';
import {findOpenDispute, listOpenDisputes} from './disputeQueries.ts';
import {listReleasedPhotoKeys, releasePhoto, withdrawPhoto} from './releasedPhotos.ts';

const server = await createTestServer();
let seller;
let parcel;

beforeEach(async () => {
  seller = await server.createSeller();
  parcel = await registerParcel(seller, {
    photoKeys: [await createPhoto(seller), await createPhoto(seller)],
  });
  await reportProblem(server, BUYER_PHONE, `PROBLEM ${parcel.code}`);
});

describe('closing', () => {
  test('logs the outcome and the note', async () => {
    await closeParcelDispute(server, parcel, {outcome: 'settled', note: 'Refunded.'});

    const {hasOpenDispute, events} = await getParcel(seller, parcel);
    expect(hasOpenDispute).toBe(false);
    expect(events.at(-1)).toMatchObject({
      type: 'dispute_closed',
      data: {outcome: 'settled', note: 'Refunded.'},
    });
  });

  test('sends the outcome to the opener', async () => {
    await closeParcelDispute(server, parcel, {outcome: 'not_delivered'});
    await server.deliverQueuedSms();

    expect(server.listSms(BUYER_PHONE).at(-1)).toBe(
      `Kabidhi: The review of parcel ${parcel.code} is finished. Outcome: the parcel was not delivered.`,
    );
  });

  test("puts the outcome in the seller's inbox", async () => {
    await closeParcelDispute(server, parcel, {outcome: 'settled'});

    const [notification] = (await seller.get('/notifications')).body.items;
    expect(notification).toMatchObject({kind: 'dispute_closed', data: {outcome: 'settled'}});
  });

  test("erases the opener's phone", async () => {
    await closeParcelDispute(server, parcel);

    expect(await server.database.select().from(disputeReporters)).toEqual([]);
  });

  test('requires a note', async () => {
    await expect(closeParcelDispute(server, parcel, {note: ' '})).rejects.toMatchObject({
      code: 'text_required',
    });
  });

  test("does not apply a closed dispute's id to the parcel's next dispute", async () => {
    const {id: disputeId} = await findOpenDispute(server.database, parcel.id);
    await closeParcelDispute(server, parcel);
    await reportProblem(server, BUYER_PHONE, `PROBLEM ${parcel.code}`);

    await expect(closeParcelDispute(server, parcel, {disputeId})).rejects.toMatchObject({
      code: 'action_not_available',
    });
  });
});

test('the queue lists open disputes, oldest first', async () => {
  const [closedParcel, laterParcel] = [await registerParcel(seller), await registerParcel(seller)];
  server.clock.advance(60);
  await reportProblem(server, BUYER_PHONE, `PROBLEM ${closedParcel.code}`);
  await reportProblem(server, BUYER_PHONE, `PROBLEM ${laterParcel.code}`);
  await closeParcelDispute(server, closedParcel);

  const queue = await listOpenDisputes(server.database, {limit: 20, offset: 0});

  expect(queue.map(row => row.parcel.code)).toEqual([parcel.code, laterParcel.code]);
});

describe('released photos', () => {
  const listKeys = () => listReleasedPhotoKeys(server.database, parcel.id);

  beforeEach(() => reviewDispute(server, parcel, releasePhoto, {key: parcel.photoKeys[1]}));

  test('include only the released photo', async () => {
    expect(await listKeys()).toEqual([parcel.photoKeys[1]]);
  });

  test('lose a withdrawn photo', async () => {
    await reviewDispute(server, parcel, withdrawPhoto, {key: parcel.photoKeys[1]});

    expect(await listKeys()).toEqual([]);
  });

  test('end with the dispute, and do not return with the next', async () => {
    await closeParcelDispute(server, parcel);
    await reportProblem(server, BUYER_PHONE, `PROBLEM ${parcel.code}`);

    expect(await listKeys()).toEqual([]);
  });

  test("cannot include another parcel's photo", async () => {
    const [key] = (await registerParcel(seller)).photoKeys;

    await expect(reviewDispute(server, parcel, releasePhoto, {key})).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
