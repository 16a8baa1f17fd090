import {beforeEach, expect, test} from 'vitest';
import {createUniqueReviewer} from '../../../../dev/testReviewer.ts';
import {expectGsm7} from '../../../../test/support/sms.ts';
import {
  createBrowser,
  signInReviewer,
  submitCode,
  submitPassword,
} from '../../../../test/support/staff.ts';
import {createTestServer} from '../../../../test/support/testServer.ts';
import {disableReviewer, setReviewerPassword} from '../../../modules/staff/reviewers.ts';

const server = await createTestServer();
const SESSION_ENDED = {status: 303, location: '/staff/sign-in?expired=true'};
let account;
let browser;

beforeEach(async () => {
  account = await createUniqueReviewer(server.dependencies);
  browser = createBrowser(server);
});

async function submitWrongPasswords(count, sender = browser) {
  await sender.get('/staff/sign-in');
  const credentials = {username: account.username, password: 'wrong-password'};
  await Promise.all(Array.from({length: count}, () => sender.post('/staff/sign-in', credentials)));
}

test('a password and an SMS code, as typed, open the console', async () => {
  await submitPassword(browser, {...account, username: ` ${account.username.toUpperCase()} `});
  const spacedCode = server.readOtp(account.phone).replace(/^.../, '$& ');

  expect(await submitCode(browser, spacedCode)).toMatchObject({location: '/staff'});
  expect(await browser.get('/staff/disputes')).toMatchObject({status: 200});
});

test('the code SMS is one GSM-7 segment', async () => {
  await submitPassword(browser, account);

  expectGsm7(server.listSms(account.phone)[0], 1);
});

test('a password alone opens nothing', async () => {
  await submitPassword(browser, account);

  expect(await browser.get('/staff/disputes')).toMatchObject(SESSION_ENDED);
});

test('the session cookie is hidden from scripts, other sites and other paths', async () => {
  const {headers} = await submitPassword(browser, account);

  expect(headers['set-cookie']).toMatch(/; Path=\/staff; HttpOnly; Secure; SameSite=Strict$/);
});

test('a wrong password and an unknown username get the same answer and no SMS', async () => {
  const wrongPassword = await submitPassword(browser, {...account, password: 'wrong-password'});
  const unknownUsername = await submitPassword(browser, {...account, username: 'nobody\0'});

  expect(wrongPassword.text).toContain('Wrong username or password.');
  expect(unknownUsername).toMatchObject({status: 401, text: wrongPassword.text});
  expect(server.smsSender.messages).toEqual([]);
});

test('five wrong passwords lock their address out of the account for 15 minutes', async () => {
  await submitWrongPasswords(5);

  server.clock.advance(15 * 60 - 1);
  expect(await submitPassword(browser, account)).toMatchObject({status: 401});
  server.clock.advance(1);
  expect(await submitPassword(browser, account)).toMatchObject({location: '/staff/sign-in/code'});
});

test("another address's wrong passwords do not lock the reviewer out", async () => {
  await submitWrongPasswords(5, createBrowser(server, '192.0.2.7'));

  expect(await submitPassword(browser, account)).toMatchObject({location: '/staff/sign-in/code'});
});

test("the reviewer's sign-in does not lift another address's lock", async () => {
  const stranger = createBrowser(server, '192.0.2.7');
  await submitWrongPasswords(5, stranger);

  await submitPassword(browser, account);

  expect(await submitPassword(stranger, account)).toMatchObject({status: 401});
});

test('the addresses of one IPv6 /64 subnet share a lock', async () => {
  await submitWrongPasswords(5, createBrowser(server, '2001:db8::1'));

  expect(await submitPassword(createBrowser(server, '2001:db8::2'), account)).toMatchObject({
    status: 401,
  });
});

test('a new password lifts the lock', async () => {
  await submitWrongPasswords(5);
  const credentials = {username: account.username, password: 'another-password'};

  await setReviewerPassword(server, credentials);

  expect(await submitPassword(browser, credentials)).toMatchObject({
    location: '/staff/sign-in/code',
  });
});

test('four wrong passwords lock nothing', async () => {
  await submitWrongPasswords(4);

  expect(await submitPassword(browser, account)).toMatchObject({location: '/staff/sign-in/code'});
});

test('a wrong code shows the attempts left', async () => {
  await submitPassword(browser, account);
  const wrongCode = server.readOtp(account.phone) === '000000' ? '111111' : '000000';

  expect((await submitCode(browser, wrongCode)).text).toContain('Attempts left: 4.');
});

test('a resent code signs in', async () => {
  await submitPassword(browser, account);
  await browser.get('/staff/sign-in/code');
  server.clock.advance(60);

  await browser.post('/staff/sign-in/resend');

  expect(server.listSms(account.phone)).toHaveLength(2);
  expect(await submitCode(browser, server.readOtp(account.phone))).toMatchObject({
    location: '/staff',
  });
});

test('a failed SMS is reported on the form', async () => {
  server.smsSender.failingPhones.add(account.phone);

  expect((await submitPassword(browser, account)).text).toContain('The SMS could not be sent.');
});

test('a session ends after an idle hour', async () => {
  const reviewer = await signInReviewer(server);

  server.clock.advance(3600);

  expect(await reviewer.get('/staff/disputes')).toMatchObject(SESSION_ENDED);
});

test('a session in use ends after 8 hours', async () => {
  const reviewer = await signInReviewer(server);
  const statuses = [];

  for (let index = 0; index < 10; index++) {
    server.clock.advance(48 * 60);
    statuses.push((await reviewer.get('/staff/disputes')).status);
  }

  expect(statuses).toEqual([200, 200, 200, 200, 200, 200, 200, 200, 200, 303]);
});

test('signing out ends the session on the server', async () => {
  const reviewer = await signInReviewer(server);
  const {staff_session: token} = reviewer.cookies;

  await reviewer.post('/staff/sign-out');
  reviewer.cookies.staff_session = token;

  expect(await reviewer.get('/staff/disputes')).toMatchObject(SESSION_ENDED);
});

test('disabling a reviewer ends their session and refuses their password', async () => {
  const reviewer = await signInReviewer(server);

  await disableReviewer(server, reviewer.username);

  expect(await reviewer.get('/staff/disputes')).toMatchObject(SESSION_ENDED);
  expect(await submitPassword(browser, reviewer)).toMatchObject({status: 401});
});

test('a new password ends the session', async () => {
  const reviewer = await signInReviewer(server);

  await setReviewerPassword(server, {username: reviewer.username, password: 'another-password'});

  expect(await reviewer.get('/staff/disputes')).toMatchObject(SESSION_ENDED);
});

test('a form without a CSRF token changes nothing', async () => {
  const reviewer = await signInReviewer(server);

  const response = await reviewer.post('/staff/sign-out', {_csrf: ''});

  expect(response.status).toBe(403);
  expect(response.text).toContain('This form has expired');
  expect(await reviewer.get('/staff/disputes')).toMatchObject({status: 200});
});

test('a CSRF token from before the sign-in is refused after it', async () => {
  await submitPassword(browser, account);
  const earlierToken = browser.getCsrfToken();
  await submitCode(browser, server.readOtp(account.phone));

  expect(await browser.post('/staff/sign-out', {_csrf: earlierToken})).toMatchObject({status: 403});
});
