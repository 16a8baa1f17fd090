import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {BUYER_PHONE} from './parcels.ts';

/** Requests a cancellation and returns the reply code in the buyer's SMS. */
export async function requestCancellation(server, seller, parcel) {
  const response = await seller.post(`/parcels/${parcel.id}/cancel-request`);
  expect(response).toMatchObject({status: 200});
  await server.deliverQueuedSms();
  const messages = server.listSms(parcel.buyerPhone).join('\n');
  return messages.match(/(?<=(?:YES|NDIYO) )\d{4}/g).at(-1);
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
