import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, ProgressBar, Text} from '../../../components';
import type {ParcelDetail} from '../../../services/generatedApi';

export function ChangeCounter({parcel, hint}: {parcel: ParcelDetail; hint: string}) {
  const {t} = useTranslation(['changes', 'detail']);
  const {changeCount: used, changeLimit: limit} = parcel;
  const isUsedUp = used >= limit;
  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="bold">{t('counter.title')}</Text>
        <Text variant="caption" weight="bold" color={isUsedUp ? 'danger' : 'accent'}>
          {t('detail:fact.changesUsed', {used, limit})}
        </Text>
      </View>
      <ProgressBar
        isSegmented
        label={t('counter.title')}
        value={used}
        max={limit}
        tone={isUsedUp ? 'danger' : 'accent'}
      />
      <Text variant="caption">{hint}</Text>
    </Card>
  );
}
