import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  BarHeader,
  Button,
  IconBox,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  SectionLabel,
} from '../../../components';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useSingleFlight} from '../../../hooks/useSingleFlight';
import {ErrorNotice} from '../../errors/ErrorNotice';

const SECTIONS = [
  {
    name: 'goes',
    tone: 'danger',
    items: [
      {name: 'profile', icon: 'person-outline'},
      {name: 'parcels', icon: 'cube-outline'},
      {name: 'details', icon: 'images-outline'},
      {name: 'plan', icon: 'wallet-outline'},
    ],
  },
  {
    name: 'stays',
    tone: 'neutral',
    items: [
      {name: 'records', icon: 'shield-checkmark-outline'},
      {name: 'disputes', icon: 'flag-outline'},
      {name: 'payments', icon: 'receipt-outline'},
      {name: 'reservations', icon: 'lock-closed-outline'},
    ],
  },
] as const;

type ConsequencesStepProps = {isSending: boolean; error: unknown; onSendCode: () => Promise<void>};

export function ConsequencesStep({isSending, error, onSendCode}: ConsequencesStepProps) {
  const {t} = useTranslation(['deleteAccount', 'account']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const sendCode = useSingleFlight(onSendCode);

  return (
    <Screen
      header={<BarHeader title={t('account:deleteAccount')} onBack={navigation.goBack} />}
      footer={
        <>
          {isOnline ? (
            <ErrorNotice error={error} />
          ) : (
            <Notice tone="warning" icon="cloud-offline" message={t('offline')} />
          )}
          <Button
            variant="danger"
            label={t('sendCode')}
            isLoading={isSending}
            isDisabled={!isOnline}
            onPress={sendCode}
          />
        </>
      }>
      <Notice tone="warning" title={t('warningTitle')} message={t('warning')}>
        <Button
          isCompact
          variant="secondary"
          icon="download-outline"
          label={t('account:export.title')}
          onPress={() => navigation.navigate('Export')}
        />
      </Notice>
      {SECTIONS.map(({name, tone, items}) => (
        <View key={name} className="mt-2 gap-3">
          <SectionLabel label={t(name)} className="px-1" />
          <RowGroup>
            {items.map(item => (
              <ListRow
                key={item.name}
                leading={<IconBox icon={item.icon} tone={tone} />}
                title={t(`items.${item.name}.title`)}
                subtitle={t(`items.${item.name}.subtitle`)}
              />
            ))}
          </RowGroup>
        </View>
      ))}
    </Screen>
  );
}
