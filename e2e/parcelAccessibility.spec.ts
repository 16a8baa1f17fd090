import {expectNoSeriousViolation} from './support/accessibility';
import {expect, test} from './support/fixtures';

test.use({sellerOptions: {plan: 'pro', parcelCount: 2}, contextOptions: {reducedMotion: 'reduce'}});

test('the parcel list has no serious accessibility violation', async ({app}) => {
  await app.goto('/');
  await expect(app.getByRole('radio', {name: 'All, 2'})).toBeVisible();

  await expectNoSeriousViolation(app);
});

test('the parcel detail has no serious accessibility violation', async ({app, parcel}) => {
  await app.goto(`/parcels/${parcel.id}`);
  await expect(app.getByText('Ready for the carrier')).toBeVisible();

  await expectNoSeriousViolation(app);
});

test('the More sheet has no serious accessibility violation', async ({app, parcel}) => {
  await app.goto(`/parcels/${parcel.id}`);
  await app.getByRole('button', {name: 'More'}).click();
  await expect(app.getByRole('dialog')).toBeVisible();

  await expectNoSeriousViolation(app);
});
