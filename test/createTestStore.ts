import {createMemoryDevice} from '../dev/device/createMemoryDevice';
import {startSession} from '../src/services/authApi';
import {createAppStore} from '../src/store';
import {API_BASE_URL, createFakeApi, type Responses} from './createFakeApi';
import {CITIES, createParcelPage, createSeller} from './fixtures';

export interface TestStoreOptions {
  /** Added to the default responses, and keyed like `GET /parcels/:id`. */
  responses?: Responses;
  isSignedIn?: boolean;
  /** Pass an earlier result's `phone` to simulate a restart. */
  phone?: ReturnType<typeof createMemoryDevice>;
}

const DEFAULT_RESPONSES: Responses = {
  'POST /auth/refresh': {accessToken: 'access-2', refreshToken: 'refresh-2'},
  'GET /me': createSeller(),
  'GET /cities': {items: CITIES},
  'GET /contacts': {items: []},
  'GET /notifications': {items: [], nextCursor: null, unreadCount: 0},
  'GET /notifications/updates': {items: [], latestId: 0, unreadCount: 0},
  'GET /parcels': createParcelPage([]),
};

/** The app's store, rehydrated from a memory Device, with `fetch` answered from `responses`. */
export async function createTestStore({
  responses,
  isSignedIn = true,
  phone = createMemoryDevice(),
}: TestStoreOptions = {}) {
  const {fetchFn, uploadFn, ...fakeApi} = createFakeApi({...DEFAULT_RESPONSES, ...responses});
  const {store, persistor} = createAppStore({
    device: phone.device,
    apiBaseUrl: API_BASE_URL,
    fetchFn,
    uploadFn,
  });

  await new Promise<void>(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  if (isSignedIn && !store.getState().auth.isSignedIn) {
    await store.dispatch(startSession({accessToken: 'access-1', refreshToken: 'refresh-1'}));
  }
  return {store, persistor, phone, ...phone, ...fakeApi};
}
