import {useTranslation} from 'react-i18next';
import {FlatList, type FlatListProps} from 'react-native';
import {useNow} from '../../../hooks/useNow';
import type {ParcelSummary} from '../../../services/generatedApi';
import {formatRelativeTime} from '../../../utils/dates';
import {ParcelCard} from './ParcelCard';

type ParcelListProps = Pick<
  FlatListProps<ParcelSummary>,
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'onStartReached'
  | 'onEndReached'
  | 'refreshControl'
> & {
  parcels: ParcelSummary[];
  /** Must be referentially stable, or every card re-renders. */
  onOpen: (parcelId: string) => void;
};

export function ParcelList({parcels, onOpen, ...listProps}: ParcelListProps) {
  const {t} = useTranslation('parcels');
  const now = useNow();
  return (
    <FlatList
      aria-label={t('title')}
      testID="parcel-list"
      data={parcels}
      keyExtractor={parcel => parcel.id}
      renderItem={({item}) => (
        <ParcelCard
          parcel={item}
          lastEventTime={formatRelativeTime(item.lastEventAt, now)}
          onOpen={onOpen}
        />
      )}
      initialNumToRender={8}
      // Five screens of cards stay mounted, which also bounds the thumbnails that download at once.
      windowSize={5}
      onStartReachedThreshold={1}
      onEndReachedThreshold={1.5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName={`grow px-4 pt-1 ${parcels.length > 0 ? 'pb-20' : ''}`}
      {...listProps}
    />
  );
}
