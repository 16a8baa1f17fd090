import {beforeEach, expect, test} from 'vitest';
import {readText} from '../../../../test/support/html.ts';
import {listAuditActions, signInReviewer} from '../../../../test/support/staff.ts';
import {createTestServer} from '../../../../test/support/testServer.ts';
import {submitVerification} from '../../../../test/support/verification.ts';
import {findSellerVerification} from '../../../modules/verification/verificationQueries.ts';

const server = await createTestServer();
let reviewer;
let seller;
let path;
let selfieUrl;

beforeEach(async () => {
  reviewer = await signInReviewer(server);
  seller = await server.createSeller({handle: 'neema-fashion'});
  await submitVerification(seller);
  const {id, selfieKey} = await findSellerVerification(server.database, seller.id);
  path = `/staff/verifications/${id}`;
  selfieUrl = `/staff/images/${selfieKey}/photo`;
});

test('the queue lists the seller without the ID number', async () => {
  const {text} = await reviewer.get('/staff/verifications');

  expect(text).toContain('Neema Fashion @neema-fashion Dar es Salaam');
  expect(text).not.toContain('19900131');
});

test('each view of the ID number or an image is audited', async () => {
  expect((await reviewer.get(path)).text).toContain('19900131-14101-00002-27');
  await reviewer.get(selfieUrl);
  await reviewer.get(path);

  expect(await listAuditActions(server)).toEqual([
    'signed_in',
    'id_number_viewed',
    'verification_image_viewed',
    'id_number_viewed',
  ]);
});

test('approval puts the badge on the public page', async () => {
  await reviewer.post(`${path}/approve`);

  const {body} = await server.anonymous.get('/s/neema-fashion');

  expect(readText(body)).toContain('Member since Jan 2027 ID verified');
  expect(await listAuditActions(server)).toEqual(['signed_in', 'verification_approved']);
});

test('a rejection reaches the seller with its reason', async () => {
  await reviewer.post(`${path}/reject`, {reason: 'The licence is blurred.'});

  expect((await seller.get('/verification')).body).toMatchObject({
    state: 'rejected',
    reason: 'The licence is blurred.',
  });
});

test.each([
  [' ', 'Enter a reason.'],
  ['x'.repeat(301), 'Use at most 300 characters.'],
])('an invalid reason stays in its field with the cause (%#)', async (reason, expectedError) => {
  const {status, body, text} = await reviewer.post(`${path}/reject`, {reason});

  expect(status).toBe(422);
  expect(body).toContain(`>${reason}</textarea>`);
  expect(text).toContain(expectedError);
});

test('after the review, neither the ID number nor the images open', async () => {
  await reviewer.post(`${path}/approve`);

  expect(await reviewer.get(path)).toMatchObject({status: 409});
  expect(await reviewer.get(selfieUrl)).toMatchObject({status: 404});
});
