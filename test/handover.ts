import {screen} from '@testing-library/react-native';
import type {PinChallenge} from '../src/services/generatedApi';
import type {Responses} from './createFakeApi';
import type {TestStoreOptions} from './createTestStore';
import {createEvent, createParcel, PARCEL_ID} from './fixtures';
import {enterText, pressButton} from './interactions';
import {renderApp} from './renderApp';

export const GET_PARCEL = 'GET /parcels/:id';
export const SEND = 'POST /parcels/:id/pin/send';
export const RESEND = 'POST /parcels/:id/pin/resend';
export const CONFIRM = 'POST /parcels/:id/pin/confirm';

export const REGISTERED_PARCEL = createParcel({availableActions: ['confirm_pickup']});

export const PICKED_UP_PARCEL = createParcel({
  status: 'in_transit',
  availableActions: ['confirm_collection'],
  events: [
    createEvent(),
    createEvent({
      id: 2,
      type: 'pickup_confirmed',
      at: '2027-01-10T05:31:00.000Z',
      actorPhoneMasked: '0713 ••• 560',
      photoKeys: ['photo-1'],
    }),
  ],
});

export function createChallenge(overrides: Partial<PinChallenge> = {}): PinChallenge {
  return {
    challengeId: 'challenge-1',
    purpose: 'pickup',
    recipientPhone: '+255713333560',
    state: 'sent',
    attemptLimit: 5,
    attemptsLeft: 5,
    resendCount: 0,
    resendsLeft: 3,
    expiresInSeconds: 900,
    nextSendInSeconds: 60,
    ...overrides,
  };
}

/** Opens a pickup whose requests all succeed, unless `responses` replace them. */
export function renderHandover(
  responses: Responses = {},
  options: TestStoreOptions & {initialUrl?: string} = {},
) {
  return renderApp({
    initialUrl: `/parcels/${PARCEL_ID}/handover/pickup`,
    ...options,
    responses: {
      [GET_PARCEL]: REGISTERED_PARCEL,
      [SEND]: createChallenge(),
      [CONFIRM]: PICKED_UP_PARCEL,
      'POST /media': {key: 'photo-1'},
      ...responses,
    },
  });
}

export async function addPhoto() {
  await pressButton('Gallery');
  await screen.findByRole('button', {name: 'Photo 1, uploaded'});
}

export async function typePin(pin = '481726') {
  await screen.findByText(/PIN sent to/);
  await enterText('6-digit PIN', pin);
}

export async function confirmPickup(pin?: string) {
  await typePin(pin);
  await pressButton('Confirm pickup');
}
