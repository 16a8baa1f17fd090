import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Icon, Text} from '../../../components';
import type {ParcelDetail} from '../../../services/generatedApi';
import {formatAmount} from '../../../utils/amount';
import {keepPhonesUnbroken} from '../../../utils/phone';
import {Photo} from '../../photos';

export function SummaryRow({parcel, onPress}: {parcel: ParcelDetail; onPress: () => void}) {
  const {t} = useTranslation('detail');
  const [photoKey] = parcel.photoKeys;
  const summary = t('summary.line', {
    amount: formatAmount(parcel.declaredValueTzs),
    phone: parcel.buyerPhoneMasked,
  });
  return (
    <Pressable
      role="button"
      aria-label={`${t('summary.title')}, ${parcel.description}, ${summary}`}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-card border border-border bg-card p-3 active:bg-muted">
      {photoKey && <Photo photoKey={photoKey} className="h-12 w-12 rounded-input" />}
      <View className="flex-1">
        <Text weight="bold" numberOfLines={2}>
          {parcel.description}
        </Text>
        <Text variant="caption">{keepPhonesUnbroken(summary)}</Text>
      </View>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Pressable>
  );
}
