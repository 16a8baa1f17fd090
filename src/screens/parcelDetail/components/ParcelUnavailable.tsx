import {useTranslation} from 'react-i18next';
import {Button, EmptyState, ErrorState} from '../../../components';
import {toApiError, useDescribeError} from '../../../services/apiErrors';

type ParcelUnavailableProps = {error: unknown; isRetrying: boolean; onRetry: () => void; onBack: () => void};

export function ParcelUnavailable({error, isRetrying, onRetry, onBack}: ParcelUnavailableProps) {
  const {t} = useTranslation('detail');
  const describeError = useDescribeError();
  const {code} = toApiError(error);
  if (code === 'not_found') {
    return (
      <EmptyState illustration="search" title={t('notFound.title')} message={t('notFound.message')}>
        <Button label={t('notFound.action')} onPress={onBack} />
      </EmptyState>
    );
  }
  return <ErrorState title={t('loadError')} message={describeError(error).message} isOffline={code === 'network_error'} isRetrying={isRetrying} onRetry={onRetry} />;
}
