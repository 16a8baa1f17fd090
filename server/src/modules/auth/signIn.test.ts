import {afterEach, describe, expect, test, vi} from 'vitest';
import {createApiClient} from '../../../test/support/apiClient.ts';
import {createTestServer} from '../../../test/support/testServer.ts';

const PHONE = '+255712345678';
const server = await createTestServer();

function sendCode(body = {}) {
  return server.anonymous.post('/auth/code', {phone: '0712 345 678', ...body});
}

function verifyCode(code = server.readOtp(PHONE)) {
  return server.anonymous.post('/auth/verify', {phone: '712345678', code});
}

async function verifyWrongCode(attemptCount) {
  const wrongCode = server.readOtp(PHONE) === '000000' ? '111111' : '000000';
  let response;
  for (let attempt = 0; attempt < attemptCount; attempt++) response = await verifyCode(wrongCode);
  return response;
}

test('the code from the SMS signs a new seller in on the free plan', async () => {
  await sendCode();

  const {accessToken} = (await verifyCode()).body;

  const {body} = await createApiClient(server.app, accessToken).get('/me');
  expect(body).toMatchObject({phone: PHONE, handle: null, plan: 'free', smsLanguage: 'sw'});
});

test('the SMS follows the requested language', async () => {
  await sendCode({language: 'en'});

  expect(server.listSms(PHONE)).toEqual([expect.stringContaining('is your Kabidhi sign-in code')]);
});

test('a code works once', async () => {
  await sendCode();
  await verifyCode();

  expect((await verifyCode()).body.code).toBe('code_expired');
});

test('a code expires after 10 minutes', async () => {
  await sendCode();
  server.clock.advance(600);

  expect((await verifyCode()).body.code).toBe('code_expired');
});

test('a wrong code reports the attempts left', async () => {
  await sendCode();

  expect((await verifyWrongCode(2)).body).toMatchObject({code: 'code_wrong', attemptsLeft: 3});
});

test('5 failures lock the number for 15 minutes, also for the right code', async () => {
  await sendCode();
  await verifyWrongCode(5);

  expect((await verifyCode()).body).toMatchObject({code: 'code_locked', retryAfterSeconds: 900});
});

test('the number signs in again after the lock', async () => {
  await sendCode();
  await verifyWrongCode(5);
  server.clock.advance(900);
  await sendCode();

  expect((await verifyCode()).status).toBe(200);
});

test('a resend keeps the failure count', async () => {
  await sendCode();
  await verifyWrongCode(4);
  server.clock.advance(60);
  await sendCode();

  expect((await verifyWrongCode(1)).body.code).toBe('code_locked');
});

test('a repeat within 60 seconds sends no SMS and returns the remaining wait', async () => {
  await sendCode();
  server.clock.advance(20);

  expect((await sendCode()).body).toEqual({phone: PHONE, resendInSeconds: 40});
  expect(server.listSms(PHONE)).toHaveLength(1);
});

test('concurrent requests send one SMS', async () => {
  await Promise.all(Array.from({length: 10}, () => sendCode()));

  expect(server.listSms(PHONE)).toHaveLength(1);
});

test('the sixth code in an hour is refused', async () => {
  for (let sendCount = 0; sendCount < 5; sendCount++) {
    await sendCode();
    server.clock.advance(60);
  }

  expect((await sendCode()).body).toMatchObject({
    code: 'code_limit_reached',
    retryAfterSeconds: 3300,
  });
});

test('a failed SMS can be retried at once', async () => {
  server.smsSender.failingPhones.add(PHONE);
  expect((await sendCode()).body.code).toBe('sms_failed');
  server.smsSender.failingPhones.clear();

  await sendCode();

  expect(server.listSms(PHONE)).toHaveLength(1);
});

test('refused SMS do not count toward the hourly limit', async () => {
  server.smsSender.failingPhones.add(PHONE);
  for (let sendCount = 0; sendCount < 5; sendCount++) await sendCode();
  server.smsSender.failingPhones.clear();

  expect((await sendCode()).status).toBe(200);
});

describe('a gateway that delivers and then times out', () => {
  afterEach(() => {
    vi.restoreAllMocks();
  });

  function sendCodeWithTimeout() {
    vi.spyOn(server.smsSender, 'send').mockImplementationOnce(async (phone, text) => {
      server.smsSender.messages.push({phone, text});
      throw new Error('timeout after 10000 ms');
    });
    return sendCode();
  }

  test('allows a retry at once', async () => {
    expect((await sendCodeWithTimeout()).body.code).toBe('sms_failed');

    await sendCode();

    expect(server.listSms(PHONE)).toHaveLength(2);
  });

  test('sends 5 codes an hour', async () => {
    for (let sendCount = 0; sendCount < 5; sendCount++) await sendCodeWithTimeout();

    expect((await sendCode()).body.code).toBe('code_limit_reached');
  });

  test('leaves the delivered code valid', async () => {
    await sendCodeWithTimeout();

    expect((await verifyCode()).status).toBe(200);
  });
});
