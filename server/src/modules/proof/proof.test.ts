import {createHash} from 'node:crypto';
import {beforeEach, expect, test} from 'vitest';
import {closeParcelDispute} from '../../../test/support/disputes.ts';
import {confirmCollection, confirmPickup} from '../../../test/support/handover.ts';
import {registerParcel} from '../../../test/support/parcels.ts';
import {readPdfPages} from '../../../test/support/pdf.ts';
import {createTestServer} from '../../../test/support/testServer.ts';
import {uploadPhoto} from '../../../test/support/uploads.ts';
import {events} from '../../db/schema/parcels.ts';
import {deleteMediaFiles, readMediaFile} from '../media/mediaFiles.ts';

const server = await createTestServer();
let seller;

beforeEach(async () => {
  seller = await server.createSeller({handle: 'neema-fashion', phone: '+255712345678'});
});

function requestProof(parcel, language = 'en') {
  return server.app.inject({
    url: `/parcels/${parcel.id}/proof?lang=${language}`,
    headers: {authorization: `Bearer ${seller.accessToken}`},
  });
}

async function readProof(parcel, language) {
  return readPdfPages((await requestProof(parcel, language)).rawPayload);
}

async function createDamagedDelivery(note = 'One heel is broken.') {
  const parcel = await registerParcel(seller);
  await confirmPickup(server, seller, parcel, {waybillNumber: 'SB-20417'});
  return confirmCollection(server, seller, parcel, {condition: 'damaged', note});
}

test('is a PDF download named after the parcel', async () => {
  const parcel = await registerParcel(seller);

  expect((await requestProof(parcel)).headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': `attachment; filename="Kabidhi-${parcel.code}.pdf"`,
  });
});

test("answers 404 for another seller's parcel", async () => {
  const parcel = await registerParcel(await server.createSeller());

  expect((await requestProof(parcel)).statusCode).toBe(404);
});

test('page one has the status, the custody chain and the details', async () => {
  const parcel = await createDamagedDelivery();

  const [summary] = await readProof(parcel);

  expect(summary).toContain(`${parcel.code} Delivered – damaged`);
  expect(summary).toContain('Carrier 0713 ••• 560 PIN confirmed 10 Jan 2027, 10:00');
  expect(summary).toContain('Declared value TSh 145,000');
  expect(summary).toContain(`https://kabidhi.example/p/${parcel.code}`);
});

test('the history has the facts and the note of each event', async () => {
  const [, history] = await readProof(await createDamagedDelivery());

  expect(history).toContain('PIN sent to 0713 ••• 560 · Waybill number SB-20417 · Photo 2');
  expect(history).toContain('“One heel is broken.”');
});

test('shows no whole phone number', async () => {
  const digits = (await readProof(await createDamagedDelivery())).join('').replaceAll(' ', '');

  expect(digits).not.toMatch(/712345678|754111218|713333560/);
});

test('is available in Swahili', async () => {
  const [summary] = await readProof(await createDamagedDelivery(), 'sw');

  expect(summary).toContain('Umepokelewa – umeharibika');
  expect(summary).toContain('Ukurasa 1 kati ya 3');
});

test("page one has a closed dispute's outcome", async () => {
  const parcel = await registerParcel(seller);
  await seller.post(`/parcels/${parcel.id}/disputes`, {reason: 'Lost'});
  await closeParcelDispute(server, parcel, {outcome: 'not_delivered'});

  expect((await readProof(parcel))[0]).toContain('A dispute was closed. Outcome: Not delivered.');
});

test("gives each photo's source and the SHA-256 of its stored file", async () => {
  const key = await uploadPhoto(server, seller, {source: 'gallery'});
  const parcel = await registerParcel(seller, {photoKeys: [key]});
  const storedFile = await readMediaFile(server.mediaStorage, key);

  const text = (await readProof(parcel)).join('');

  expect(text).toContain('Chosen from the gallery');
  expect(text.replaceAll(' ', '')).toContain(createHash('sha256').update(storedFile).digest('hex'));
});

