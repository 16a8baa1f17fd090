import {useTranslation} from 'react-i18next';
import {Button, Notice} from '../../../components';
import {ParcelListSkeleton} from './ParcelListSkeleton';

export function ListFooter({hasFailed, onRetry}: {hasFailed: boolean; onRetry: () => void}) {
  const {t} = useTranslation(['parcels', 'common']);
  if (!hasFailed) return <ParcelListSkeleton cardCount={1} />;
  return (
    <Notice tone="warning" message={t('loadMoreError')}>
      <Button variant="secondary" isCompact label={t('common:retry')} onPress={onRetry} />
    </Notice>
  );
}
