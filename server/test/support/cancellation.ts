import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {BUYER_PHONE} from './parcels.ts';

/** Requests a cancellation and returns the reply code in the buyer's SMS. */
export async function requestCancellation(server, seller, parcel) {
  const response = await seller.post(`/parcels/${parcel.id}/cancel-request`);
  expect(response).toMatchObject({status: 200});
  await server.deliverQueuedSms();
  const question = server.listSms(parcel.buyerPhone).findLast(text => text.includes(' 48'));
  return /(?:YES|NDIYO) (\d{4})/.exec(question)[1];
}

/** Posts an inbound SMS as the gateway does. */
export function postInboundSms(server, text, {from = BUYER_PHONE, id = randomUUID()} = {}) {
  return server.app.inject({
    method: 'POST',
    url: '/webhooks/sms',
    headers: {'x-webhook-secret': server.config.SMS_WEBHOOK_SECRET},
    payload: {id, from, text},
  });
}
