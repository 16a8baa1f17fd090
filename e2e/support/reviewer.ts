import {expect, type Page} from '@playwright/test';
import type {DevServer} from './devServer';
import {createJsonClient} from './jsonClient';

interface Reviewer {
  username: string;
  password: string;
  phone: string;
}

export function createReviewer(page: Page, server: DevServer): Promise<Reviewer> {
  return createJsonClient(page.request, server.url).post('/dev/reviewers');
}

export async function submitPassword(page: Page, {username, password}: Reviewer) {
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', {name: 'Continue'}).click();
}

export async function submitCode(page: Page, code: string) {
  await page.getByLabel('6-digit code').fill(code);
  await page.getByRole('button', {name: 'Sign in'}).click();
}

/** Signs a new reviewer in to the staff console, and leaves `page` on the dispute queue. */
export async function signInReviewer(page: Page, server: DevServer): Promise<Reviewer> {
  const reviewer = await createReviewer(page, server);
  await page.setViewportSize({width: 1280, height: 800});
  await page.goto(`${server.url}/staff`);
  await submitPassword(page, reviewer);
  await submitCode(page, await server.readPin(reviewer.phone));
  await expect(page.getByRole('heading', {name: 'Disputes', exact: true})).toBeVisible();
  return reviewer;
}

/** Starts and ends on the parcel's page in the console. */
export async function releasePhoto(page: Page, photoName: string) {
  await page.getByRole('link', {name: photoName}).click();
  await page.getByRole('button', {name: 'Release to the public'}).click();
  await expect(page.getByText('Photo released.')).toBeVisible();
}

export async function closeDispute(page: Page, outcome: string, note: string) {
  await page.getByRole('radio', {name: outcome}).check();
  await page.getByLabel('Note').fill(note);
  await page.getByRole('button', {name: 'Close dispute'}).click();
  await expect(page.getByText('Dispute closed.')).toBeVisible();
}
