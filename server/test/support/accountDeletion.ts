import {expect} from 'vitest';

export async function deleteAccount(server, seller) {
  await seller.post('/me/deletion-code', {language: 'en'});
  const response = await seller.delete('/me', {code: server.readOtp(seller.phone)});
  expect(response).toMatchObject({status: 204});
}
