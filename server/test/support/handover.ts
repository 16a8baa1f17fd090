import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {createPhoto} from './parcels.ts';

export function sendPin(seller, parcel, purpose = 'pickup', body = {}) {
  return seller.post(`/parcels/${parcel.id}/pin/send`, {purpose, ...body});
}

/**
 * Sends a PIN and returns the challenge with its recipient's side: `readPin`, and the requests
 * `resend`, `confirm` and `confirmWrong`, whose argument overrides properties of the body.
 */
export async function startHandover(server, seller, parcel, purpose = 'pickup') {
  const response = await sendPin(seller, parcel, purpose);
  expect(response).toMatchObject({status: 200});
  const {challengeId, recipientPhone} = response.body;
  const photoKeys = [await createPhoto(seller)];
  const readPin = () => server.readOtp(recipientPhone);
  const confirm = (body = {}) =>
    seller.post(`/parcels/${parcel.id}/pin/confirm`, {
      challengeId,
      attemptId: randomUUID(),
      pin: readPin(),
      photoKeys,
      ...(purpose === 'collection' && {condition: 'intact'}),
      ...body,
    });
  const confirmWrong = (body = {}) =>
    confirm({pin: readPin() === '000000' ? '111111' : '000000', ...body});
  const resend = (body = {}) =>
    seller.post(`/parcels/${parcel.id}/pin/resend`, {challengeId, ...body});

  async function lock() {
    for (let count = 0; count < 5; count++) await confirmWrong();
  }

  async function exhaustResends() {
    for (let count = 0; count < 3; count++) {
      server.clock.advance(60);
      await resend();
    }
  }

  return {challengeId, photoKeys, readPin, confirm, confirmWrong, resend, lock, exhaustResends};
}

/** Each of these returns the parcel's detail after the handover. */
export const confirmPickup = defineHandover('pickup');
export const confirmCarrierChange = defineHandover('carrier_change');
export const confirmCollection = defineHandover('collection');

function defineHandover(purpose) {
  return async (server, seller, parcel, body = {}) => {
    const handover = await startHandover(server, seller, parcel, purpose);
    const response = await handover.confirm(body);
    expect(response).toMatchObject({status: 200});
    return response.body;
  };
}
