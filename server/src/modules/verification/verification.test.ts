import {beforeEach, describe, expect, test} from 'vitest';
import {listNotificationKinds} from '../../../test/support/inbox.ts';
import {createPhoto} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';
import {
  buildNewVerification,
  reviewVerification,
  submitVerification,
} from '../../../test/support/verification.ts';
import {DAY_SECONDS} from '../../lib/time.ts';
import {readMediaFile} from '../media/mediaFiles.ts';
import {approveVerification, readIdNumber, rejectVerification} from './reviewVerification.ts';
import {findSellerVerification} from './verificationQueries.ts';

const server = await createTestServer();
let seller;

beforeEach(async () => {
  seller = await server.createSeller();
});

const getVerification = async () => (await seller.get('/verification')).body;
const approveSubmission = () => reviewVerification(server, seller, approveVerification);
const rejectSubmission = reason => reviewVerification(server, seller, rejectVerification, reason);

describe('submission', () => {
  test('starts in the state none', async () => {
    expect(await getVerification()).toMatchObject({state: 'none', submittedAt: null});
  });

  test('makes the verification pending', async () => {
    const {body} = await submitVerification(seller);

    expect(body).toMatchObject({state: 'pending', submittedAt: '2027-01-10T07:00:00.000Z'});
    expect((await seller.get('/me')).body.verification).toBe('pending');
  });

  test('stores the ID number so that only readIdNumber reveals it', async () => {
    await submitVerification(seller, {idNumber: '19900131141010000227'});

    const row = await findSellerVerification(server.database, seller.id);
    expect(JSON.stringify([row, server.logLines])).not.toContain('19900131');
    expect(await reviewVerification(server, seller, readIdNumber)).toBe('19900131-14101-00002-27');
  });

  test.each([
    [{hasConsented: false}, {code: 'validation_failed', field: 'hasConsented'}],
    [{idNumber: '1990'}, {code: 'id_number_length', field: 'idNumber'}],
  ])('refuses %j', async (overrides, expectedError) => {
    expect((await submitVerification(seller, overrides)).body).toMatchObject(expectedError);
  });

  test("refuses another seller's photo", async () => {
    const selfieKey = await createPhoto(await server.createSeller());

    expect((await submitVerification(seller, {selfieKey})).body.code).toBe('media_not_found');
  });

  test('accepts a repeated request', async () => {
    const body = await buildNewVerification(seller);
    await seller.post('/verification', body);

    expect((await seller.post('/verification', body)).body.state).toBe('pending');
  });

  test('refuses new documents while pending', async () => {
    await submitVerification(seller);

    expect((await submitVerification(seller)).body.code).toBe('verification_exists');
  });
});

describe('after submission', () => {
  let submission;

  beforeEach(async () => {
    submission = await buildNewVerification(seller);
    await seller.post('/verification', submission);
  });

  async function countStoredImages() {
    await server.runPeriodicOperations();
    const files = await Promise.all(
      [submission.selfieKey, submission.licenceKey].map(key =>
        readMediaFile(server.mediaStorage, key),
      ),
    );
    return files.filter(Boolean).length;
  }

  test('approval verifies and notifies the seller', async () => {
    await approveSubmission();

    expect((await seller.get('/me')).body.verification).toBe('verified');
    expect(await listNotificationKinds(seller)).toEqual(['verification_approved']);
  });

  test('rejection gives its reason and notifies the seller', async () => {
    await rejectSubmission('The licence is blurred.');

    expect(await getVerification()).toMatchObject({
      state: 'rejected',
      reason: 'The licence is blurred.',
    });
    expect(await listNotificationKinds(seller)).toEqual(['verification_rejected']);
  });

  test('rejection requires a reason', async () => {
    await expect(rejectSubmission(' ')).rejects.toMatchObject({code: 'text_required'});
  });

  test('a second review is refused', async () => {
    await approveSubmission();

    await expect(rejectSubmission('Blurred')).rejects.toMatchObject({code: 'action_not_available'});
  });

  test('resubmission after a rejection is pending, and deletes the rejected images', async () => {
    await rejectSubmission('Blurred');

    expect((await submitVerification(seller)).body).toMatchObject({state: 'pending', reason: null});
    expect(await countStoredImages()).toBe(0);
  });

  test('the images stay while the review is pending', async () => {
    server.clock.advance(90 * DAY_SECONDS);

    expect(await countStoredImages()).toBe(2);
  });

  test.each([
    [29, 2],
    [30, 0],
  ])('%i days after review, %i images are stored', async (dayCount, expectedCount) => {
    await approveSubmission();
    server.clock.advance(dayCount * DAY_SECONDS);

    expect(await countStoredImages()).toBe(expectedCount);
    expect((await getVerification()).state).toBe('verified');
  });
});
