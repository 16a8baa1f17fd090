import path from 'node:path';
import {test as baseTest, type Page} from '@playwright/test';
import type {ParcelDetail} from '../../src/services/generatedApi';
import {createCapture} from './capture';
import {skipNearMidnight} from './clock';
import {createDevServer, type DevServer, type SellerOptions, type TestSeller} from './devServer';
import {confirmHandover} from './handover';
import {createSellerApi, type SellerApi} from './sellerApi';
import {PREVIEW_URL, servePreview, storeSession} from './servePreview';
import {startServer} from './startServer';

export {expect} from '@playwright/test';
export {createPhone} from './sellerApi';

interface TestFixtures {
  server: DevServer;
  /** Set with `test.use({sellerOptions: {plan: 'free'}})`. */
  sellerOptions: SellerOptions;
  seller: TestSeller;
  api: SellerApi;
  /** A registered parcel of `seller`, with a carrier. */
  parcel: ParcelDetail;
  /** `parcel` after its pickup. */
  inTransitParcel: ParcelDetail;
  /** `page`, signed in as `seller`. Open a screen with `app.goto('/account')`. */
  app: Page;
  /** Saves `screenshots/<scenario file name>/<name>.<variant>.png`. */
  capture: Awaited<ReturnType<typeof createCapture>>;
}

export const test = baseTest.extend<TestFixtures, {serverUrl: string}>({
  serverUrl: [
    async ({}, provide) => {
      const server = await startServer();
      await provide(server.url);
      await server.stop();
    },
    {scope: 'worker', timeout: 120_000},
  ],
  baseURL: PREVIEW_URL,
  context: async ({context, serverUrl}, provide) => {
    await servePreview(context, serverUrl);
    await provide(context);
  },
  server: async ({request, serverUrl}, provide) => {
    const server = createDevServer(request, serverUrl);
    await skipNearMidnight(server);
    await provide(server);
    await server.resetClock();
  },
  sellerOptions: [{plan: 'business'}, {option: true}],
  seller: async ({server, sellerOptions}, provide) =>
    provide(await server.createSeller(sellerOptions)),
  api: ({request, serverUrl, seller}, provide) =>
    provide(createSellerApi(request, serverUrl, seller.accessToken)),
  parcel: async ({api}, provide) => provide(await api.registerParcel()),
  inTransitParcel: async ({api, server, parcel}, provide) =>
    provide(await confirmHandover({api, server}, parcel, 'pickup')),
  app: async ({page, seller}, provide) => {
    await storeSession(page, seller.refreshToken);
    await provide(page);
  },
  capture: async ({page}, provide, {file}) =>
    provide(await createCapture(page, path.basename(file, '.ts'))),
});
