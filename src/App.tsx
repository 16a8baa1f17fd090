import '../global.css';
import {useState} from 'react';
import {AppRoot} from './AppRoot';
import type {Device} from './device/types';
import {createAppStore} from './store';

export function App({device, apiBaseUrl}: {device: Device; apiBaseUrl: string}) {
  const [{store, persistor}] = useState(() =>
    createAppStore({device, apiBaseUrl, fetchFn: (...request) => fetch(...request)}),
  );
  return <AppRoot device={device} store={store} persistor={persistor} />;
}
