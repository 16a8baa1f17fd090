import {createApiKeyList} from '../../test/planFixtures';
import {expect, test} from '../support/fixtures';
import {stubResponse} from '../support/stubResponse';

const LONGEST_NAME = 'Neema Fashion wholesale website, Kariako';

test('create and revoke', async ({app, capture}) => {
  await app.goto('/account/api-keys');
  await expect(app.getByText('No keys yet')).toBeVisible();
  await capture('01-empty');

  await app.getByRole('button', {name: 'Create a key'}).click();
  await app.getByRole('button', {name: 'Create key'}).click();
  await expect(app.getByRole('alert')).toBeVisible();
  await capture('02-name-error');

  await app.getByLabel('Key name').fill(LONGEST_NAME);
  await app.getByRole('button', {name: 'Create key'}).click();
  await expect(app.getByText('Your new key')).toBeVisible();
  await capture('03-created');

  await app.getByRole('button', {name: 'I have saved it'}).click();
  await expect(app.getByText('Never used')).toBeVisible();
  await capture('04-list');

  await app.getByRole('button', {name: /^Revoke/}).click();
  await capture('05-revoke');
});

test('loading and unreachable', async ({app, server, capture}) => {
  await app.route(`${server.url}/api-keys`, () => {});
  await app.goto('/account/api-keys');
  await expect(app.getByRole('heading', {name: 'API keys'})).toBeVisible();
  await capture('09-loading');

  await app.route(`${server.url}/api-keys`, route => route.abort());
  await app.reload();
  await expect(app.getByText("Can't reach server")).toBeVisible();
  await capture('10-unreachable');
});

const KEY_LISTS = [
  ['06-needs-business', createApiKeyList([], {isEnabled: false}), 'Part of the Business plan'],
  ['07-paused', createApiKeyList(['My website', 'Catalogue'], {isEnabled: false}), 'do not work'],
  ['08-limit', createApiKeyList(['My website', 'Catalogue', 'Test', 'Blog', 'Shop']), 'most keys'],
] as const;

for (const [name, keyList, expectedText] of KEY_LISTS) {
  test(name, async ({app, server, capture}) => {
    await stubResponse(app, server, '/api-keys', keyList);
    await app.goto('/account/api-keys');
    await expect(app.getByText(expectedText)).toBeVisible();
    await capture(name);
  });
}
