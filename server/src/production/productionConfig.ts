import {isIP} from 'node:net';
import {Type} from 'typebox';
import {configSchema, SECRET_HINT, type Config} from '../config.ts';
import {
  defineChoiceSetting,
  defineTextSetting,
  readSettings,
  SettingsError,
  type Environment,
} from '../lib/settings.ts';

const MIN_DISTINCT_CHARACTERS = 10;
const PLACEHOLDER =
  /secret|change|replace|example|placeholder|password|develop|012345678|abcdefgh/i;
const REPETITION = /(.{8}).*\1/;
const LOOPBACK_URL = /^http:\/\/(localhost|127\.0\.0\.1)([:/]|$)/;

const secretNames = [
  'JWT_SECRET',
  'HASH_SECRET',
  'ENCRYPTION_KEY',
  'SMS_WEBHOOK_SECRET',
  'PAYMENT_WEBHOOK_SECRET',
] as const;

export const serviceUrlSetting = defineTextSetting(
  /^https?:\/\/[^\s?#]*[^\s?#/]$/,
  'an http:// or https:// URL without a query or trailing slash',
);

const productionSchema = Type.Object({
  ...configSchema.properties,
  SMTP_URL: defineTextSetting(/^smtps?:\/\/\S+$/, "the SMS gateway's smtp:// or smtps:// URL"),
  SMS_FROM_ADDRESS: defineTextSetting(/^\S+@\S+$/, 'an email address'),
  SMS_RECIPIENT_TEMPLATE: defineTextSetting(
    /^\S*\{(phone|digits)\}\S*@\S+$/,
    'an email address that contains {phone} or {digits}, such as {digits}@sms.example',
  ),
  SMS_SUBJECT: defineTextSetting(/^.*$/, 'one line of text', ''),
  PAYMENT_GATEWAY_URL: serviceUrlSetting,
  PAYMENT_GATEWAY_TOKEN: defineTextSetting(/^[!-~]+$/, "the payment gateway's bearer token"),
  MEDIA_STORAGE: defineChoiceSetting(['disk', 's3'], 'disk'),
});

function describeWeakness(config: Config, name: (typeof secretNames)[number]): string | null {
  const secret = config[name];
  if (new Set(secret).size < MIN_DISTINCT_CHARACTERS) {
    return `has fewer than ${MIN_DISTINCT_CHARACTERS} distinct characters`;
  }
  if (PLACEHOLDER.test(secret)) return 'is a placeholder';
  if (REPETITION.test(secret)) return 'repeats a sequence';
  const duplicateName = secretNames.find(other => other !== name && config[other] === secret);
  return duplicateName ? `equals ${duplicateName}` : null;
}

function listSecretProblems(config: Config): string[] {
  return secretNames.flatMap(name => {
    const weakness = describeWeakness(config, name);
    return weakness ? `${name} ${weakness}. It must be its own random value, ${SECRET_HINT}.` : [];
  });
}

function isAddressRange(range: string): boolean {
  const [address = '', prefixLength = '0'] = range.trim().split('/');
  return isIP(address) !== 0 && Number(prefixLength) <= (isIP(address) === 4 ? 32 : 128);
}

/** Adds the gateways' settings, and the requirements that development values do not meet. */
export function loadProductionConfig(environment: Environment) {
  const config = readSettings(productionSchema, environment);
  const problems = listSecretProblems(config);
  for (const name of ['PUBLIC_URL', 'PAYMENT_GATEWAY_URL'] as const) {
    if (!config[name].startsWith('https:') && !LOOPBACK_URL.test(config[name])) {
      problems.push(`${name} is invalid. It must use https://, unless its host is localhost.`);
    }
  }
  const {TRUSTED_PROXIES} = config;
  if (TRUSTED_PROXIES !== 'none' && !TRUSTED_PROXIES.split(',').every(isAddressRange)) {
    problems.push('TRUSTED_PROXIES is invalid. Each entry must be an IP address or a CIDR range.');
  }
  if (problems.length > 0) throw new SettingsError(problems);
  return config;
}
