import {randomUUID} from 'node:crypto';
import type {APIRequestContext} from '@playwright/test';
import {PNG} from 'pngjs';
import type {NewParcel, ParcelDetail} from '../../src/services/generatedApi';
import {createJsonClient} from './jsonClient';

/** Each worker has its own server, so a counter in the worker makes a number unique there. */
let phoneCounter = 2_481_730;

/** A number of its own keeps a test's SMS apart from those of other tests. */
export function createPhone(): string {
  return `+25575${phoneCounter++}`;
}

function createPhoto(): Buffer {
  const image = new PNG({width: 64, height: 64});
  image.data.fill(Buffer.from([199, 210, 254, 255]));
  return PNG.sync.write(image);
}

/** Calls the API as one seller, to arrange what a test does not do through the screens. */
export function createSellerApi(request: APIRequestContext, baseUrl: string, accessToken: string) {
  const client = createJsonClient(request, baseUrl, accessToken);

  async function uploadPhoto(image = createPhoto()): Promise<string> {
    return (await client.upload<{key: string}>('/media', image)).key;
  }

  async function registerParcel(overrides: Partial<NewParcel> = {}): Promise<ParcelDetail> {
    return client.post('/parcels', {
      id: randomUUID(),
      description: 'Running shoes, 2 pairs',
      photoKeys: overrides.photoKeys ?? [await uploadPhoto()],
      buyerPhone: createPhone(),
      declaredValueTzs: 145_000,
      destinationCity: 'Mwanza',
      mode: 'carrier',
      carrierPhone: overrides.mode === 'self' ? undefined : createPhone(),
      ...overrides,
    } satisfies NewParcel);
  }

  return {
    ...client,
    uploadPhoto,
    registerParcel,
    getParcel: (parcelId: string) => client.get<ParcelDetail>(`/parcels/${parcelId}`),
  };
}

export type SellerApi = ReturnType<typeof createSellerApi>;
