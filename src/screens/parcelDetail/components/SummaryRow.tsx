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
  const amount = formatAmount(parcel.declaredValueTzs);
  const buyer = t('summary.buyer', {phone: keepPhonesUnbroken(parcel.buyerPhoneMasked)});
  return (
    <Pressable
      role="button"
      aria-label={[t('summary.title'), parcel.description, amount, buyer].join(', ')}
      onPress={onPress}
      className="flex-row items-center gap-2.5 rounded-card border border-border bg-card p-3 pr-2 active:bg-muted">
      {photoKey && <Photo photoKey={photoKey} className="h-12 w-12 rounded-input" />}
      <View className="flex-1">
        <Text weight="bold" numberOfLines={2}>
          {parcel.description}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="caption" weight="semibold" color="foreground">
            {amount}
          </Text>
          <Text variant="caption" className="shrink">
            {buyer}
          </Text>
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Pressable>
  );
}
