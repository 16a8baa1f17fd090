import path from 'node:path';
import type {BrowserContext, Page} from '@playwright/test';
import {API_BASE_URL_KEY} from '../../dev/previewSettings';
import {previewDirectory} from './directories';

/** Nothing listens here: Playwright answers these requests from the built files. */
export const PREVIEW_URL = 'http://app.localhost';

/** Like an installed app, the preview then also starts while the browser is offline. */
export async function servePreview(context: BrowserContext, apiBaseUrl: string) {
  // Chromium treats a page without a network address as public, and the server is on loopback.
  await context.grantPermissions(['local-network-access']);
  await context.route(`${PREVIEW_URL}/**`, route => {
    const {pathname} = new URL(route.request().url());
    const fileName = pathname.startsWith('/assets/') ? pathname : 'index.html';
    return route.fulfill({path: path.join(previewDirectory, fileName)});
  });
  await context.addInitScript(
    ({origin, key, value}) => {
      if (location.origin === origin) {
        localStorage.setItem(key, value);
      }
    },
    {origin: PREVIEW_URL, key: API_BASE_URL_KEY, value: apiBaseUrl},
  );
}

/** Stores what the app keeps after a sign-in, so that its next start is signed in. */
export async function storeSession(page: Page, refreshToken: string) {
  await page.route('/blank', route => route.fulfill({contentType: 'text/html', body: ''}));
  await page.goto('/blank');
  await page.evaluate(token => {
    localStorage.setItem('keychain:refreshToken', token);
    localStorage.setItem('persist:auth', JSON.stringify({isSignedIn: 'true'}));
  }, refreshToken);
}