test('says so when storage has lost a photo', async () => {
  const parcel = await registerParcel(seller);
  await deleteMediaFiles(server.mediaStorage, parcel.photoKeys[0]);

  expect((await readProof(parcel))[1]).toContain('This photo is not available');
});

test('prints markup in a description as text', async () => {
  const parcel = await registerParcel(seller, {description: '<b>Shoes</b> (2) \\ & ) Tj'});

  expect((await readProof(parcel))[0]).toContain('<b>Shoes</b> (2) \\ & ) Tj');
});

test("prints markup in a name, a note and a dispute's reason as text", async () => {
  await seller.patch('/me', {displayName: '<i>Neema</i>'});
  const parcel = await createDamagedDelivery('<b>Torn</b>');
  await seller.post(`/parcels/${parcel.id}/disputes`, {reason: '<u>Denied</u>'});

  const text = (await readProof(parcel)).join('');

  expect(text).toContain('<i>Neema</i>');
  expect(text).toContain('<b>Torn</b>');
  expect(text).toContain('<u>Denied</u>');
});

test('masks a phone number in every text that a person typed', async () => {
  await seller.patch('/me', {displayName: 'Neema 0712345678'});
  const parcel = await registerParcel(seller, {
    description: 'Shoes for 0754111218',
    buyerName: 'Asha 754 111 218',
    office: 'Ubungo 0713-333-560',
  });
  await seller.post(`/parcels/${parcel.id}/office`, {office: 'Nyegezi 0713333560'});
  await seller.post(`/parcels/${parcel.id}/disputes`, {reason: 'Call +255 754\n111 218'});

  const text = (await readProof(parcel)).join(' ');

  expect(text).toContain('“Call 0754 ••• 218”');
  expect(text.replace(/[ -]/g, '')).not.toMatch(/712345678|754111218|713333560/);
});

test('prints whole a waybill number that looks like a phone, also in a note', async () => {
  const parcel = await registerParcel(seller);
  await confirmPickup(server, seller, parcel, {waybillNumber: '0650012345'});
  await seller.post(`/parcels/${parcel.id}/disputes`, {reason: 'They cannot find 0650012345'});

  const [summary, history] = await readProof(parcel);

  expect(summary).toContain('Waybill number 0650012345');
  expect(history).toContain('“They cannot find 0650012345”');
});

test('omits what the font lacks, and explains the omission', async () => {
  const parcel = await registerParcel(seller, {description: 'Viatu 👨‍👩‍👧 鞋子 café Обувь'});

  const [summary] = await readProof(parcel);

  expect(summary).toContain('Viatu […] café Обувь');
  expect(summary).toContain('Emoji are left out');
});

test('explains no omission when the text is complete', async () => {
  expect((await readProof(await createDamagedDelivery()))[0]).not.toContain('Emoji');
});

test('paginates 60 events with long notes, and numbers every page', async () => {
  const parcel = await registerParcel(seller);
  await server.database.insert(events).values(
    Array.from({length: 59}, (_, index) => ({
      parcelId: parcel.id,
      type: 'dispute_opened',
      at: server.clock.now(),
      data: {openedBy: 'seller', note: `${'line\n'.repeat(98)}end-${index + 1}.`},
    })),
  );

  const pages = await readProof(parcel);

  expect(pages.join('').match(/\d+\.”/g)).toHaveLength(59);
  expect(pages.length).toBeGreaterThan(5);
  pages.forEach((page, index) => expect(page).toContain(`Page ${index + 1} of ${pages.length}`));
});

test('keeps the details on page one with the longest values', async () => {
  await seller.patch('/me', {displayName: 'W'.repeat(60), handle: 'w'.repeat(30)});
  const parcel = await registerParcel(seller, {
    description: 'W'.repeat(120),
    buyerName: 'W'.repeat(40),
    destinationCity: 'W'.repeat(40),
    office: 'W'.repeat(60),
    etaDate: '2027-01-11',
  });
  await confirmPickup(server, seller, parcel, {waybillNumber: 'W'.repeat(40)});

  const [summary, secondPage] = await readProof(parcel);

  expect(summary).toContain('Expected arrival 11 Jan 2027');
  expect(secondPage).toContain('How to read this record');
});
