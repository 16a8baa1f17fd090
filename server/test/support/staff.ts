import {expect} from 'vitest';
import {createUniqueReviewer} from '../../dev/testReviewer.ts';
import {auditEntries} from '../../src/db/schema/staff.ts';
import {readText} from './html.ts';

/** Keeps cookies as a browser does, and posts forms with the CSRF token of the last page. */
export function createBrowser(server, remoteAddress = '127.0.0.1') {
  const cookies = {};
  let csrfToken;

  async function sendRequest(options) {
    const response = await server.app.inject({...options, cookies, remoteAddress});
    response.cookies.forEach(({name, value}) => (cookies[name] = value));
    csrfToken = /name="_csrf" value="([^"]+)"/.exec(response.body)?.[1] ?? csrfToken;
    return {
      status: response.statusCode,
      headers: response.headers,
      location: response.headers.location,
      body: response.body,
      text: readText(response.body),
    };
  }

  return {
    cookies,
    getCsrfToken: () => csrfToken,
    get: url => sendRequest({url}),
    post: (url, fields = {}) =>
      sendRequest({
        method: 'POST',
        url,
        headers: {'content-type': 'application/x-www-form-urlencoded'},
        payload: String(new URLSearchParams({_csrf: csrfToken, ...fields})),
      }),
  };
}

export async function submitPassword(browser, {username, password}) {
  await browser.get('/staff/sign-in');
  return browser.post('/staff/sign-in', {username, password});
}

export async function submitCode(browser, code) {
  await browser.get('/staff/sign-in/code');
  return browser.post('/staff/sign-in/code', {code});
}

/** Returns a new reviewer's account and signed-in browser. */
export async function signInReviewer(server) {
  const account = await createUniqueReviewer(server.dependencies);
  const browser = createBrowser(server);
  await submitPassword(browser, account);
  await submitCode(browser, server.readOtp(account.phone));
  expect(await browser.get('/staff/disputes')).toMatchObject({status: 200});
  return {...account, ...browser};
}

/** Oldest first. */
export async function listAuditActions(server) {
  const entries = await server.database.select().from(auditEntries).orderBy(auditEntries.id);
  return entries.map(({action}) => action);
}
