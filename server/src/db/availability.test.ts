import pg from 'pg';
import {expect, inject, onTestFinished, test} from 'vitest';
import {getDatabaseName, replaceDatabaseName} from '../../dev/databaseAdmin.ts';
import {createTestServer} from '../../test/support/testServer.ts';

const server = await createTestServer();
const pool = server.database.$client;
const databaseName = getDatabaseName(server.config.DATABASE_URL);

async function runMaintenanceQuery(query) {
  const client = new pg.Client(replaceDatabaseName(inject('templateUrl'), 'postgres'));
  await client.connect();
  await client.query(query).finally(() => client.end());
}

function allowConnections() {
  return runMaintenanceQuery(`alter database ${databaseName} allow_connections true`);
}

async function refuseConnections() {
  onTestFinished(allowConnections);
  await runMaintenanceQuery(`alter database ${databaseName} allow_connections false`);
  await runMaintenanceQuery(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${databaseName}'`,
  );
}

test('/health answers 200 while PostgreSQL answers', async () => {
  expect(await server.anonymous.get('/health')).toMatchObject({status: 200, body: {status: 'ok'}});
});

test('health, a query and a transaction answer service_unavailable without PostgreSQL', async () => {
  const seller = await server.createSeller();
  await refuseConnections();

  const responses = [
    await server.anonymous.get('/health'),
    await seller.get('/parcels'),
    await server.anonymous.post('/auth/code', {phone: '0712 000 001'}),
  ];

  expect(responses.map(({status, body}) => `${status} ${body.code}`)).toEqual([
    '503 service_unavailable',
    '503 service_unavailable',
    '503 service_unavailable',
  ]);
});

test('requests succeed again when PostgreSQL is back', async () => {
  const seller = await server.createSeller();
  await refuseConnections();
  await seller.get('/parcels');

  await allowConnections();

  expect(await seller.get('/parcels')).toMatchObject({status: 200});
});

test('a connection that is lost at BEGIN leaves the pool', async () => {
  pool.once('acquire', client => client.connection.stream.destroy());

  await expect(server.database.transaction(async () => null)).rejects.toThrow('begin');

  expect(pool.totalCount).toBe(pool.idleCount);
});
