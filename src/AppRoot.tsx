import {NavigationContainer} from '@react-navigation/native';
import {useLayoutEffect} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider, type Metrics} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import type {Persistor} from 'redux-persist';
import {DeviceProvider, useDevice} from './context/DeviceProvider';
import {PersistorProvider} from './context/PersistorProvider';
import {ToastProvider} from './context/ToastProvider';
import type {Device} from './device/types';
import {usePhotoUploader} from './features/drafts/usePhotoUploader';
import {toLanguage} from './features/settings/settingsSlice';
import {useAppDispatch, useAppSelector} from './hooks/useAppStore';
import {useRefetchTriggers} from './hooks/useRefetchTriggers';
import {i18n} from './i18n';
import {linking} from './navigation/linking';
import {RootNavigator} from './navigation/RootNavigator';
import {ErrorBoundary} from './screens/errors/ErrorBoundary';
import {OfflineBannerLayout} from './screens/errors/OfflineBannerLayout';
import {api} from './services/api';
import type {AppStore} from './store';
import {useNavigationTheme} from './theme';

function AppContent() {
  const device = useDevice();
  const dispatch = useAppDispatch();
  const theme = useNavigationTheme();
  const chosenLanguage = useAppSelector(state => state.settings.language);
  useRefetchTriggers();
  usePhotoUploader();

  useLayoutEffect(() => {
    i18n.changeLanguage(chosenLanguage ?? toLanguage(device.getSystemLanguage()));
  }, [chosenLanguage, device]);

  return (
    <ToastProvider>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {/* A cached response that crashed a screen would crash it again. */}
      <ErrorBoundary
        onError={device.reportError}
        onRestart={() => dispatch(api.util.resetApiState())}>
        <OfflineBannerLayout>
          <NavigationContainer theme={theme} linking={linking} documentTitle={{enabled: false}}>
            <RootNavigator />
          </NavigationContainer>
        </OfflineBannerLayout>
      </ErrorBoundary>
    </ToastProvider>
  );
}

interface AppRootProps {
  device: Device;
  store: AppStore;
  persistor: Persistor;
  windowMetrics?: Metrics | null;
}

export function AppRoot({
  device,
  store,
  persistor,
  windowMetrics = initialWindowMetrics,
}: AppRootProps) {
  return (
    <DeviceProvider device={device}>
      <I18nextProvider i18n={i18n}>
        <Provider store={store}>
          <SafeAreaProvider initialMetrics={windowMetrics}>
            <PersistorProvider persistor={persistor}>
              <AppContent />
            </PersistorProvider>
          </SafeAreaProvider>
        </Provider>
      </I18nextProvider>
    </DeviceProvider>
  );
}
