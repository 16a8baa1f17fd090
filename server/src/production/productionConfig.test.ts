import {readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {expect, test} from 'vitest';
import {devEnvironment} from '../../dev/devConfig.ts';
import {loadProductionConfig} from './productionConfig.ts';
import {createProductionDependencies} from './productionDependencies.ts';

const environment = {
  DATABASE_URL: 'postgres://localhost/kabidhi',
  PUBLIC_URL: 'https://kabidhi.example',
  TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8, ::1',
  JWT_SECRET: '7f3a9c41e08b52d6a1c7f94e3b60d825',
  HASH_SECRET: 'c28e5d07b4a1396fe7d04b8a52c9f163',
  ENCRYPTION_KEY: '5be1907c3fd84a62c0e75b39a8f1d4260d9c47e2b6a3158f71e0c5d9283ab46f',
  SMS_WEBHOOK_SECRET: 'e94b1f6a70c3d8252a8e5c01f7b9463d',
  PAYMENT_WEBHOOK_SECRET: '3d70a8e5c1b9f246905e7b3c8d1af624',
  SMS_REPLY_NUMBER: '15055',
  OPERATOR_NAME: 'Kabidhi Ltd',
  SUPPORT_CONTACT: '+255222110000',
  SMTP_URL: 'smtp://localhost',
  SMS_FROM_ADDRESS: 'sms@kabidhi.example',
  SMS_RECIPIENT_TEMPLATE: '{digits}@sms.example',
  PAYMENT_GATEWAY_URL: 'https://payments.example/v1',
  PAYMENT_GATEWAY_TOKEN: 'token',
};

test('optional settings take their defaults, also when they are empty', () => {
  const config = loadProductionConfig({...environment, PORT: '', LOG_LEVEL: ''});

  expect(config).toMatchObject({HOST: '127.0.0.1', PORT: 3000, MEDIA_STORAGE: 'disk'});
  expect(config.LOG_LEVEL).toBe('info');
});

test.each([
  ['JWT_SECRET', undefined, 'is not set. It must be 32 or more random characters'],
  ['JWT_SECRET', '7f3a9c41e08b52d6', 'is invalid. It must be 32 or more random characters'],
  ['JWT_SECRET', 'abc'.repeat(12), 'has fewer than 10 distinct characters'],
  ['JWT_SECRET', 'please-change-me-before-going-live', 'is a placeholder'],
  ['JWT_SECRET', 'qwertyuiop'.repeat(4), 'repeats a sequence'],
  ['JWT_SECRET', environment.HASH_SECRET, 'equals HASH_SECRET'],
  ['HASH_SECRET', devEnvironment.HASH_SECRET, 'is a placeholder'],
  ['ENCRYPTION_KEY', devEnvironment.ENCRYPTION_KEY, 'is a placeholder'],
  ['ENCRYPTION_KEY', environment.JWT_SECRET, 'is invalid. It must be 64 hexadecimal digits'],
  ['PUBLIC_URL', 'kabidhi.example', 'is invalid. It must be an origin'],
  ['PUBLIC_URL', 'https://kabidhi.example/app', 'is invalid. It must be an origin'],
  ['PUBLIC_URL', 'http://kabidhi.example', 'is invalid. It must use https://'],
  ['PAYMENT_GATEWAY_URL', 'http://localhost.example', 'is invalid. It must use https://'],
  ['TRUSTED_PROXIES', undefined, 'is not set. It must be "none", or'],
  ['TRUSTED_PROXIES', 'true', 'is invalid'],
  ['TRUSTED_PROXIES', '1', 'is invalid'],
  ['TRUSTED_PROXIES', '0.0.0.0/0', 'is invalid'],
  ['TRUSTED_PROXIES', '10.0.0.300', 'is invalid'],
  ['SMS_RECIPIENT_TEMPLATE', 'all@sms.example', 'is invalid. It must be an email address that'],
  ['OPERATOR_NAME', ' ', 'is invalid. It must be the legal name'],
  ['SUPPORT_CONTACT', 'ask the office', 'is invalid. It must be an email address, or a phone'],
  ['PORT', 'eighty', 'is invalid. It must be an integer from 0 to 65535.'],
])('%s=%s is refused: %s', (name, value, problem) => {
  expect(() => loadProductionConfig({...environment, [name]: value})).toThrow(`${name} ${problem}`);
});

test('the message does not quote a secret', () => {
  expect(() => loadProductionConfig({...environment, JWT_SECRET: 'hunter2'})).toThrow(
    expect.objectContaining({message: expect.not.stringContaining('hunter2')}),
  );
});

test('an unedited .env.example is refused with every required setting at once', () => {
  const example = parseEnv(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'));

  for (const name of Object.keys(environment)) {
    expect(example).toHaveProperty(name);
    expect(() => loadProductionConfig(example)).toThrow(`${name} is not set.`);
  }
});

test.each([
  [{MEDIA_STORAGE: 'disk'}, 'MEDIA_DIRECTORY is not set.'],
  [{MEDIA_DIRECTORY: '/nonexistent/media'}, 'MEDIA_DIRECTORY is invalid.'],
  [{MEDIA_STORAGE: 's3', S3_ENDPOINT: 'https://s3.example'}, 'S3_BUCKET is not set.'],
])('the media settings %o are refused: %s', async (settings, problem) => {
  await expect(createProductionDependencies({...environment, ...settings})).rejects.toThrow(
    problem,
  );
});
