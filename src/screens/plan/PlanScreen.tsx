import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen, TitleHeader} from '../../components';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {usePlanOverview} from '../../services/plansApi';
import {QueryErrorState} from '../errors/QueryErrorState';
import {OfferPicker} from './components/OfferPicker';
import {PaymentHistory} from './components/PaymentHistory';
import {PlanNotices} from './components/PlanNotices';
import {PlanSkeleton} from './components/PlanSkeleton';
import {UsageCard} from './components/UsageCard';

export function PlanScreen() {
  const {t} = useTranslation('plan');
  const overviewQuery = usePlanOverview();
  const {data: overview, refetch} = overviewQuery;
  const refreshControl = usePullToRefresh(refetch);

  // A tab stays mounted while parcels are registered on other screens.
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  return (
    <Screen hasTabBar header={<TitleHeader title={t('title')} />} refreshControl={refreshControl}>
      {overview && (
        <>
          <UsageCard overview={overview} />
          <PlanNotices overview={overview} />
          {!overview.payments[0]?.retryInSeconds && <OfferPicker overview={overview} />}
          <PaymentHistory overview={overview} />
        </>
      )}
      {!overview &&
        (overviewQuery.error ? <QueryErrorState query={overviewQuery} /> : <PlanSkeleton />)}
    </Screen>
  );
}
