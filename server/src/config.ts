import {envSchema} from 'env-schema';
import {Type, type Static, type TObject} from 'typebox';

export const secretSetting = Type.String({minLength: 32});
export const httpUrlSetting = Type.String({pattern: '^https?://\\S+[^/]$'});

const configSchema = Type.Object({
  DATABASE_URL: Type.String({pattern: '^postgres(ql)?://'}),
  HOST: Type.String({default: '127.0.0.1'}),
  PORT: Type.Integer({minimum: 0, maximum: 65535, default: 3000}),
  PUBLIC_URL: httpUrlSetting,
  TRUSTED_PROXIES: Type.String({default: ''}),
  LOG_LEVEL: Type.Enum(['debug', 'info', 'warn', 'error', 'silent'], {default: 'info'}),
  JWT_SECRET: secretSetting,
  HASH_SECRET: secretSetting,
  ENCRYPTION_KEY: Type.String({pattern: '^[0-9a-fA-F]{64}$'}),
  SMS_WEBHOOK_SECRET: secretSetting,
  PAYMENT_WEBHOOK_SECRET: secretSetting,
  SMS_REPLY_NUMBER: Type.String({pattern: '^\\+?\\d{3,12}$'}),
  CODE_RESEND_SECONDS: Type.Integer({minimum: 0, default: 60}),
  CODES_PER_PHONE_PER_HOUR: Type.Integer({minimum: 1, default: 5}),
  SIGN_INS_PER_IP_PER_HOUR: Type.Integer({minimum: 1, default: 120}),
  FAILED_LOOKUPS_PER_IP_PER_HOUR: Type.Integer({minimum: 1, default: 300}),
  PRIVACY_EMAIL: Type.Optional(Type.String({pattern: '^\\S+@\\S+$'})),
  PRO_PRICE_TZS: Type.Integer({minimum: 1, default: 10_000}),
  BUSINESS_PRICE_TZS: Type.Integer({minimum: 1, default: 60_000}),
});

export type Config = Static<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Throws an error that names each missing or invalid setting. */
export function readSettings<Schema extends TObject>(schema: Schema, environment: Environment) {
  return envSchema<Static<Schema>>({schema, data: environment, env: false});
}

export function loadConfig(environment: Environment): Config {
  return readSettings(configSchema, environment);
}
