import {randomUUID} from 'node:crypto';
import {createDamagedParcel, createDisputedParcel, submitVerification} from '../support/evidence';
import {createPhone, expect, test as baseTest} from '../support/fixtures';
import {confirmHandover, getWrongPin} from '../support/handover';
import {releasePhoto, signInReviewer} from '../support/reviewer';

const test = baseTest.extend({
  /** Captures `path` on phones, in the language of each variant, and optionally on a desktop. */
  capturePath: ({page, server, capture}, provide) =>
    provide(async (name, path, {hasDesktop = false} = {}) => {
      const url = new URL(path, server.url);
      async function openInVariantLanguage() {
        url.searchParams.set('lang', [360, 1280].includes(page.viewportSize().width) ? 'en' : 'sw');
        const fontSize = await page.evaluate(() => document.documentElement.style.fontSize);
        await page.goto(url.href);
        await page.evaluate(size => (document.documentElement.style.fontSize = size), fontSize);
      }
      await capture(name, {target: 'phonePage', prepare: openInVariantLanguage});
      if (hasDesktop) {
        await capture(`desktop-${name}`, {target: 'desktopPage', prepare: openInVariantLanguage});
      }
    }),
});

test('lookup, privacy and errors', async ({capturePath}) => {
  await capturePath('01-home', '/', {hasDesktop: true});
  await capturePath('02-home-error', '/?code=MWZ-7K4A');
  await capturePath('03-parcel-not-found', '/p/MWZ-7K4Q', {hasDesktop: true});
  await capturePath('04-seller-not-found', '/s/nobody');
  await capturePath('05-page-not-found', '/missing');
  await capturePath('06-rate-limited', '/dev/error-pages/rate_limited');
  await capturePath('07-server-error', '/dev/error-pages/internal_error');
  await capturePath('30-privacy', '/privacy', {hasDesktop: true});
});

test.describe('with the longest handle', () => {
  test.use({sellerOptions: {plan: 'business', handle: 'mama-mwanaidi-wholesale-mwanza'}});

  test('open parcels and a new seller', async ({api, server, seller, capturePath}) => {
    const parcel = await api.registerParcel({destinationCity: 'Dar es Salaam'});
    await capturePath('10-registered', parcel.publicUrl);
    await capturePath('21-seller-new', `/s/${seller.handle}`);

    const {challengeId} = await api.post(`/parcels/${parcel.id}/pin/send`, {purpose: 'pickup'});
    const pin = getWrongPin(await server.readPin(parcel.carrierPhone));
    for (const attemptId of [randomUUID(), randomUUID()]) {
      const body = {challengeId, attemptId, pin, photoKeys: [await api.uploadPhoto()]};
      await expect(api.post(`/parcels/${parcel.id}/pin/confirm`, body)).rejects.toThrow(
        'pin_wrong',
      );
    }
    await confirmHandover({api, server}, parcel, 'pickup');
    await capturePath('11-in-transit', parcel.publicUrl);

    await api.post(`/parcels/${parcel.id}/carrier`, {carrierPhone: createPhone()});
    await confirmHandover({api, server}, parcel, 'carrier_change');
    await capturePath('12-second-carrier', parcel.publicUrl);
  });
});

test.describe('with both badges', () => {
  test.use({sellerOptions: {plan: 'business', handle: 'neema-fashion'}});

  test('delivered parcels and their seller', async ({page, request, api, server, capturePath}) => {
    const clients = {api, server, request};
    const deliveredParcels = await Promise.all(
      Array.from({length: 20}, async () =>
        confirmHandover(clients, await api.registerParcel({mode: 'self'}), 'collection'),
      ),
    );
    const damagedParcel = await createDamagedParcel(clients, {destinationCity: 'Dodoma'});
    await submitVerification(clients);
    await signInReviewer(page, server);
    await page.getByRole('link', {name: 'Verifications'}).click();
    await page.getByRole('link', {name: 'Review @neema-fashion'}).click();
    await page.getByRole('button', {name: 'Approve'}).click();
    await expect(page.getByText('Verification approved.')).toBeVisible();

    await capturePath('13-damaged', damagedParcel.publicUrl, {hasDesktop: true});
    await capturePath('14-self-carried', deliveredParcels[0].publicUrl);
    await capturePath('20-seller', '/s/neema-fashion', {hasDesktop: true});
  });
});

test('broken chains', async ({api, server, capturePath}) => {
  const cancelledParcel = await api.registerParcel();
  await api.post(`/parcels/${cancelledParcel.id}/cancel-request`);
  const question = await server.waitForSms(cancelledParcel.buyerPhone, /YES \d{4}/);
  await server.replyBySms(cancelledParcel.buyerPhone, /YES \d{4}/.exec(question)[0]);
  await capturePath('15-cancelled', cancelledParcel.publicUrl);

  const {now} = await server.advanceClock(0);
  const etaDate = new Date(Date.parse(now) + 86_400_000).toISOString().slice(0, 10);
  const failedParcel = await api.registerParcel({etaDate});
  await confirmHandover({api, server}, failedParcel, 'pickup');
  await server.advanceClock(3 * 86_400);
  await api.post(`/parcels/${failedParcel.id}/no-show`, {reason: 'buyer_absent'});
  await capturePath('16-no-show', failedParcel.publicUrl);
});

test('a dispute with released photos', async ({page, request, api, server, capturePath}) => {
  const parcel = await createDisputedParcel({api, server, request});
  await signInReviewer(page, server);
  await page.getByRole('link', {name: `Review ${parcel.code}`}).click();
  await releasePhoto(page, 'Carrier confirmed pickup, photo 1');
  await releasePhoto(page, 'Buyer collected, damaged, photo 1');

  await capturePath('17-dispute', parcel.publicUrl, {hasDesktop: true});
});

test('a deleted account', async ({api, server, seller, capturePath}) => {
  const parcel = await api.registerParcel({mode: 'self'});
  await confirmHandover({api, server}, parcel, 'collection');
  await api.post('/me/deletion-code', {});
  await api.delete('/me', {code: await server.readPin(seller.phone)});

  await capturePath('18-deleted-account', parcel.publicUrl);
});
