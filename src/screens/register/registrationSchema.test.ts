import {EMPTY_REGISTRATION} from '../../features/drafts/registrationDraftSlice';
import {createRegistrationSchema} from './registrationSchema';

const validValues = {
  ...EMPTY_REGISTRATION,
  description: 'Running shoes',
  buyerPhone: '0754 111 218',
  declaredValueTzs: '145,000',
  destinationCity: 'Mwanza',
};

function listErrors(changes) {
  return createRegistrationSchema('+255712345678')
    .validate({...validValues, ...changes}, {abortEarly: false})
    .then(
      () => [],
      error => error.inner.map(({path, message}) => `${path}: ${message}`),
    );
}

describe('registration schema', () => {
  test('accepts the required fields alone', async () => {
    expect(await listErrors({})).toEqual([]);
  });

  test.each([
    [{description: '   '}, 'description: Say what is in the parcel.'],
    [{description: 'a'.repeat(121)}, 'description: Use at most 120 characters.'],
    [{buyerPhone: '+255 712 345 678'}, "buyerPhone: This is your own number. Enter the buyer's."],
    [{buyerName: 'a'.repeat(41)}, 'buyerName: Use at most 40 characters.'],
    [{declaredValueTzs: '25.5'}, 'declaredValueTzs: Use whole shillings, like 25,000.'],
    [{destinationCity: ''}, 'destinationCity: Choose a town.'],
    [
      {carrierPhone: '712345678'},
      'carrierPhone: This is your own number. Choose "I carry it" instead.',
    ],
    [
      {carrierPhone: '255754111218'},
      "carrierPhone: This is the buyer's number. Enter the carrier's.",
    ],
    [{office: 'a'.repeat(61)}, 'office: Use at most 60 characters.'],
    [{etaDate: '2020-01-01'}, 'etaDate: This day has passed. Choose today or later.'],
  ])('refuses %j', async (changes, expectedError) => {
    expect(await listErrors(changes)).toEqual([expectedError]);
  });

  test('ignores the hidden carrier fields for self-carry', async () => {
    expect(await listErrors({mode: 'self', carrierPhone: '07', office: 'a'.repeat(61)})).toEqual(
      [],
    );
  });
});
