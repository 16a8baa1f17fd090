import type {Connectivity, Device, KeyValueStorage, QrScannerProps} from '../../src/device/types';
import {createPreviewFiles} from './createPreviewFiles';
import {createSimulator} from './createSimulator';
import {encodeJpeg} from './encodeJpeg';
import {getProductPicture} from './pictures';
import {PreviewCameraView} from './PreviewCameraView';
import {PreviewDatePicker} from './PreviewDatePicker';
import {PreviewQrScanner} from './PreviewQrScanner';
import {showNotice} from './showNotice';
import './windowControls';

const REFRESH_TOKEN_KEY = 'keychain:refreshToken';

const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

const connectivity: Connectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, {signal: subscription.signal});
    window.addEventListener('offline', notifyListener, {signal: subscription.signal});
    notifyListener();
    return () => subscription.abort();
  },
};

/** A Device for the browser. Tests and the console drive it through `window.deviceControls`. */
export async function createPreviewDevice(): Promise<Device> {
  const fileCapabilities = await createPreviewFiles();
  let galleryPickCount = 0;
  const {controls, capabilities, pickFromGallery, useScanListener} = createSimulator({
    permissionStore: {
      get: key => sessionStorage.getItem(`permission:${key}`),
      set: (key, status) => sessionStorage.setItem(`permission:${key}`, status),
    },
    createGalleryPhoto: () => getProductPicture(++galleryPickCount),
  });
  window.deviceControls = controls;

  function QrScanner(props: QrScannerProps) {
    useScanListener(props.onScan);
    return <PreviewQrScanner {...props} />;
  }

  return {
    ...capabilities,
    ...fileCapabilities,
    CameraView: PreviewCameraView,
    QrScanner,
    DatePicker: PreviewDatePicker,
    photos: {pickFromGallery, resize: encodeJpeg},
    shareSheet: {
      async shareText(text) {
        controls.log.sharedTexts.push(text);
        showNotice(`Shared: ${text}`);
      },
      async shareFile(file) {
        controls.log.sharedFiles.push(file);
        const link = document.createElement('a');
        link.href = file.uri;
        link.download = file.fileName;
        link.click();
      },
    },
    keychain: {
      getRefreshToken: () => storage.getItem(REFRESH_TOKEN_KEY),
      setRefreshToken: refreshToken => storage.setItem(REFRESH_TOKEN_KEY, refreshToken),
      clearRefreshToken: () => storage.removeItem(REFRESH_TOKEN_KEY),
    },
    storage,
    connectivity,
    getSystemLanguage: () => new Intl.Locale(navigator.language).language,
    async openUrl(url) {
      controls.log.openedUrls.push(url);
      if (url.startsWith('tel:')) {
        showNotice(`Opened: ${url}`);
      } else {
        window.open(url, '_blank', 'noopener');
      }
    },
  };
}
