import {useTranslation} from 'react-i18next';
import {Button, EmptyState} from '../../../components';
import type {ParcelFilters} from '../../../services/parcelListApi';

function getVariant({search, status}: ParcelFilters) {
  if (search) return 'search';
  return status === 'needs_attention' ? 'attention' : 'filter';
}

export function NoResults({filters, onClear}: {filters: ParcelFilters; onClear: () => void}) {
  const {t} = useTranslation('parcels');
  const variant = getVariant(filters);
  return (
    <EmptyState
      illustration={variant === 'attention' ? 'parcel' : 'search'}
      title={t(`noResults.${variant}Title`)}
      message={t(`noResults.${variant}Message`)}>
      <Button variant="secondary" label={t('noResults.action')} onPress={onClear} />
    </EmptyState>
  );
}
