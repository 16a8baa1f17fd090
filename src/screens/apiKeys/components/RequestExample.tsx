import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, SectionLabel, Text} from '../../../components';
import type {ApiKeyList} from '../../../services/generatedApi';

export function formatRequest(endpointUrl: string, secret: string): string {
  return `GET ${endpointUrl}\nAuthorization: Bearer ${secret}`;
}

export function RequestExample({keyList}: {keyList: ApiKeyList}) {
  const {t} = useTranslation('apiKeys');
  return (
    <>
      <SectionLabel label={t('usage.title')} className="mt-2 px-1" />
      <Card className="gap-3">
        <View className="rounded-input bg-muted p-3">
          <Text selectable variant="caption" color="foreground">
            {formatRequest(keyList.endpointUrl, 'kbd_…')}
          </Text>
        </View>
        <Text variant="caption">{t('usage.limit', {requests: keyList.requestsPerMinute})}</Text>
      </Card>
    </>
  );
}
