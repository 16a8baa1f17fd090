import {access, constants} from 'node:fs/promises';
import {Type} from 'typebox';
import {createDatabase} from '../db/client.ts';
import type {Dependencies} from '../dependencies.ts';
import {createDiskMediaStorage} from '../gateways/diskMediaStorage.ts';
import {createHttpPaymentGateway} from '../gateways/httpPaymentGateway.ts';
import type {MediaStorage} from '../gateways/mediaStorage.ts';
import {createS3MediaStorage} from '../gateways/s3MediaStorage.ts';
import {createSmtpSmsSender} from '../gateways/smtpSmsSender.ts';
import {generateRandomOtp} from '../lib/secrets.ts';
import {defineTextSetting, readSettings, SettingsError, type Environment} from '../lib/settings.ts';
import {systemClock} from '../lib/time.ts';
import {createLogger} from '../logger.ts';
import {loadProductionConfig, serviceUrlSetting} from './productionConfig.ts';

const DIRECTORY_REQUIREMENT = 'the absolute path of an existing, writable directory';

const diskSchema = Type.Object({MEDIA_DIRECTORY: defineTextSetting(/^\//, DIRECTORY_REQUIREMENT)});

const s3Schema = Type.Object({
  S3_ENDPOINT: serviceUrlSetting,
  S3_BUCKET: defineTextSetting(/^[\w.-]+$/, 'the name of an existing, private bucket'),
  S3_REGION: defineTextSetting(/^[\w-]+$/, "the bucket's region", 'us-east-1'),
  S3_ACCESS_KEY_ID: defineTextSetting(/^\S+$/, 'the id of an access key for the bucket'),
  S3_SECRET_ACCESS_KEY: defineTextSetting(/^\S+$/, 'the secret of that access key'),
});

/** A missing directory is not created, because it can be a volume that failed to mount. */
async function openDiskStorage(environment: Environment): Promise<MediaStorage> {
  const {MEDIA_DIRECTORY} = readSettings(diskSchema, environment);
  await access(`${MEDIA_DIRECTORY}/`, constants.W_OK).catch(() => {
    throw new SettingsError([`MEDIA_DIRECTORY is invalid. It must be ${DIRECTORY_REQUIREMENT}.`]);
  });
  return createDiskMediaStorage(MEDIA_DIRECTORY);
}

function openS3Storage(environment: Environment): MediaStorage {
  const settings = readSettings(s3Schema, environment);
  return createS3MediaStorage({
    endpoint: settings.S3_ENDPOINT,
    bucket: settings.S3_BUCKET,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  });
}

export async function createProductionDependencies(
  environment: Environment,
): Promise<Dependencies> {
  const config = loadProductionConfig(environment);
  const logger = createLogger(config.LOG_LEVEL);
  return {
    config,
    logger,
    database: createDatabase(config.DATABASE_URL, logger),
    smsSender: createSmtpSmsSender({
      smtpUrl: config.SMTP_URL,
      fromAddress: config.SMS_FROM_ADDRESS,
      recipientTemplate: config.SMS_RECIPIENT_TEMPLATE,
      subject: config.SMS_SUBJECT,
    }),
    mediaStorage:
      config.MEDIA_STORAGE === 's3'
        ? openS3Storage(environment)
        : await openDiskStorage(environment),
    paymentGateway: createHttpPaymentGateway({
      baseUrl: config.PAYMENT_GATEWAY_URL,
      token: config.PAYMENT_GATEWAY_TOKEN,
      callbackUrl: `${config.PUBLIC_URL}/webhooks/payments`,
    }),
    clock: systemClock,
    generateOtp: generateRandomOtp,
  };
}
