import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  BarHeader,
  Button,
  Notice,
  Screen,
  SectionLabel,
  Skeleton,
  SkeletonGroup,
} from '../../../components';
import {toApiError} from '../../../services/apiErrors';
import type {ParcelSummary} from '../../../services/generatedApi';
import {ErrorNotice} from '../../errors/ErrorNotice';
import {TimelineSkeleton} from './ParcelDetailSkeleton';
import {StateCard} from './StateCard';
import {SummaryRow} from './SummaryRow';

type CardOnlyParcelProps = {
  card: ParcelSummary;
  /** The query of the detail, which is loading or has failed. */
  query: {error?: unknown; isFetching: boolean; refetch: () => unknown};
  onBack: () => void;
};

function ActionBarSkeleton() {
  return (
    <View className="flex-row gap-2.5">
      <Skeleton className="h-14 w-20 rounded-button" />
      <Skeleton className="h-14 flex-1 rounded-button" />
    </View>
  );
}

/** Shows what a cached list card knows, in the layout of `LoadedParcel`. */
export function CardOnlyParcel({card, query, onBack}: CardOnlyParcelProps) {
  const {t} = useTranslation(['detail', 'common']);

  function renderHistory() {
    if (!query.error)
      return (
        <SkeletonGroup>
          <TimelineSkeleton />
        </SkeletonGroup>
      );
    if (toApiError(query.error).code !== 'network_error')
      return <ErrorNotice error={query.error} />;
    return (
      <Notice
        tone="warning"
        icon="cloud-offline"
        title={t('cardOnly.title')}
        message={t('cardOnly.message')}
      />
    );
  }

  return (
    <Screen
      header={<BarHeader title={card.code} onBack={onBack} />}
      footer={
        query.error ? (
          <Button
            variant="secondary"
            icon="refresh"
            label={t('common:retry')}
            isLoading={query.isFetching}
            onPress={query.refetch}
          />
        ) : (
          <ActionBarSkeleton />
        )
      }>
      <StateCard parcel={card} />
      <SummaryRow parcel={card} />
      <View className="mt-1 gap-2">
        <SectionLabel label={t('history')} className="px-1" />
        {renderHistory()}
      </View>
    </Screen>
  );
}
