import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {Banner} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';

/** While offline, shows the banner under the status bar and takes the top inset from `children`. */
export function OfflineBannerLayout({children}: {children: ReactNode}) {
  const {t} = useTranslation('errors');
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  return (
    <View className="flex-1 bg-background">
      {!isOnline && (
        <View style={{paddingTop: insets.top}}>
          <Banner icon="cloud-offline" message={t('offlineBanner')} />
        </View>
      )}
      <SafeAreaInsetsContext value={isOnline ? insets : {...insets, top: 0}}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}
