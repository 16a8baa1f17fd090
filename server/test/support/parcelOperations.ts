import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {addDays, toLocalDate} from '../../src/lib/time.ts';
import {receiveSms} from '../../src/modules/sms/receiveSms.ts';
import {sendPin} from './handover.ts';
import {CARRIER_PHONE, createPhoto, getParcel} from './parcels.ts';

const PHONES = [CARRIER_PHONE, '+255688222014', '+255767444130'];

/** Usually the purpose that the parcel allows, so that sequences reach the later statuses. */
async function selectPurpose({seller, parcel}, purpose) {
  const {availableActions = []} = await getParcel(seller, parcel);
  const action = availableActions.find(name => name.startsWith('confirm_'));
  return purpose ?? action?.replace('confirm_', '') ?? 'collection';
}

async function attemptHandover(context, {purpose, isCorrect, condition}) {
  const {server, seller, parcel} = context;
  const response = await sendPin(seller, parcel, await selectPurpose(context, purpose));
  if (response.status !== 200) return response;
  const {challengeId, recipientPhone} = response.body;
  context.confirmation = {
    challengeId,
    attemptId: randomUUID(),
    pin: (isCorrect && server.readOtp(recipientPhone)) || '000000',
    photoKeys: [await createPhoto(seller)],
    condition,
    note: 'Wet box',
  };
  return postToParcel(context, 'pin/confirm', context.confirmation);
}

function postToParcel({seller, parcel}, path, body = undefined) {
  return seller.post(`/parcels/${parcel.id}/${path}`, body);
}

async function sendBuyerSms({server, seller, parcel}, formatText) {
  const {buyerPhone = parcel.buyerPhone} = await getParcel(seller, parcel);
  await server.deliverQueuedSms();
  const messages = server.listSms(buyerPhone).join('\n');
  const replyCode = messages.match(/(?<=YES )\d{4}/g)?.at(-1) ?? '0000';
  const text = formatText(replyCode);
  await receiveSms(server.dependencies, {id: randomUUID(), from: buyerPhone, text});
}

/** Each takes `{server, seller, parcel}` and its arguments, and resolves to its response, if any. */
export const parcelOperations = {
  attemptHandover,
  repeatConfirmation: context => postToParcel(context, 'pin/confirm', context.confirmation ?? {}),
  async resendPin(context, {purpose, seconds}) {
    const {server, seller, parcel} = context;
    const {body} = await sendPin(seller, parcel, await selectPurpose(context, purpose));
    server.clock.advance(seconds);
    return postToParcel(context, 'pin/resend', {challengeId: body.challengeId});
  },
  changeCarrier: (context, {phone}) => postToParcel(context, 'carrier', {carrierPhone: phone}),
  abandonCarrierChange: context => postToParcel(context, 'carrier/abandon'),
  changeOffice: (context, {office}) => postToParcel(context, 'office', {office}),
  changeEta: (context, {dayCount}) =>
    postToParcel(context, 'eta', {
      etaDate: addDays(toLocalDate(context.server.clock.now()), dayCount),
    }),
  changeBuyerPhone: (context, {phone}) => postToParcel(context, 'buyer-phone', {buyerPhone: phone}),
  requestCancellation: context => postToParcel(context, 'cancel-request'),
  async answerCancellation(context, {answer}) {
    await postToParcel(context, 'cancel-request');
    await sendBuyerSms(context, replyCode => `${answer} ${replyCode}`);
  },
  reportProblem: context => sendBuyerSms(context, () => `PROBLEM ${context.parcel.code}`),
  openDispute: context => postToParcel(context, 'disputes', {reason: 'Not received'}),
  markNoShow: (context, {reason}) => postToParcel(context, 'no-show', {reason}),
  deleteParcel: ({seller, parcel}) => seller.delete(`/parcels/${parcel.id}`),
  async advanceClock({server}, {seconds}) {
    server.clock.advance(seconds);
    await server.runPeriodicOperations();
  },
  toggleSmsFailure({server}, {phone}) {
    if (!server.smsSender.failingPhones.delete(phone)) server.smsSender.failingPhones.add(phone);
  },
};

const FREQUENT_OPERATIONS = ['attemptHandover', 'attemptHandover', 'changeCarrier', 'advanceClock'];

/** The name of an operation, with a value for every argument that an operation can take. */
export const operationArbitrary = fc.record({
  name: fc.constantFrom(
    ...Object.keys(parcelOperations),
    ...FREQUENT_OPERATIONS,
    ...FREQUENT_OPERATIONS,
  ),
  purpose: fc.constantFrom(null, null, null, null, 'pickup', 'collection', 'carrier_change'),
  isCorrect: fc.constantFrom(true, true, false),
  condition: fc.constantFrom('intact', 'damaged'),
  phone: fc.constantFrom(...PHONES),
  office: fc.constantFrom('Nyegezi', 'Buzuruga', 'Ubungo'),
  dayCount: fc.constantFrom(0, 1),
  answer: fc.constantFrom('YES', 'NO'),
  reason: fc.constantFrom('buyer_absent', 'carrier_absent', 'parcel_lost'),
  seconds: fc.constantFrom(60, 16 * 60, 25 * 60 * 60, 49 * 60 * 60),
});
