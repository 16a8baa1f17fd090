import {expect, type Page} from '@playwright/test';
import {waitForStoredText} from './storage';

export function getRegisterButton(page: Page) {
  return page.getByRole('button', {name: 'Register parcel', exact: true});
}

export async function takePhoto(page: Page): Promise<void> {
  await page.getByRole('button', {name: 'Camera', exact: true}).click();
  await page.getByRole('button', {name: 'Take photo'}).click();
  await expect(page.getByTestId('camera-view')).toBeHidden();
}

export async function chooseDestination(page: Page, cityName: string): Promise<void> {
  await page.getByRole('button', {name: /^Going to/}).click();
  await page.getByRole('searchbox').last().fill(cityName);
  await page.getByRole('dialog').getByRole('button', {name: cityName}).first().click();
}

/** Fills every required field of the Register screen except the photos. */
export async function fillRequiredFields(page: Page): Promise<void> {
  await page.getByLabel('What is inside').fill('Running shoes, 2 pairs');
  await page.getByLabel("Buyer's phone").fill('0754 111 218');
  await page.getByLabel('Value', {exact: true}).fill('145000');
  await chooseDestination(page, 'Mwanza');
}

/** Starts a registration, and waits until its draft would survive a reload. */
export async function createRegistrationDraft(page: Page): Promise<void> {
  await page.goto('/register');
  await page.getByLabel('What is inside').fill('Running shoes, 2 pairs');
  await waitForStoredText(page, 'Running shoes, 2 pairs');
}
