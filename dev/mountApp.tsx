// NativeWind reads its settings from the style sheet when it loads, so this import comes first.
import '../global.css';
import {cssInterop} from 'nativewind';
import {createRoot} from 'react-dom/client';
import {Animated} from 'react-native';
import {App} from '../src/App';
import {i18n} from '../src/i18n';
import {createPreviewDevice} from './device/createPreviewDevice';

// On the web, NativeWind passes class names only to the components that it knows.
cssInterop(Animated.View, {className: 'style'});

export async function mountApp(root: HTMLElement, apiBaseUrl: string) {
  const device = await createPreviewDevice();
  window.previewI18n = i18n;
  createRoot(root).render(<App device={device} apiBaseUrl={apiBaseUrl} />);
}
