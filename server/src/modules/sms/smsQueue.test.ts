import {sql} from 'drizzle-orm';
import {expect, onTestFinished, test, vi} from 'vitest';
import {createTestServer} from '../../../test/support/testServer.ts';
import {queuedSms} from '../../db/schema/messages.ts';
import {deliverSms, queueSms, requeueStalledSms} from './smsQueue.ts';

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

test('an SMS that waited in a backlog is not requeued while the gateway is answering', async () => {
  await commitSms();
  const [{id}] = await server.database
    .update(queuedSms)
    .set({scheduledAt: sql`now() - interval '3 minutes'`})
    .returning();
  await server.database.execute(sql`delete from graphile_worker._private_jobs`);
  const smsSender = {send: () => requeueStalledSms(server.dependencies)};

  await deliverSms({...server.dependencies, smsSender}, id);

  expect((await server.database.execute(sql`table graphile_worker.jobs`)).rows).toEqual([]);
});

test.each([
  {age: '10 minutes', waitTime: '4 minutes', expectedJobCount: 0},
  {age: '10 minutes', waitTime: '6 minutes', expectedJobCount: 1},
  {age: '20 hours', waitTime: '61 minutes', expectedJobCount: 1},
])(
  'an SMS of $age whose attempts ran out $waitTime ago has $expectedJobCount jobs',
  async ({age, waitTime, expectedJobCount}) => {
    await commitSms();
    await server.database.execute(sql`update graphile_worker._private_jobs set attempts = 3`);
    await server.database.update(queuedSms).set({
      createdAt: sql`now() - ${age}::interval`,
      scheduledAt: sql`now() - ${waitTime}::interval`,
    });

    await requeueStalledSms(server.dependencies);

    const {rowCount} = await server.database.execute(sql`table graphile_worker.jobs`);
    expect(rowCount).toBe(expectedJobCount);
  },
);

test('an SMS whose every send times out is sent 6 to 10 times in 48 hours', async () => {
  const send = vi.spyOn(server.smsSender, 'send').mockRejectedValue(new Error('timeout'));
  onTestFinished(() => send.mockRestore());
  const elapsed = sql`interval '20 minutes'`;
  await commitSms();

  while (await server.database.$count(queuedSms)) {
    const {rows} = await server.database.execute(sql`table graphile_worker.jobs`);
    if (rows.length > 0) await server.deliverQueuedSms();
    await server.database.update(queuedSms).set({
      createdAt: sql`${queuedSms.createdAt} - ${elapsed}`,
      scheduledAt: sql`${queuedSms.scheduledAt} - ${elapsed}`,
    });
    await requeueStalledSms(server.dependencies);
  }

  expect(send.mock.calls.length).toBeGreaterThan(5);
  expect(send.mock.calls.length).toBeLessThanOrEqual(10);
});
