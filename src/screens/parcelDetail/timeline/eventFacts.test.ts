import {createEvent, createParcel} from '../../../../test/fixtures';
import {describeEventFacts} from './eventFacts';

const PHONE = '0713 ••• 560';

test.each([
  [{type: 'registered', photoKeys: ['a', 'b']}, '2 photos'],
  [
    {type: 'pickup_confirmed', actorPhoneMasked: PHONE, data: {waybillNumber: 'KX-20417'}},
    'PIN from 0713 ••• 560\nWaybill KX-20417',
  ],
  [{type: 'pin_wrong', data: {purpose: 'pickup', attemptNumber: 2}}, 'Pickup · Attempt 2 of 5'],
  [
    {type: 'pin_resent', data: {purpose: 'collection', resendNumber: 1}},
    'Collection · Resend 1 of 3',
  ],
  [{type: 'sms_failed', actorPhoneMasked: PHONE}, 'To 0713 ••• 560'],
  [
    {type: 'office_changed', data: {oldValue: 'Buzuruga', newValue: 'Nyegezi', changeCount: 1}},
    'Buzuruga to Nyegezi · 1 of 3 used',
  ],
  [{type: 'office_changed', data: {newValue: 'Nyegezi'}}, 'Set to Nyegezi'],
  [{type: 'eta_changed', data: {oldValue: '2027-01-03', newValue: '2027-01-04'}}, '3 Jan to 4 Jan'],
  [{type: 'cancel_requested'}, 'To 0754 ••• 218'],
  [{type: 'cancel_denied', actorPhoneMasked: PHONE}, 'Reply from 0713 ••• 560'],
  [{type: 'dispute_opened', data: {openedBy: 'seller'}}, 'By you'],
  [{type: 'dispute_closed', data: {outcome: 'settled'}}, 'Settled between the parties'],
])('describes %j', (event, expectedFacts) => {
  expect(describeEventFacts(createEvent(event), createParcel())).toBe(expectedFacts);
});

test.each([
  [{type: 'pin_wrong', data: {attemptNumber: 2}}, 'Attempt 2 of 8'],
  [{type: 'pin_resent', data: {resendNumber: 1}}, 'Resend 1 of 4'],
])("counts %j towards the server's limit", (event, expectedFacts) => {
  const parcel = createParcel({pinAttemptLimit: 8, pinResendLimit: 4});

  expect(describeEventFacts(createEvent(event), parcel)).toBe(expectedFacts);
});
