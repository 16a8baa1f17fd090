import {beforeEach, expect, test} from 'vitest';
import {getParcel, registerParcel} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';

const server = await createTestServer();
let seller, parcel;

beforeEach(async () => {
  seller = await server.createSeller();
  parcel = await registerParcel(seller, {office: 'Buzuruga'});
});

function changeOffice(office) {
  return seller.post(`/parcels/${parcel.id}/office`, {office});
}

function changeCarrier(carrierPhone) {
  return seller.post(`/parcels/${parcel.id}/carrier`, {carrierPhone});
}

async function makeTwoChanges() {
  await changeOffice('Nyegezi');
  await changeCarrier('0688 222 014');
}

test('a change is logged with both offices and the counter', async () => {
  const {body} = await changeOffice('  Nyegezi   stand ');

  expect(body.office).toBe('Nyegezi stand');
  expect(body.events.at(-1).data).toEqual({
    oldValue: 'Buzuruga',
    newValue: 'Nyegezi stand',
    changeCount: 1,
  });
});

test('the current office, in any case, uses no change', async () => {
  expect((await changeOffice(' buzuruga')).body).toEqual(parcel);
});

test('filling a blank uses no change', async () => {
  parcel = await registerParcel(seller);

  expect((await changeOffice('Nyegezi')).body).toMatchObject({office: 'Nyegezi', changeCount: 0});
});

test.each([
  [' ', 'text_required'],
  ['x'.repeat(61), 'text_too_long'],
])('%j is refused with %s', async (office, code) => {
  expect((await changeOffice(office)).body).toMatchObject({code, field: 'office'});
});

test('the fourth change, of carrier and office together, is refused', async () => {
  await makeTwoChanges();
  await changeOffice('Igoma');

  expect((await changeOffice('Kirumba')).body).toEqual({
    code: 'change_limit_reached',
    message: 'Change limit reached',
  });
});

test('repeating the third change succeeds', async () => {
  await makeTwoChanges();
  await changeOffice('Igoma');

  expect(await changeOffice('Igoma')).toMatchObject({status: 200, body: {changeCount: 3}});
});

test('of two changes that race for the last slot, one wins', async () => {
  await makeTwoChanges();

  const responses = await Promise.all([changeOffice('Igoma'), changeCarrier('0688 222 015')]);

  expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
  expect((await getParcel(seller, parcel)).events).toHaveLength(4);
});

test("another seller's parcel is not found", async () => {
  seller = await server.createSeller();

  expect((await changeOffice('Nyegezi')).status).toBe(404);
});
