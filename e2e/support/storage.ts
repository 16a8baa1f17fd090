import {expect, type Page} from '@playwright/test';

/** Everything that the app has persisted, as one string. */
export function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** The store is persisted after the screen updates, so call this before a reload. */
export function waitForStoredText(page: Page, text: string): Promise<void> {
  return expect.poll(() => readStorage(page)).toContain(text);
}
