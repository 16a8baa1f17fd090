import type {FastifyPluginAsyncTypebox} from '@fastify/type-provider-typebox';
import type {FastifyBaseLogger} from 'fastify';
import type {Config} from './config.ts';
import type {Database} from './db/client.ts';
import type {MediaStorage} from './gateways/mediaStorage.ts';
import type {PaymentGateway} from './gateways/paymentGateway.ts';
import type {SmsSender} from './gateways/smsSender.ts';
import type {Clock} from './lib/time.ts';

export interface Dependencies {
  config: Config;
  database: Database;
  logger: FastifyBaseLogger;
  smsSender: SmsSender;
  mediaStorage: MediaStorage;
  paymentGateway: PaymentGateway;
  clock: Clock;
  /** Returns the six digits of a PIN or a sign-in code. */
  generateOtp: () => string;
}

export type RoutePlugin = FastifyPluginAsyncTypebox<Dependencies>;
