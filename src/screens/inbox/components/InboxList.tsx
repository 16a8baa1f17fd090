import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View, type FlatListProps} from 'react-native';
import {SectionLabel} from '../../../components';
import {useNow} from '../../../hooks/useNow';
import type {InboxItem} from '../../../services/generatedApi';
import {formatRelativeTime, getDayOffset} from '../../../utils/dates';
import {InboxRow} from './InboxRow';

type InboxListProps = Pick<
  FlatListProps<InboxItem>,
  'ListEmptyComponent' | 'ListFooterComponent' | 'onEndReached' | 'refreshControl'
> & {
  items: InboxItem[];
  onOpen: (item: InboxItem) => void;
};

/** Draws each section as one card, out of rows that the list can mount separately. */
export function InboxList({items, onOpen, ...listProps}: InboxListProps) {
  const {t} = useTranslation('inbox');
  const now = useNow();
  const listRef = useRef<FlatList<InboxItem>>(null);
  useScrollToTop(listRef);

  function getSection({createdAt}: InboxItem) {
    return getDayOffset(createdAt, now) >= 0 ? 'today' : 'earlier';
  }

  function renderItem({item, index}: {item: InboxItem; index: number}) {
    const section = getSection(item);
    const isInSection = (other?: InboxItem) => other !== undefined && getSection(other) === section;
    const isFirst = !isInSection(items[index - 1]);
    const isLast = !isInSection(items[index + 1]);
    return (
      <View>
        {isFirst && <SectionLabel label={t(`section.${section}`)} className="mb-2 px-1" />}
        <View
          className={`overflow-hidden border-x border-b border-border bg-card ${isFirst ? 'rounded-t-card border-t' : ''} ${isLast ? 'mb-4 rounded-b-card' : ''}`}>
          <InboxRow
            item={item}
            time={formatRelativeTime(item.createdAt, now)}
            onPress={() => onOpen(item)}
          />
        </View>
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      aria-label={t('title')}
      testID="inbox-list"
      data={items}
      keyExtractor={item => String(item.id)}
      renderItem={renderItem}
      contentContainerClassName="grow px-4 pb-4 pt-1"
      {...listProps}
    />
  );
}
