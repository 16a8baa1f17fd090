import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {Logo} from '../../assets/Logo';
import {Screen} from '../../components';
import {useColors} from '../../theme';
import {QueryErrorState} from '../errors/QueryErrorState';

type StartupScreenProps = {sellerQuery: ComponentProps<typeof QueryErrorState>['query']};

/** Shown after sign-in until the seller has loaded. Later starts read the seller from the cache. */
export function StartupScreen({sellerQuery}: StartupScreenProps) {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <Screen>
      {sellerQuery.error ? (
        <QueryErrorState query={sellerQuery} />
      ) : (
        <View className="grow items-center justify-center gap-6">
          <Logo size={72} />
          <ActivityIndicator aria-label={t('loading')} color={colors.accent} />
        </View>
      )}
    </Screen>
  );
}
