import {expectNoSeriousViolation} from './support/accessibility';
import {createDisputedParcel, submitVerification} from './support/evidence';
import {expect, test} from './support/fixtures';
import {createReviewer, releasePhoto, signInReviewer, submitPassword} from './support/reviewer';

async function checkPages(page, server, paths) {
  for (const path of paths) {
    await page.goto(`${server.url}${path}`);
    await expectNoSeriousViolation(page);
  }
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`axe has no serious finding in ${colorScheme}`, () => {
    test.use({colorScheme});

    test('on the public pages', async ({page, api, server, seller}) => {
      const {code} = await api.registerParcel();

      await checkPages(page, server, [
        '/',
        '/?code=MWZ',
        `/p/${code}`,
        '/p/AAA-2222',
        `/s/${seller.handle}`,
        '/s/nobody',
        '/privacy?lang=sw',
        '/missing',
        '/dev/error-pages/rate_limited',
        '/dev/error-pages/internal_error',
      ]);
    });

    test('on the staff sign-in pages', async ({page, server}) => {
      await checkPages(page, server, ['/staff/sign-in?expired=true']);

      await submitPassword(page, await createReviewer(page, server));
      await expect(page.getByLabel('6-digit code')).toBeVisible();
      await expectNoSeriousViolation(page);
    });

    test('on the pages of a dispute', async ({page, request, api, server}) => {
      const {code, photoKeys} = await createDisputedParcel({api, server, request});
      await signInReviewer(page, server);
      await page.getByRole('link', {name: `Review ${code}`}).click();
      await releasePhoto(page, 'Carrier confirmed pickup, photo 1');

      await checkPages(page, server, [
        '/staff/disputes',
        `/staff/parcels/${code}?notice=released`,
        `/staff/parcels/${code}/photos/${photoKeys[0]}`,
        `/p/${code}`,
      ]);
    });

    test('on the other console pages', async ({page, request, api, server, seller}) => {
      await api.registerParcel();
      await submitVerification({api, server, request});
      await signInReviewer(page, server);

      await checkPages(page, server, [
        '/staff/parcels',
        `/staff/parcels?search=${seller.handle}`,
        '/staff/parcels/AAA-2222',
        '/staff/audit',
        '/staff/verifications',
      ]);
      await page.getByRole('link', {name: `Review @${seller.handle}`}).click();
      await expect(page.getByRole('button', {name: 'Approve'})).toBeVisible();
      await expectNoSeriousViolation(page);
    });
  });
}
