import {createParcel, createParcelPage} from '../test/fixtures';
import {selectAction} from './support/changes';
import {expect, test} from './support/fixtures';
import {matchPath, stubResponse} from './support/stubResponse';

const CARD_NAME = /^[A-Z]{3}-\w{4},/;

/** Scrolls in steps, because the list mounts and loads only the cards near the viewport. */
async function scrollListTo(app, card) {
  await expect(async () => {
    await app.getByTestId('parcel-list').evaluate(element => element.scrollBy(0, 400));
    await expect(card).toBeAttached({timeout: 50});
  }).toPass({intervals: [20]});
  await card.evaluate(element => element.scrollIntoView({block: 'center'}));
}

test.describe('with 40 parcels', () => {
  test.use({sellerOptions: {plan: 'business', parcelCount: 40}});

  test('acceptance check 9: the list is still at item 30 after a visit to a detail', async ({
    app,
    api,
  }) => {
    const {nextCursor} = await api.get('/parcels');
    const secondPage = await api.get(`/parcels?cursor=${nextCursor}`);
    const {code} = secondPage.items[9];
    await app.goto('/');
    const list = app.getByTestId('parcel-list');
    const card = list.getByText(code);
    await scrollListTo(app, card);
    const initialBox = await card.boundingBox();

    await card.click();
    await expect(app.getByRole('heading', {name: code})).toBeVisible();
    await app.getByRole('button', {name: 'Back'}).click();

    await expect(card).toBeInViewport({ratio: 1});
    expect(await card.boundingBox()).toEqual(initialBox);
  });
});

test('a change far down the list shows in place, with two page requests', async ({
  app,
  server,
  parcel,
}) => {
  const pageCursors = [];
  await app.route(matchPath(server, '/parcels'), route => {
    const pageIndex = Number(new URL(route.request().url()).searchParams.get('cursor'));
    const items = Array.from({length: 20}, (_value, index) =>
      createParcel({id: `${pageIndex}-${index}`}),
    );
    if (pageIndex === 3) items[10] = parcel;
    pageCursors.push(pageIndex);
    return route.fulfill({
      json: createParcelPage(items, pageIndex < 3 ? String(pageIndex + 1) : null),
    });
  });
  await app.goto('/');
  const card = app.getByTestId('parcel-list').getByRole('button', {name: parcel.code});
  await scrollListTo(app, card);
  const initialTop = (await card.boundingBox()).y;

  await card.click();
  await selectAction(app, 'Change office');
  await app.getByLabel('New office').fill('Nyegezi');
  await app.getByRole('button', {name: 'Save'}).click();
  await expect(app.getByText('Office saved')).toBeVisible();
  await app.getByRole('button', {name: 'Back'}).click();

  await expect(card).toContainText('Office changed');
  expect((await card.boundingBox()).y).toBe(initialTop);
  await expect.poll(() => pageCursors).toEqual([0, 1, 2, 3, 0, 1]);
});

test('a search finds a parcel by its code as people type it', async ({app, api, parcel}) => {
  await api.registerParcel({destinationCity: 'Arusha'});
  await app.goto('/');

  await app.getByRole('searchbox').fill(parcel.code.toLowerCase().replace('-', ' '));

  await expect(app.getByRole('button', {name: CARD_NAME})).toContainText([parcel.code]);
  await expect(app.getByRole('button', {name: CARD_NAME})).toHaveCount(1);
});

test('a search without a match offers all parcels', async ({app, parcel}) => {
  await app.goto('/');

  await app.getByRole('searchbox').fill('ARU-2222');
  await expect(app.getByText('No parcel found')).toBeVisible();
  await app.getByRole('button', {name: 'Show all parcels'}).click();

  await expect(app.getByText(parcel.code)).toBeVisible();
});

test('a status filter shows only the parcels with that status', async ({app, parcel}) => {
  await app.goto('/');

  await app.getByRole('radio', {name: 'In transit, 0'}).click();
  await expect(app.getByText('No parcels here')).toBeVisible();
  await app.getByRole('radio', {name: 'Registered, 1'}).click();

  await expect(app.getByText(parcel.code)).toBeVisible();
});

test('with 2,000 parcels loaded, at most 50 cards are mounted', async ({app, server}) => {
  const parcels = Array.from({length: 2000}, (_value, index) =>
    createParcel({id: `parcel-${index}`, description: `Order ${index}.`}),
  );
  await stubResponse(app, server, '/parcels', createParcelPage(parcels));
  await app.goto('/');
  await expect(app.getByText('Order 0.')).toBeVisible();

  await expect(async () => {
    await app.getByTestId('parcel-list').evaluate(element => element.scrollBy(0, 600));
    await expect(app.getByText('Order 150.')).toBeAttached({timeout: 50});
  }).toPass({intervals: [20]});

  expect(await app.getByRole('button', {name: CARD_NAME}).count()).toBeLessThanOrEqual(50);
});
