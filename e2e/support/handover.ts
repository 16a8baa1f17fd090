import {randomUUID} from 'node:crypto';
import {expect, type Page} from '@playwright/test';
import type {
  ParcelDetail,
  PinChallenge,
  PinConfirmation,
  PinPurpose,
} from '../../src/services/generatedApi';
import type {DevServer} from './devServer';
import type {SellerApi} from './sellerApi';

export function getWrongPin(pin: string): string {
  return pin === '000000' ? '111111' : '000000';
}

/** Confirms a handover through the API, and returns the updated parcel. */
export async function confirmHandover(
  {api, server}: {api: SellerApi; server: DevServer},
  parcel: ParcelDetail,
  purpose: PinPurpose,
  overrides: Partial<PinConfirmation> = {},
): Promise<ParcelDetail> {
  const challenge = await api.post<PinChallenge>(`/parcels/${parcel.id}/pin/send`, {purpose});
  return api.post(`/parcels/${parcel.id}/pin/confirm`, {
    challengeId: challenge.challengeId,
    attemptId: randomUUID(),
    pin: await server.readPin(challenge.recipientPhone),
    photoKeys: overrides.photoKeys ?? [await api.uploadPhoto()],
    condition: purpose === 'collection' ? 'intact' : undefined,
    ...overrides,
  } satisfies PinConfirmation);
}

export async function openHandover(app: Page, parcel: ParcelDetail, purpose: PinPurpose) {
  await app.goto(`/parcels/${parcel.id}/handover/${purpose}`);
  await expect(app.getByText('PIN sent to')).toBeVisible();
}

export async function submitPin(app: Page, pin: string) {
  await app.getByLabel('6-digit PIN').fill(pin);
  await app.getByRole('button', {name: /^Confirm /}).click();
}

/** Enters five wrong PINs. */
export async function lockChallenge(app: Page, correctPin: string) {
  for (const attemptsLeft of [4, 3, 2, 1]) {
    await submitPin(app, getWrongPin(correctPin));
    await expect(app.getByText(`Wrong PIN. Attempts left: ${attemptsLeft}.`)).toBeVisible();
  }
  await submitPin(app, getWrongPin(correctPin));
  await expect(app.getByText('PIN locked')).toBeVisible();
}
