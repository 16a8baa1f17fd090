import '../global.css';
import {useState} from 'react';
import {AppRoot} from './AppRoot';
import type {Device} from './device/types';
import {sendUpload} from './services/sendUpload';
import {createAppStore} from './store';

export function App({device, apiBaseUrl}: {device: Device; apiBaseUrl: string}) {
  const [{store, persistor}] = useState(() =>
    createAppStore({
      device,
      apiBaseUrl,
      fetchFn: (...request) => fetch(...request),
      uploadFn: sendUpload,
    }),
  );
  return <AppRoot device={device} store={store} persistor={persistor} />;
}
