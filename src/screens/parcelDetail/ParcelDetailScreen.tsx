import {useTranslation} from 'react-i18next';
import {BarHeader, Screen} from '../../components';
import type {StackScreenProps} from '../../navigation/types';
import {toApiError} from '../../services/apiErrors';
import {useParcel} from '../../services/parcelsApi';
import {LoadedParcel} from './components/LoadedParcel';
import {ParcelDetailSkeleton} from './components/ParcelDetailSkeleton';
import {ParcelUnavailable} from './components/ParcelUnavailable';

export function ParcelDetailScreen({navigation, route}: StackScreenProps<'ParcelDetail'>) {
  const {t} = useTranslation('detail');
  const {currentData: parcel, error, isFetching, refetch} = useParcel(route.params.parcelId);
  // Any other error leaves the cached parcel on screen.
  const isDeleted = error !== undefined && toApiError(error).code === 'not_found';

  if (parcel && !isDeleted) return <LoadedParcel parcel={parcel} onRefresh={refetch} onBack={navigation.goBack} />;
  return (
    <Screen header={<BarHeader title={t('title')} onBack={navigation.goBack} />}>
      {error ? (
        <ParcelUnavailable error={error} isRetrying={isFetching} onRetry={refetch} onBack={() => navigation.popTo('Tabs', {screen: 'Parcels'})} />
      ) : (
        <ParcelDetailSkeleton />
      )}
    </Screen>
  );
}
