import {findSellerVerification} from '../../src/modules/verification/verificationQueries.ts';
import {createPhoto} from './parcels.ts';

export const ID_NUMBER = '19900131-14101-00002-27';

export async function buildNewVerification(seller, overrides = {}) {
  return {
    hasConsented: true,
    idNumber: ID_NUMBER,
    selfieKey: await createPhoto(seller),
    licenceKey: await createPhoto(seller),
    ...overrides,
  };
}

export async function submitVerification(seller, overrides = {}) {
  return seller.post('/verification', await buildNewVerification(seller, overrides));
}

/** Runs a reviewer's operation on the seller's verification. */
export async function reviewVerification(server, seller, operation, ...operationArguments) {
  const {id} = await findSellerVerification(server.database, seller.id);
  return server.database.transaction(transaction =>
    operation(transaction, server.dependencies, id, ...operationArguments),
  );
}
