import {useTranslation} from 'react-i18next';
import {BarHeader, Screen} from '../../components';
import type {StackScreenProps} from '../../navigation/types';
import {toApiError} from '../../services/apiErrors';
import {useCachedCard} from '../../services/parcelListApi';
import {useParcel} from '../../services/parcelsApi';
import {QueryErrorState} from '../errors/QueryErrorState';
import {CardOnlyParcel} from './components/CardOnlyParcel';
import {LoadedParcel} from './components/LoadedParcel';
import {ParcelDetailSkeleton} from './components/ParcelDetailSkeleton';
import {ParcelNotFound} from './components/ParcelNotFound';

export function ParcelDetailScreen({navigation, route}: StackScreenProps<'ParcelDetail'>) {
  const {t} = useTranslation('detail');
  const {parcelId} = route.params;
  const query = useParcel(parcelId);
  const card = useCachedCard(parcelId, {skip: query.currentData !== undefined});
  // Any other error leaves the cached parcel on screen.
  const isNotFound = toApiError(query.error).code === 'not_found';

  if (query.currentData && !isNotFound) {
    return (
      <LoadedParcel
        // A notification tap can switch the parcel, and an open sheet must not carry over.
        key={query.currentData.id}
        parcel={query.currentData}
        onRefresh={query.refetch}
        onBack={navigation.goBack}
      />
    );
  }

  if (card && !isNotFound)
    return <CardOnlyParcel card={card} query={query} onBack={navigation.goBack} />;

  function renderPlaceholder() {
    if (isNotFound)
      return <ParcelNotFound onShowList={() => navigation.popTo('Tabs', {screen: 'Parcels'})} />;
    return query.error ? <QueryErrorState query={query} /> : <ParcelDetailSkeleton />;
  }

  return (
    <Screen header={<BarHeader title={t('title')} onBack={navigation.goBack} />}>
      {renderPlaceholder()}
    </Screen>
  );
}
