import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {media} from '../../src/db/schema/media.ts';

export const BUYER_PHONE = '+255754111218';
export const CARRIER_PHONE = '+255713333560';

/** Returns the key of an unattached photo. */
export async function createPhoto(seller) {
  const {database, clock} = seller.dependencies;
  const key = randomUUID();
  await database
    .insert(media)
    .values({
      key,
      sellerId: seller.id,
      source: 'camera',
      sha256: '0'.repeat(64),
      createdAt: clock.now(),
    });
  return key;
}

export async function buildNewParcel(seller, overrides = {}) {
  return {
    id: randomUUID(),
    description: 'Running shoes, 2 pairs',
    photoKeys: [await createPhoto(seller)],
    buyerPhone: BUYER_PHONE,
    declaredValueTzs: 145_000,
    destinationCity: 'Mwanza',
    mode: 'carrier',
    carrierPhone: CARRIER_PHONE,
    ...overrides,
  };
}

/** Returns the detail of a newly registered parcel. */
export async function registerParcel(seller, overrides = {}) {
  const response = await seller.post('/parcels', await buildNewParcel(seller, overrides));
  expect(response).toMatchObject({status: 200});
  return response.body;
}

export async function getParcel(seller, parcel) {
  return (await seller.get(`/parcels/${parcel.id}`)).body;
}

export async function listEventTypes(seller, parcel) {
  return (await getParcel(seller, parcel)).events.map(({type}) => type);
}
