import {usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BarHeader, Button, Notice, Screen, Text} from '../../../components';
import {useDevice} from '../../../context/DeviceProvider';
import {useToast} from '../../../context/ToastProvider';
import type {ApiKeyList, CreatedApiKey} from '../../../services/generatedApi';
import {formatRequest, RequestExample} from './RequestExample';

type CreatedKeyViewProps = {apiKey: CreatedApiKey; keyList: ApiKeyList; onDone: () => void};

export function CreatedKeyView({apiKey, keyList, onDone}: CreatedKeyViewProps) {
  const {t} = useTranslation('apiKeys');
  const {shareSheet, reportError} = useDevice();
  const {showToast} = useToast();

  // The back button and gesture would discard the only copy of the secret.
  usePreventRemove(true, () => showToast({tone: 'warning', message: t('created.unsaved')}));

  const footer = (
    <>
      <Button
        icon="share-social-outline"
        label={t('created.share')}
        onPress={() =>
          shareSheet.shareText(formatRequest(keyList.endpointUrl, apiKey.secret)).catch(reportError)
        }
      />
      <Button variant="secondary" label={t('created.done')} onPress={onDone} />
    </>
  );

  return (
    <Screen header={<BarHeader title={t('created.title')} />} footer={footer}>
      <View className="gap-2 rounded-card bg-hero p-4">
        <Text variant="label" color="on-hero">
          {apiKey.name}
        </Text>
        <Text selectable variant="bar" color="on-fill">
          {apiKey.secret}
        </Text>
      </View>
      <Notice tone="warning" message={t('created.warning')} />
      <RequestExample keyList={keyList} />
    </Screen>
  );
}
