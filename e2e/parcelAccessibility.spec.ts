import AxeBuilder from '@axe-core/playwright';
import {expect, test} from './support/fixtures';

async function listSeriousViolations(page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => ({id, elements: nodes.map(node => node.html)}));
}

test.use({sellerOptions: {plan: 'pro', parcelCount: 2}, contextOptions: {reducedMotion: 'reduce'}});

test('the parcel list has no serious accessibility violation', async ({app}) => {
  await app.goto('/');
  await expect(app.getByRole('radio', {name: 'All, 2'})).toBeVisible();

  expect(await listSeriousViolations(app)).toEqual([]);
});

test('the parcel detail has no serious accessibility violation', async ({app, api}) => {
  const parcel = await api.registerParcel();
  await app.goto(`/parcels/${parcel.id}`);
  await expect(app.getByText('Ready for the carrier')).toBeVisible();

  expect(await listSeriousViolations(app)).toEqual([]);
});

test('the More sheet has no serious accessibility violation', async ({app, api}) => {
  const parcel = await api.registerParcel();
  await app.goto(`/parcels/${parcel.id}`);
  await app.getByRole('button', {name: 'More'}).click();
  await expect(app.getByRole('dialog')).toBeVisible();

  expect(await listSeriousViolations(app)).toEqual([]);
});
