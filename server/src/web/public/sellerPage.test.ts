import {gzipSync} from 'node:zlib';
import sharp from 'sharp';
import {beforeEach, expect, test} from 'vitest';
import {readText} from '../../../test/support/html.ts';
import {createTestServer} from '../../../test/support/testServer.ts';
import {updateSeller} from '../../modules/sellers/sellerQueries.ts';

const server = await createTestServer();
let seller;

beforeEach(async () => {
  seller = await server.createSeller({handle: 'neema-fashion'});
  await updateSeller(server.database, seller.id, {
    trusted: true,
    confirmedDeliveries: 1240,
    distinctBuyers: 1,
  });
});

async function getPageBody() {
  return (await server.anonymous.get('/s/neema-fashion')).body;
}

test('the page shows the handle, city, membership, badges and counts', async () => {
  expect(readText(await getPageBody())).toContain(
    '@neema-fashion Dar es Salaam Member since Jan 2027 Trusted 1,240 Confirmed deliveries 1 Buyer',
  );
});

test('each badge is explained, with whether the seller has it', async () => {
  const text = readText(await getPageBody());

  expect(text).toContain(
    'At least 20 confirmed deliveries, with no more than 10% damaged. This seller has it',
  );
  expect(text).toContain('selfie and business licence. This seller does not have it');
});

test('the Open Graph tags describe the seller', async () => {
  const body = await getPageBody();

  expect(body).toContain('<meta property="og:title" content="@neema-fashion"/>');
  expect(body).toContain(
    '<meta property="og:description" content="Dar es Salaam · Trusted · Confirmed deliveries: 1,240 · Buyer: 1"/>',
  );
  expect(body).toContain(
    '<meta property="og:image" content="https://kabidhi.example/social-preview.png"/>',
  );
});

test('the Open Graph image is a 1200 by 630 PNG', async () => {
  const {rawPayload} = await server.app.inject('/social-preview.png');

  expect(await sharp(rawPayload).metadata()).toMatchObject({
    format: 'png',
    width: 1200,
    height: 630,
  });
});

test('the page is at most 14 kB compressed', async () => {
  expect(gzipSync(await getPageBody()).length).toBeLessThanOrEqual(14_000);
});

test('a former handle redirects to the current one', async () => {
  await seller.patch('/me', {handle: 'neema-style'});

  const {headers} = await server.anonymous.get('/s/neema-fashion?lang=sw');

  expect(headers.location).toBe('/s/neema-style?lang=sw');
});

test.each(['nobody', '%00'])('the handle "%s" is not found', async handle => {
  const {status, body} = await server.anonymous.get(`/s/${handle}`);

  expect(status).toBe(404);
  expect(readText(body)).toContain('Seller not found');
});
