import {beforeEach, describe, expect, test} from 'vitest';
import {
  confirmCarrierChange,
  confirmPickup,
  sendPin,
  startHandover,
} from '../../../test/support/handover.ts';
import {CARRIER_PHONE, registerParcel} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';

const OTHER_PHONE = '+255688222014';

const server = await createTestServer();
let seller, parcel;

beforeEach(async () => {
  seller = await server.createSeller();
  parcel = await registerParcel(seller);
});

function changeCarrier(carrierPhone) {
  return seller.post(`/parcels/${parcel.id}/carrier`, {carrierPhone});
}

describe('a carrier replaced before pickup', () => {
  let handover;

  beforeEach(async () => {
    handover = await startHandover(server, seller, parcel);
    await changeCarrier(OTHER_PHONE);
  });

  test('can neither confirm nor get a resend', async () => {
    server.clock.advance(60);

    expect((await handover.confirm()).body.code).toBe('pin_not_active');
    expect((await handover.resend()).body.code).toBe('pin_not_active');
  });

  test('does not delay the PIN of the next carrier', async () => {
    expect((await sendPin(seller, parcel)).body).toMatchObject({
      recipientPhone: OTHER_PHONE,
      state: 'sent',
      resendsLeft: 3,
    });
  });

  test('cannot use the old PIN on becoming the carrier again', async () => {
    await changeCarrier(CARRIER_PHONE);

    expect((await handover.confirm()).body.code).toBe('pin_expired');
  });

  test('needs a resend, 60 seconds after the first PIN, on becoming the carrier again', async () => {
    await changeCarrier(CARRIER_PHONE);

    expect((await sendPin(seller, parcel)).body).toMatchObject({
      challengeId: handover.challengeId,
      state: 'expired',
      nextSendInSeconds: 60,
    });
    expect(server.listSms(CARRIER_PHONE)).toHaveLength(1);
  });
});

describe('after pickup', () => {
  beforeEach(() => confirmPickup(server, seller, parcel));

  test('abandoning and restarting a carrier change does not skip the lock or the wait', async () => {
    await changeCarrier(OTHER_PHONE);
    const handover = await startHandover(server, seller, parcel, 'carrier_change');
    await handover.exhaustResends();
    await handover.lock();

    await seller.post(`/parcels/${parcel.id}/carrier/abandon`);
    await changeCarrier(OTHER_PHONE);

    expect((await sendPin(seller, parcel, 'carrier_change')).body).toMatchObject({
      state: 'locked',
      resendsLeft: 0,
      nextSendInSeconds: 1800,
    });
  });

  test('a carrier who takes the parcel a second time gets a new challenge', async () => {
    for (const carrierPhone of [OTHER_PHONE, CARRIER_PHONE]) {
      await changeCarrier(carrierPhone);
      await confirmCarrierChange(server, seller, parcel);
    }
    await changeCarrier(OTHER_PHONE);

    expect(await confirmCarrierChange(server, seller, parcel)).toMatchObject({changeCount: 3});
  });
});
