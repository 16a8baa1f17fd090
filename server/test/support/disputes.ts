import {randomUUID} from 'node:crypto';
import {closeDispute} from '../../src/modules/disputes/closeDispute.ts';
import {findOpenDispute} from '../../src/modules/disputes/disputeQueries.ts';
import {receiveSms} from '../../src/modules/sms/receiveSms.ts';

/** Receives `text` from `phone`, and delivers the answer. */
export async function reportProblem(server, phone, text) {
  await receiveSms(server.dependencies, {id: randomUUID(), from: phone, text});
  await server.deliverQueuedSms();
}

/** Runs a reviewer's operation on the parcel's open dispute. */
export async function reviewDispute(server, parcel, operation, input) {
  const {id: disputeId} = await findOpenDispute(server.database, parcel.id);
  await server.database.transaction(transaction =>
    operation(transaction, server.dependencies, {disputeId, ...input}),
  );
}

export function closeParcelDispute(server, parcel, decision = {}) {
  return reviewDispute(server, parcel, closeDispute, {
    outcome: 'damaged_in_transit',
    note: 'The box was whole at pickup.',
    ...decision,
  });
}
