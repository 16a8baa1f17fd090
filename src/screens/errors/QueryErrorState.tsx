import {useTranslation} from 'react-i18next';
import {ErrorState} from '../../components';
import {toApiError, useDescribeError} from '../../services/apiErrors';

type QueryErrorStateProps = {
  query: {error?: unknown; isFetching: boolean; refetch: () => unknown};
};

/** Fills a screen whose query has failed and has no cached data. */
export function QueryErrorState({query}: QueryErrorStateProps) {
  const {t} = useTranslation('errors');
  const describeError = useDescribeError();
  const isUnreachable = toApiError(query.error).code === 'network_error';
  return (
    <ErrorState
      title={isUnreachable ? t('unreachableTitle') : undefined}
      message={isUnreachable ? t('unreachableMessage') : describeError(query.error).message}
      isOffline={isUnreachable}
      isRetrying={query.isFetching}
      onRetry={query.refetch}
    />
  );
}
