import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Chip} from '../../../components';
import type {ParcelPage} from '../../../services/generatedApi';
import {formatNumber} from '../../../utils/amount';
import type {StatusFilter} from '../useFilteredParcels';

const STATUSES = ['registered', 'in_transit', 'delivered', 'cancelled', 'failed'] as const;

type StatusFiltersProps = {
  selectedStatus: StatusFilter;
  counts: ParcelPage['statusCounts'];
  onSelect: (status: StatusFilter) => void;
};

export function StatusFilters({selectedStatus, counts, onSelect}: StatusFiltersProps) {
  const {t} = useTranslation('parcels');
  const totalCount = counts && STATUSES.reduce((sum, status) => sum + counts[status], 0);
  const scrollRef = useRef<ScrollView>(null);

  // A search also selects "All", whose chip may be scrolled out of view.
  useEffect(() => {
    if (!selectedStatus) scrollRef.current?.scrollTo({x: 0});
  }, [selectedStatus]);

  function renderChip(status: StatusFilter, label: string, count: number | undefined) {
    return (
      <Chip
        key={label}
        label={label}
        detail={count === undefined ? undefined : formatNumber(count)}
        isSelected={status === selectedStatus}
        onPress={() => onSelect(status)}
      />
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t('filters')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="gap-1.5 px-4 py-2">
      {renderChip(undefined, t('all'), totalCount)}
      {renderChip('needs_attention', t('needsAttention'), counts?.needs_attention)}
      {STATUSES.map(status => renderChip(status, t(`status.${status}`), counts?.[status]))}
    </ScrollView>
  );
}
