import {Type, type Static} from 'typebox';
import {
  defineChoiceSetting,
  defineIntegerSetting,
  defineTextSetting,
  readSettings,
  type Environment,
} from './lib/settings.ts';

export const SECRET_HINT = 'such as the output of `openssl rand -hex 32`';

const secretSetting = defineTextSetting(/^.{32,}$/, `32 or more random characters, ${SECRET_HINT}`);

export const databaseSchema = Type.Object({
  DATABASE_URL: defineTextSetting(/^postgres(ql)?:\/\//, 'a postgres:// URL'),
});

export const configSchema = Type.Object({
  ...databaseSchema.properties,
  HOST: defineTextSetting(/^\S+$/, 'the address to listen on', '127.0.0.1'),
  PORT: defineIntegerSetting(0, 3000, 65_535),
  // The characters and the length keep an SMS that holds a link within two GSM-7 segments.
  PUBLIC_URL: defineTextSetting(
    /^https?:\/\/[\w.-]{1,60}(:\d{1,5})?$/,
    'an origin without a path or trailing slash, such as https://kabidhi.example',
  ),
  TRUSTED_PROXIES: defineTextSetting(
    /^(none|([\da-fA-F]*[.:][\da-fA-F.:]+(\/[1-9]\d*)?(, *|$))+)$/,
    '"none", or the comma-separated IP addresses or CIDR ranges of the reverse proxies',
  ),
  LOG_LEVEL: defineChoiceSetting(['debug', 'info', 'warn', 'error', 'silent'], 'info'),
  JWT_SECRET: secretSetting,
  HASH_SECRET: secretSetting,
  ENCRYPTION_KEY: defineTextSetting(/^[\da-fA-F]{64}$/, `64 hexadecimal digits, ${SECRET_HINT}`),
  SMS_WEBHOOK_SECRET: secretSetting,
  PAYMENT_WEBHOOK_SECRET: secretSetting,
  SMS_REPLY_NUMBER: defineTextSetting(
    /^\+?\d{3,12}$/,
    'the short code or phone number that receives SMS replies, without spaces',
  ),
  CODE_RESEND_SECONDS: defineIntegerSetting(0, 60),
  CODES_PER_PHONE_PER_HOUR: defineIntegerSetting(1, 5),
  SIGN_INS_PER_IP_PER_HOUR: defineIntegerSetting(1, 120),
  FAILED_LOOKUPS_PER_IP_PER_HOUR: defineIntegerSetting(1, 300),
  OPERATOR_NAME: defineTextSetting(
    /^\S.{0,99}$/,
    'the legal name of the person or company that runs the service, up to 100 characters',
  ),
  SUPPORT_CONTACT: defineTextSetting(
    /^([\w.+-]+@[\w-]+(\.[\w-]+)+|\+\d{8,15})$/,
    'an email address, or a phone number with its country code and no spaces, such as +255712345678',
  ),
  PRO_PRICE_TZS: defineIntegerSetting(1, 10_000),
  BUSINESS_PRICE_TZS: defineIntegerSetting(1, 60_000),
});

export type Config = Static<typeof configSchema>;

export function loadConfig(environment: Environment): Config {
  return readSettings(configSchema, environment);
}
