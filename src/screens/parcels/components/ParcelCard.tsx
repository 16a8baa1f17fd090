import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {CustodyBar, Icon, Text} from '../../../components';
import type {ParcelSummary} from '../../../services/generatedApi';
import {keepPhonesUnbroken} from '../../../utils/phone';
import {Photo} from '../../photos';
import {describeProgress, getCustodyBarProps} from '../parcelProgress';
import {getDisplayStatus, StatusBadge} from './StatusBadge';

type ParcelCardProps = {
  parcel: ParcelSummary;
  /** Formatted by the list, so that a clock tick re-renders only the cards whose text changes. */
  lastEventTime: string;
  onOpen: (parcelId: string) => void;
};

export const ParcelCard = memo(function ParcelCardContent({
  parcel,
  lastEventTime,
  onOpen,
}: ParcelCardProps) {
  const {t} = useTranslation('parcels');
  const [photoKey] = parcel.photoKeys;
  const progress = describeProgress(parcel);
  const needsAttention = parcel.attentionReason !== null;
  const status = t(`status.${getDisplayStatus(parcel)}`);
  return (
    <Pressable
      role="button"
      aria-label={[
        parcel.code,
        status,
        parcel.description,
        parcel.destinationCity,
        progress,
        lastEventTime,
      ].join(', ')}
      onPress={() => onOpen(parcel.id)}
      className="mb-3 gap-2.5 rounded-card border border-border bg-card p-3.5 active:bg-muted">
      <View className="flex-row items-center gap-3">
        {photoKey && <Photo photoKey={photoKey} className="h-14 w-14 rounded-input" />}
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
            <Text variant="control" weight="extrabold">
              {parcel.code}
            </Text>
            <StatusBadge parcel={parcel} />
          </View>
          <Text numberOfLines={1}>{parcel.description}</Text>
          <Text variant="caption">
            {keepPhonesUnbroken(`${parcel.destinationCity} · ${parcel.buyerPhoneMasked}`)}
          </Text>
        </View>
      </View>
      <CustodyBar {...getCustodyBarProps(parcel)} />
      <View className="flex-row items-center gap-1.5">
        {needsAttention && <Icon name="warning" size={15} color="warning" />}
        <Text
          variant="caption"
          weight={needsAttention ? 'semibold' : 'medium'}
          color={needsAttention ? 'warning' : 'secondary'}
          className="flex-1">
          {progress}
        </Text>
        <Text variant="caption" className="max-w-[45%] text-right">
          {lastEventTime}
        </Text>
      </View>
    </Pressable>
  );
});
