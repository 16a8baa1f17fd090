import {randomInt, randomUUID} from 'node:crypto';
import {createUploadForm, sendRequest} from '../../dev/production/httpClient.ts';
import {createAccessToken} from '../../dev/production/serverProcess.ts';
import {waitUntil} from '../../dev/production/waitUntil.ts';
import {createImage} from '../support/uploads.ts';

const CLIENT_COUNT = 16;
/** Two PINs a parcel stay below the Business plan's 100 an hour. */
const MAX_PARCELS_PER_SELLER = 45;

/**
 * Runs clients that register and hand over parcels. As the app does, a client repeats a request
 * that got no answer or a 503, unchanged, against either server. Any other failure ends the load.
 */
export async function startHandoverLoad({serverUrls, smsGateway, sellerIds}) {
  const photo = await createImage().jpeg().toBuffer();
  const acknowledgedParcels = [];
  const counts = {started: 0, acknowledged: 0, unanswered: 0, unavailable: 0};
  let isStopping = false;

  function postUntilAnswered(token, path, body) {
    return waitUntil(`POST ${path} is answered`, async () => {
      const url = `${serverUrls[randomInt(serverUrls.length)]}${path}`;
      const response = await sendRequest('POST', url, {token, body}).catch(() => null);
      if (response?.status === 200) return response.body;
      if (!response) counts.unanswered++;
      else if (response.status === 503) counts.unavailable++;
      else throw new Error(`POST ${path} answered ${response.status} ${response.bytes}`);
    });
  }

  async function runParcel(parcelIndex) {
    const token = createAccessToken(sellerIds[parcelIndex % sellerIds.length]);
    const post = (path, body) => postUntilAnswered(token, path, body);
    const uploadPhotos = async () => [(await post('/media', createUploadForm(photo))).key];
    const digits = String(parcelIndex).padStart(7, '0');
    const {id, buyerPhone} = await post('/parcels', {
      id: randomUUID(),
      description: 'Running shoes',
      photoKeys: await uploadPhotos(),
      buyerPhone: `+25575${digits}`,
      carrierPhone: `+25571${digits}`,
      declaredValueTzs: 145_000,
      destinationCity: 'Mwanza',
      mode: 'carrier',
    });
    const parcel = {id, buyerPhone, eventTypes: ['registered']};
    acknowledgedParcels.push(parcel);
    counts.acknowledged++;

    // The parcels end in each of three statuses.
    for (const purpose of ['pickup', 'collection'].slice(0, [2, 2, 1, 0][parcelIndex % 4])) {
      const {challengeId, recipientPhone} = await waitUntil('the PIN is sent', async () => {
        const challenge = await post(`/parcels/${id}/pin/send`, {purpose});
        return challenge.state === 'sent' && challenge;
      });
      await post(`/parcels/${id}/pin/confirm`, {
        challengeId,
        attemptId: randomUUID(),
        pin: smsGateway.readOtp(recipientPhone),
        photoKeys: await uploadPhotos(),
        ...(purpose === 'collection' && {condition: parcelIndex % 8 ? 'intact' : 'damaged'}),
        note: 'Checked at the office',
      });
      parcel.eventTypes.push(`${purpose}_confirmed`);
      counts.acknowledged++;
    }
  }

  async function runClient() {
    while (!isStopping && counts.started < sellerIds.length * MAX_PARCELS_PER_SELLER) {
      await runParcel(counts.started++);
    }
  }

  const clients = Promise.all(Array.from({length: CLIENT_COUNT}, runClient));
  return {
    acknowledgedParcels,
    counts,
    /** Resolves when `counts[name]` has grown by `increase`, and rejects when a client fails. */
    waitForIncrease(name, increase) {
      const expectedCount = counts[name] + increase;
      const isReached = () => counts[name] >= expectedCount;
      return Promise.race([clients, waitUntil(`${name} reaches ${expectedCount}`, isReached)]);
    },
    /** Resolves when each client has finished its current parcel. */
    stop() {
      isStopping = true;
      return clients;
    },
  };
}
