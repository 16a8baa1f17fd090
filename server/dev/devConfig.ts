import {loadConfig, type Config} from '../src/config.ts';
import type {Environment} from '../src/lib/settings.ts';

export const devEnvironment = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/kabidhi_dev',
  PUBLIC_URL: 'http://localhost:3000',
  TRUSTED_PROXIES: 'none',
  LOG_LEVEL: 'warn',
  JWT_SECRET: 'development-only-jwt-secret-0123456789',
  HASH_SECRET: 'development-only-hash-secret-0123456789',
  ENCRYPTION_KEY: '0123456789abcdef'.repeat(4),
  SMS_WEBHOOK_SECRET: 'development-only-sms-webhook-secret',
  PAYMENT_WEBHOOK_SECRET: 'development-only-payment-webhook-secret',
  SMS_REPLY_NUMBER: '15055',
  OPERATOR_NAME: 'Example Operator Ltd',
  SUPPORT_CONTACT: 'support@kabidhi.example',
  SIGN_INS_PER_IP_PER_HOUR: '100000',
};

export function loadDevConfig(overrides: Environment = {}): Config {
  return loadConfig({...devEnvironment, ...overrides});
}
