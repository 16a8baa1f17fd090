import type {DestinationStream} from 'pino';
import type {Config} from '../src/config.ts';
import {createDatabase} from '../src/db/client.ts';
import type {Dependencies} from '../src/dependencies.ts';
import {createDiskMediaStorage} from '../src/gateways/diskMediaStorage.ts';
import {generateRandomOtp} from '../src/lib/secrets.ts';
import type {Clock} from '../src/lib/time.ts';
import {createLogger} from '../src/logger.ts';
import {createAdjustableClock} from './adjustableClock.ts';
import {createFakePaymentGateway} from './fakePaymentGateway.ts';
import {createMemorySmsSender} from './memorySmsSender.ts';

interface Options {
  config: Config;
  mediaDirectory: string;
  baseClock?: Clock;
  generateOtp?: () => string;
  logDestination?: DestinationStream;
}

/** The real database and disk storage, with stand-ins for the gateways and the clock. */
export function createDevDependencies(options: Options) {
  const {
    config,
    mediaDirectory,
    baseClock,
    generateOtp = generateRandomOtp,
    logDestination,
  } = options;
  const logger = createLogger(config.LOG_LEVEL, logDestination);
  const clock = createAdjustableClock(baseClock);
  return {
    config,
    logger,
    database: createDatabase(config.DATABASE_URL, logger),
    smsSender: createMemorySmsSender(),
    mediaStorage: createDiskMediaStorage(mediaDirectory),
    paymentGateway: createFakePaymentGateway(clock),
    clock,
    generateOtp,
  } satisfies Dependencies;
}

export type DevDependencies = ReturnType<typeof createDevDependencies>;
