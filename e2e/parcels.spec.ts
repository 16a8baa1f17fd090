import {createParcel, createParcelPage} from '../test/fixtures';
import {expect, test} from './support/fixtures';
import {stubResponse} from './support/stubResponse';

const CARD_NAME = /^[A-Z]{3}-\w{4},/;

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
    await expect(async () => {
      await list.evaluate(element => element.scrollBy(0, 400));
      await expect(card).toBeAttached({timeout: 50});
    }).toPass({intervals: [20]});
    await card.evaluate(element => element.scrollIntoView({block: 'center'}));
    const initialBox = await card.boundingBox();

    await card.click();
    await expect(app.getByRole('heading', {name: code})).toBeVisible();
    await app.getByRole('button', {name: 'Back'}).click();

    await expect(card).toBeInViewport({ratio: 1});
    expect(await card.boundingBox()).toEqual(initialBox);
  });
});

test('a search finds a parcel by its code as people type it', async ({app, api}) => {
  const parcel = await api.registerParcel();
  await api.registerParcel({destinationCity: 'Arusha'});
  await app.goto('/');

  await app.getByRole('searchbox').fill(parcel.code.toLowerCase().replace('-', ' '));

  await expect(app.getByRole('button', {name: CARD_NAME})).toContainText([parcel.code]);
  await expect(app.getByRole('button', {name: CARD_NAME})).toHaveCount(1);
});

test('a search without a match offers all parcels', async ({app, api}) => {
  const parcel = await api.registerParcel();
  await app.goto('/');

  await app.getByRole('searchbox').fill('ARU-2222');
  await expect(app.getByText('No parcel found')).toBeVisible();
  await app.getByRole('button', {name: 'Show all parcels'}).click();

  await expect(app.getByText(parcel.code)).toBeVisible();
});

test('a status filter shows only the parcels with that status', async ({app, api}) => {
  const parcel = await api.registerParcel();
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
