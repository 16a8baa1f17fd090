import {useNavigation} from '@react-navigation/native';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {BarHeader, Screen} from '../../../components';

export function VerificationLayout(props: Omit<ComponentProps<typeof Screen>, 'header'>) {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  return (
    <Screen
      header={<BarHeader title={t('verification.title')} onBack={navigation.goBack} />}
      {...props}
    />
  );
}
