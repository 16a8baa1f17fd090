import {mkdir, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll} from 'vitest';
import {createDatabaseIfMissing} from '../../dev/databaseAdmin.ts';
import {startLocalSmsGateway} from '../../dev/production/localSmsGateway.ts';
import {startPostgresCluster} from '../../dev/production/postgresCluster.ts';
import {localEnvironment, startServerProcess} from '../../dev/production/serverProcess.ts';

/** PostgreSQL takes this port, and the servers take the next three. */
const FIRST_PORT = Number(process.env.SYSTEM_TEST_PORT ?? 4200);

/** A PostgreSQL cluster with an empty database, an SMTP server and a media directory, for one file. */
export async function startSystemResources() {
  const directory = await mkdtemp(join(tmpdir(), 'kabidhi-system-'));
  const cluster = await startPostgresCluster({directory, port: FIRST_PORT});
  const smsGateway = await startLocalSmsGateway();
  const servers = [];
  afterAll(async () => {
    await Promise.all(servers.map(server => server.stop()));
    await smsGateway.stop();
    await cluster.stop();
    await rm(directory, {recursive: true});
  });

  const logPath = join(directory, 'server.log');
  const environment = {
    ...localEnvironment,
    DATABASE_URL: cluster.getUrl('kabidhi'),
    SMTP_URL: smsGateway.url,
    MEDIA_DIRECTORY: join(directory, 'media'),
  };
  await mkdir(environment.MEDIA_DIRECTORY);
  await createDatabaseIfMissing(environment.DATABASE_URL);

  async function startServer(serverNumber, options = {}) {
    const port = FIRST_PORT + serverNumber;
    const server = await startServerProcess({port, environment, logPath, ...options});
    servers.push(server);
    return server;
  }

  const serverUrls = [1, 2].map(offset => `http://127.0.0.1:${FIRST_PORT + offset}`);
  return {directory, cluster, smsGateway, environment, logPath, serverUrls, startServer};
}
