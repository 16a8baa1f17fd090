import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Icon, Text, useWindowSize} from '../../../components';
import {formatAmount} from '../../../utils/amount';
import {keepPhonesUnbroken} from '../../../utils/phone';
import {Photo} from '../../photos';
import type {PartialParcel} from '../types';

/** Without `onPress`, the row is plain text in the same layout. */
export function SummaryRow({parcel, onPress}: {parcel: PartialParcel; onPress?: () => void}) {
  const {t} = useTranslation('detail');
  const [photoKey] = parcel.photoKeys;
  const {isNarrow} = useWindowSize();
  const amountOrCity =
    parcel.declaredValueTzs === undefined
      ? parcel.destinationCity
      : formatAmount(parcel.declaredValueTzs);
  const buyer = t('summary.buyer', {phone: keepPhonesUnbroken(parcel.buyerPhoneMasked)});
  return (
    <Pressable
      role={onPress ? 'button' : 'group'}
      aria-label={[t('summary.title'), parcel.description, amountOrCity, buyer].join(', ')}
      onPress={onPress}
      focusable={onPress !== undefined}
      className={`flex-row items-center gap-2.5 rounded-card border border-border bg-card p-3 pr-2 ${onPress ? 'active:bg-muted' : ''}`}>
      {photoKey && <Photo photoKey={photoKey} className="h-12 w-12 rounded-input" />}
      <View className="flex-1">
        <Text weight="bold" numberOfLines={2}>
          {parcel.description}
        </Text>
        <View className={isNarrow ? '' : 'flex-row flex-wrap gap-x-2'}>
          <Text variant="caption" weight="semibold" color="foreground">
            {amountOrCity}
          </Text>
          <Text variant="caption" className="shrink">
            {buyer}
          </Text>
        </View>
      </View>
      <View className={onPress ? '' : 'opacity-0'}>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </View>
    </Pressable>
  );
}
