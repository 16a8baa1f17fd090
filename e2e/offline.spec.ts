import {expect, test} from './support/fixtures';

test('the account opens from the cache after a restart without a connection', async ({
  app,
  context,
}) => {
  await app.goto('/account');
  await expect(app.getByText('Neema Fashion')).toBeVisible();
  await app.waitForFunction(() => localStorage.getItem('persist:cache')?.includes('Neema Fashion'));

  await context.setOffline(true);
  await app.reload();

  await expect(app.getByText('Neema Fashion')).toBeVisible();
  await expect(app.getByText("Offline — PINs can't be sent")).toBeVisible();
});
