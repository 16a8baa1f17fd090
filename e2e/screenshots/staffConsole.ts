import {createDisputedParcel, submitVerification} from '../support/evidence';
import {expect, test as baseTest} from '../support/fixtures';
import {getWrongPin} from '../support/handover';
import {
  closeDispute,
  createReviewer,
  signInReviewer,
  submitCode,
  submitPassword,
} from '../support/reviewer';

const test = baseTest.extend({
  /** Waits for `text` and for the page's images, then captures the page. */
  captureWithText: ({page, capture}, provide) =>
    provide(async (name, text) => {
      await expect(page.getByText(text).first()).toBeVisible();
      await page.waitForLoadState();
      await capture(name, {target: 'desktopPage'});
    }),
});

test('sign-in', async ({page, server, captureWithText}) => {
  const reviewer = await createReviewer(page, server);
  await page.goto(`${server.url}/staff/sign-in?expired=true`);
  await captureWithText('01-sign-in', 'Your session has ended.');

  await submitPassword(page, {...reviewer, password: 'wrong-password'});
  await captureWithText('02-wrong-password', 'Wrong username or password.');

  await submitPassword(page, reviewer);
  await submitCode(page, getWrongPin(await server.readPin(reviewer.phone)));
  await captureWithText('03-wrong-code', 'Attempts left: 4.');
});

test('empty states and errors', async ({page, server, captureWithText}) => {
  await signInReviewer(page, server);
  // Other scenarios share the server, so a far page stands in for an empty queue.
  await page.goto(`${server.url}/staff/disputes?page=99`);
  await captureWithText('04-disputes-empty', 'No open disputes');
  await page.goto(`${server.url}/staff/verifications?page=99`);
  await captureWithText('05-verifications-empty', 'Nothing to review');
  await page.goto(`${server.url}/staff/parcels`);
  await captureWithText('06-search', 'Search to see parcels');
  await page.goto(`${server.url}/staff/parcels?search=0754+111`);
  await captureWithText('07-search-no-results', 'No parcels match');
  await page.goto(`${server.url}/staff/parcels/AAA-2222`);
  await captureWithText('08-not-found', 'Not found');
});

test.describe('with the longest values', () => {
  test.use({
    sellerOptions: {
      plan: 'business',
      parcelCount: 4,
      handle: 'mwanaidi-wholesale-kariakoo-tz',
      displayName: 'Mwanaidi Wholesale Fabrics and Footwear',
    },
  });

  test('dispute', async ({page, request, api, server, seller, captureWithText}) => {
    const parcel = await createDisputedParcel(
      {api, server, request},
      {
        description:
          'Running shoes, 2 pairs, sizes 42 and 44, with spare laces and a canvas bag, packed in their original boxes and taped',
        declaredValueTzs: 50_000_000,
        buyerName: 'Asha Mwakyusa',
        office: 'Nyegezi bus terminal',
      },
    );
    await createDisputedParcel({api, server, request}, {destinationCity: 'Arusha'});
    await signInReviewer(page, server);
    await captureWithText('10-disputes', parcel.code);

    await page.getByRole('link', {name: `Review ${parcel.code}`}).click();
    await page.getByRole('link', {name: 'Carrier confirmed pickup, photo 1'}).click();
    await captureWithText('11-photo-private', 'Releasing makes this photo public.');
    await page.getByRole('button', {name: 'Release to the public'}).click();
    await captureWithText('12-dispute', 'Photo released.');
    await page.getByRole('button', {name: 'Close dispute'}).click();
    await captureWithText('13-dispute-error', 'Choose an outcome.');
    await page.getByRole('link', {name: 'Carrier confirmed pickup, photo 1'}).click();
    await captureWithText('14-photo-public', 'This photo is public.');

    await page.getByRole('link', {name: `Back to ${parcel.code}`}).click();
    await closeDispute(page, 'Damaged in transit', 'The box was whole at pickup.');
    await page.goto(`${server.url}/staff/parcels?search=${seller.handle}`);
    await captureWithText('15-search-results', parcel.code);
    await page.getByRole('link', {name: parcel.code}).click();
    await captureWithText('16-parcel', 'The box was whole at pickup.');
    await page.getByRole('link', {name: 'Audit log'}).click();
    await captureWithText('17-audit', 'Closed dispute');
  });
});

test('verification', async ({page, request, api, server, seller, captureWithText}) => {
  await submitVerification({api, server, request});
  await signInReviewer(page, server);
  await page.getByRole('link', {name: 'Verifications'}).click();
  await captureWithText('20-verifications', seller.handle);

  await page.getByRole('link', {name: `Review @${seller.handle}`}).click();
  await captureWithText('21-verification', 'NIDA number');
  await page.getByRole('button', {name: 'Reject'}).click();
  await captureWithText('22-verification-error', 'Enter a reason.');
  await page.getByRole('button', {name: 'Approve'}).click();
  await captureWithText('23-verification-approved', 'Verification approved.');
});
