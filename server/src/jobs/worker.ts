import {Logger, parseCronItems, run, type RunnerOptions, type TaskList} from 'graphile-worker';
import type {Dependencies} from '../dependencies.ts';
import {DELIVER_SMS_TASK, deliverSms} from '../modules/sms/smsQueue.ts';
import {periodicOperations} from './periodicOperations.ts';

/** Also the number of SMTP connections that queued SMS can occupy. */
const WORKER_CONCURRENCY = 10;

export function createWorkerOptions(dependencies: Dependencies): RunnerOptions {
  const {database, logger} = dependencies;
  const taskList: TaskList = {[DELIVER_SMS_TASK]: smsId => deliverSms(dependencies, String(smsId))};
  for (const operation of periodicOperations) {
    taskList[operation.name] = () => operation(dependencies);
  }
  return {
    pgPool: database.$client,
    taskList,
    noHandleSignals: true,
    // The library's messages quote error text, which can hold query parameters.
    logger: new Logger(scope => (level, _message, meta) => {
      if (level === 'error')
        logger.error({task: scope.taskIdentifier, err: meta?.error}, 'Job worker error');
    }),
  };
}

export function startWorker(dependencies: Dependencies) {
  return run({
    ...createWorkerOptions(dependencies),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(
      periodicOperations.map(({name}) => ({
        task: name,
        match: '* * * * *',
        options: {jobKey: name},
      })),
    ),
  });
}
