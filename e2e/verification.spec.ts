import {expect, test} from './support/fixtures';
import {signInReviewer} from './support/reviewer';
import {reviewVerification, submitVerification} from './support/verification';

test('verification: submit, reject, resubmit, approve, badge', async ({
  app,
  browser,
  server,
  seller,
}) => {
  const consolePage = await browser.newPage();
  await signInReviewer(consolePage, server);
  await app.goto('/account');
  await app.getByRole('button', {name: /^Identity verification/}).click();
  await submitVerification(app);

  await reviewVerification(consolePage, seller.handle, 'The <b>licence</b> is blurred.');
  await app.reload();
  await expect(app.getByText('The <b>licence</b> is blurred.')).toBeVisible();
  await app.getByRole('button', {name: 'Submit again'}).click();
  await submitVerification(app);

  await reviewVerification(consolePage, seller.handle);
  await consolePage.close();
  await app.goto('/inbox');
  await app.getByRole('button', {name: /Your identity is verified/}).click();
  await expect(app.getByRole('heading', {name: 'Your identity is verified'})).toBeVisible();

  await app.goto(`${server.url}/s/${seller.handle}?lang=en`);
  await expect(app.getByText('This seller has it')).toHaveCount(1);
});
