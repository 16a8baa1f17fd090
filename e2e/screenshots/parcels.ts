import type {Page} from '@playwright/test';
import {createParcelPage} from '../../test/fixtures';
import {expect, test} from '../support/fixtures';
import {matchPath, stubResponse} from '../support/stubResponse';

const STATES = [
  {status: 'in_transit', custodyState: 'with_carrier', lastEventType: 'pickup_confirmed'},
  {},
  {
    status: 'delivered',
    condition: 'intact',
    custodyState: 'with_buyer',
    lastEventType: 'collection_confirmed',
  },
  {
    status: 'failed',
    noShowReason: 'buyer_absent',
    custodyState: 'with_carrier',
    lastEventType: 'no_show',
  },
  {
    status: 'delivered',
    condition: 'damaged',
    custodyState: 'with_buyer',
    lastEventType: 'collection_confirmed',
  },
  {status: 'cancelled', lastEventType: 'cancel_confirmed'},
  {
    status: 'in_transit',
    custodyState: 'with_carrier',
    attentionReason: 'carrier_change_pending',
    code: 'MWM-WWMW',
    destinationCity: 'Mbamba Bay Kilosa Ndogo Mjini Kati',
    description:
      'Hand-woven sisal baskets in three sizes, with leather handles, packed in two cartons and wrapped in a blue tarpaulin',
  },
  {mode: 'self'},
];

function scrollListToEnd(app: Page) {
  return app.getByTestId('parcel-list').evaluate(list => list.scrollBy(0, list.scrollHeight));
}

test.describe('with parcels', () => {
  test.use({sellerOptions: {plan: 'pro', parcelCount: 8}});

  test('every status', async ({app, api, server, capture}) => {
    const {items} = await api.get('/parcels');
    const parcels = items.map((parcel, index) => ({
      ...parcel,
      ...STATES[index],
      lastEventAt: new Date(Date.now() - index * index * 7_200_000).toISOString(),
    }));
    await stubResponse(app, server, '/parcels', createParcelPage(parcels));
    await stubResponse(app, server, '/me', {...(await api.get('/me')), unreadNotificationCount: 2});
    await app.goto('/');
    await expect(app.getByTestId('parcel-list').locator('img')).toHaveCount(8);
    await capture('01-list');
    await capture('02-list-end', {prepare: () => scrollListToEnd(app)});
  });

  test('failed next page', async ({app, api, server, capture}) => {
    const {items} = await api.get('/parcels');
    await stubResponse(app, server, '/parcels', createParcelPage(items, 'page-2'));
    await app.route(/cursor=page-2/, route => route.abort());
    await app.goto('/');
    await expect(app.getByTestId('parcel-list').locator('img')).toHaveCount(8);
    await scrollListToEnd(app);
    await expect(app.getByRole('button', {name: 'Try again'})).toBeVisible();
    await capture('02-next-page-failed', {prepare: () => scrollListToEnd(app)});
  });

  test('no results', async ({app, capture}) => {
    await app.goto('/');
    await app.getByRole('radio', {name: 'Needs attention'}).click();
    await expect(app.getByText('Nothing needs attention')).toBeVisible();
    await capture('03-no-attention');

    await app.getByRole('searchbox').fill('ZZZ-2222');
    await expect(app.getByText('No parcel found')).toBeVisible();
    await capture('04-no-results');
  });

  test('offline with a draft', async ({app, context, capture}) => {
    await app.goto('/');
    await app.getByRole('button', {name: 'Register', exact: true}).click();
    await app.getByLabel('What is inside').fill('Kitenge dresses, 4');
    await context.setOffline(true);
    await app.getByRole('button', {name: 'Close'}).click();
    await expect(app.getByText('Finish your draft')).toBeVisible();
    await capture('05-offline-draft');
  });
});

test.describe('without parcels', () => {
  test.use({sellerOptions: {plan: 'free'}});

  test('empty', async ({app, capture}) => {
    await app.goto('/');
    await expect(app.getByText('No parcels yet')).toBeVisible();
    await capture('06-empty');
  });

  test('loading', async ({app, server, capture}) => {
    await app.route(matchPath(server, '/parcels'), () => {});
    await app.goto('/');
    await expect(app.getByRole('searchbox')).toBeVisible();
    await capture('07-loading');
  });

  test('unreachable', async ({app, server, capture}) => {
    await app.route(matchPath(server, '/parcels'), route => route.abort());
    await app.goto('/');
    await expect(app.getByRole('button', {name: 'Try again'})).toBeVisible();
    await capture('08-unreachable');
  });
});
