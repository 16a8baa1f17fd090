import {sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {createTestServer} from '../../../test/support/testServer.ts';
import {queuedSms} from '../../db/schema/messages.ts';
import {queueSms} from './smsQueue.ts';

const sms = {sellerId: null, phone: '+255754111218', text: 'On its way.'};
const server = await createTestServer();

function commitSms() {
  return server.database.transaction(transaction => queueSms(transaction, sms));
}

async function requeueAfterThreeMinutes() {
  await server.database.update(queuedSms).set({scheduledAt: sql`now() - interval '3 minutes'`});
  await server.runPeriodicOperations();
}

test('a committed SMS is sent once', async () => {
  await commitSms();

  await server.deliverQueuedSms();
  await requeueAfterThreeMinutes();
  await server.deliverQueuedSms();

  expect(server.listSms(sms.phone)).toEqual(['On its way.']);
});

test('an SMS of a rolled-back transaction is not sent', async () => {
  const rolledBack = server.database.transaction(async transaction => {
    await queueSms(transaction, sms);
    transaction.rollback();
  });
  await expect(rolledBack).rejects.toThrow('Rollback');

  await server.deliverQueuedSms();

  expect(server.listSms(sms.phone)).toEqual([]);
});

test('an SMS that the gateway refused is sent on a later attempt', async () => {
  server.smsSender.failingPhones.add(sms.phone);
  await commitSms();
  await server.deliverQueuedSms();
  server.smsSender.failingPhones.clear();

  await requeueAfterThreeMinutes();
  await server.deliverQueuedSms();

  expect(server.listSms(sms.phone)).toEqual(['On its way.']);
});

test('an SMS whose job a killed process still locks is sent', async () => {
  await commitSms();
  await server.database.execute(
    sql`update graphile_worker._private_jobs set locked_at = now(), locked_by = 'killed'`,
  );

  await requeueAfterThreeMinutes();
  await server.deliverQueuedSms();

  expect(server.listSms(sms.phone)).toEqual(['On its way.']);
});
