import {createInboxItem, createInboxPage, ITEM_DATA} from '../../test/inboxFixtures';
import {answerQuestion} from '../support/changes';
import {expect, test} from '../support/fixtures';
import {confirmHandover} from '../support/handover';

const HOUR_MS = 60 * 60 * 1000;

function isInboxUrl(url) {
  return url.pathname === '/notifications';
}

const items = Object.keys(ITEM_DATA).map((kind, index) =>
  createInboxItem({
    id: 100 - index,
    kind,
    read: index >= 2,
    createdAt: new Date(Date.now() - (index < 2 ? index + 0.2 : index * 14) * HOUR_MS).toJSON(),
  }),
);

test('every kind', async ({app, api, server, capture}) => {
  const parcel = await api.registerParcel();
  await api.post(`/parcels/${parcel.id}/cancel-request`);
  await answerQuestion(server, parcel, 'NO');

  for (const start of [0, 5, 10]) {
    const page = createInboxPage(items.slice(start, start + 6));
    await app.route(isInboxUrl, route => route.fulfill({json: page}));
    await app.goto('/inbox');
    await expect(app.getByText(/PIN expired|Dispute closed|You are now Trusted/)).toBeVisible();
    await capture(`01-items-${start / 5 + 1}`);
    await app.unroute(isInboxUrl);
  }
});

test('empty', async ({app, capture}) => {
  await app.goto('/inbox');
  await expect(app.getByText('Nothing new')).toBeVisible();
  await capture('02-empty');
});

test('loading', async ({app, capture}) => {
  await app.route(isInboxUrl, () => {});
  await app.goto('/inbox');
  await expect(app.getByRole('heading', {name: 'Inbox'})).toBeVisible();
  await capture('03-loading');
});

test('unreachable', async ({app, capture}) => {
  await app.route(isInboxUrl, route => route.abort());
  await app.goto('/inbox');
  await expect(app.getByText("Can't reach server")).toBeVisible();
  await capture('04-unreachable');
});

test('next page fails', async ({app, capture}) => {
  await app.route(isInboxUrl, route =>
    route.request().url().includes('cursor')
      ? route.abort()
      : route.fulfill({json: createInboxPage(items, '85')}),
  );
  await app.goto('/inbox');
  await app.getByText('Verification was not approved').scrollIntoViewIfNeeded();
  await expect(app.getByText("couldn't be loaded")).toBeVisible();
  await capture('05-next-page-error', {
    prepare: () =>
      app.getByTestId('inbox-list').getByRole('button').last().scrollIntoViewIfNeeded(),
  });
});

test('development SMS inbox', async ({page, api, server, capture}) => {
  const parcel = await confirmHandover({api, server}, await api.registerParcel(), 'pickup');
  await api.post(`/parcels/${parcel.id}/cancel-request`);
  await answerQuestion(server, parcel, 'sawa');
  await server.waitForSms(parcel.buyerPhone, /did not understand/);
  const nextParcel = await api.registerParcel();
  await api.post(`/parcels/${nextParcel.id}/pin/send`, {purpose: 'pickup'});
  await server.setSmsFailure(parcel.carrierPhone, true);

  await page.goto(`${server.url}/dev`);
  await expect(page.getByText(nextParcel.code)).toBeVisible();
  await capture('06-development-sms', {target: 'desktopPage'});
});
