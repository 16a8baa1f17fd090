import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {storePhoto} from '../../src/modules/media/storePhoto.ts';
import {createImage} from './uploads.ts';

export const BUYER_PHONE = '+255754111218';
export const CARRIER_PHONE = '+255713333560';

/** Returns the key of an unattached photo. */
export async function createPhoto(seller) {
  const image = await createImage().jpeg().toBuffer();
  return storePhoto(seller.dependencies, {sellerId: seller.id, image, source: 'camera'});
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
