import {render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {AppRoot} from '../src/AppRoot';
import {createTestStore, type TestStoreOptions} from './createTestStore';
import {runAndRender} from './interactions';

export {failWithNetworkError, respondWithError} from './createFakeApi';

const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 360, height: 800},
  insets: {top: 24, right: 0, bottom: 16, left: 0},
};

/** The seller, the first screen's queries and the inbox polls each start after the previous one. */
const STARTUP_FRAME_COUNT = 5;

interface RenderAppOptions extends TestStoreOptions {
  /** A path from src/navigation/linking.ts, such as `/account`. */
  initialUrl?: string;
}

/** Renders the whole app, with its real navigation and store. */
export async function renderApp({initialUrl = '/', ...storeOptions}: RenderAppOptions = {}) {
  const app = await createTestStore(storeOptions);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`kabidhi:/${initialUrl}`);

  render(
    <AppRoot
      device={app.device}
      store={app.store}
      persistor={app.persistor}
      windowMetrics={WINDOW_METRICS}
    />,
  );
  for (let frameIndex = 0; frameIndex < STARTUP_FRAME_COUNT; frameIndex++) {
    await runAndRender(() => {});
  }

  /** Simulates the app being killed. Pass `phone` to the next `renderApp` to start it again. */
  async function closeApp() {
    await runAndRender(app.persistor.flush);
    app.persistor.pause();
    screen.unmount();
  }

  return {...app, closeApp};
}
