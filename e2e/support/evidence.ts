import type {APIRequestContext} from '@playwright/test';
import type {NewParcel, ParcelDetail} from '../../src/services/generatedApi';
import type {DevServer} from './devServer';
import {confirmHandover} from './handover';
import type {SellerApi} from './sellerApi';
import {ID_NUMBER} from './verification';

interface Clients {
  api: SellerApi;
  server: DevServer;
  request: APIRequestContext;
}

async function uploadPicture({api, server, request}: Clients, name: string): Promise<string> {
  const response = await request.get(`${server.url}/dev/pictures/${name}`);
  return api.uploadPhoto(await response.body());
}

/** Has four photos: the goods, two at pickup and one at collection. */
export async function createDamagedParcel(
  clients: Clients,
  overrides: Partial<NewParcel> = {},
): Promise<ParcelDetail> {
  const parcel = await clients.api.registerParcel({
    photoKeys: [await uploadPicture(clients, 'shoes')],
    ...overrides,
  });
  await confirmHandover(clients, parcel, 'pickup', {
    photoKeys: [await uploadPicture(clients, 'tapedBox'), await uploadPicture(clients, 'bus')],
    waybillNumber: 'WB-77120',
  });
  return confirmHandover(clients, parcel, 'collection', {
    photoKeys: [await uploadPicture(clients, 'dentedBox')],
    condition: 'damaged',
    note: 'One corner of the box is crushed.',
  });
}

/** A damaged parcel whose buyer has reported a problem by SMS. */
export async function createDisputedParcel(clients: Clients, overrides: Partial<NewParcel> = {}) {
  const parcel = await createDamagedParcel(clients, overrides);
  const report = `TATIZO ${parcel.code} Viatu vimefika vimechanika`;
  await clients.server.replyBySms(parcel.buyerPhone, report);
  return parcel;
}

export async function submitVerification(clients: Clients): Promise<void> {
  await clients.api.post('/verification', {
    hasConsented: true,
    idNumber: ID_NUMBER,
    selfieKey: await uploadPicture(clients, 'selfie'),
    licenceKey: await uploadPicture(clients, 'licence'),
  });
}
