import './production/environment.ts';
import {buildApp} from './app.ts';
import {checkConnection, createDatabase} from './db/client.ts';
import {assertMigrated} from './db/migrate.ts';
import {startWorker} from './jobs/worker.ts';
import {createProductionDependencies} from './production/productionDependencies.ts';
import {runCommand} from './production/runCommand.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

function waitForSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

await runCommand(async () => {
  const dependencies = await createProductionDependencies(process.env);
  const {config, database, logger} = dependencies;
  // Node's default report prints an error's properties, which can hold query parameters.
  process.on('uncaughtException', err => {
    logger.fatal({err}, 'Uncaught exception');
    process.exit(1);
  });
  // graphile-worker does not await the storing of a job's result, which fails during an outage.
  // No work is lost: requeueStalledSms and the next cron run replace the job that stays locked.
  process.on('unhandledRejection', err => logger.error({err}, 'Unhandled rejection'));
  await checkConnection(database);
  await assertMigrated(database);

  const app = await buildApp(dependencies);
  // In a shared pool, each query of a job would wait behind every pending request, and the reverse.
  const workerDatabase = createDatabase(config.DATABASE_URL, logger);
  const worker = await startWorker({...dependencies, database: workerDatabase});
  const signalReceived = waitForSignal();
  await app.listen({host: config.HOST, port: config.PORT});

  // A process without its worker would accept handovers and never send their SMS.
  const signal = await Promise.race([signalReceived, worker.promise.catch(() => undefined)]);
  if (signal) logger.info({signal}, 'Shutting down');
  else logger.error('Shutting down, because the job worker stopped');

  setTimeout(() => {
    logger.error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await Promise.all([app.close(), signal && worker.stop()]);
  await Promise.all([database.$client.end(), workerDatabase.$client.end()]);
  process.exit(signal ? 0 : 1);
});
