import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {BarHeader, Button, EmptyState, Screen} from '../../components';
import {useAppSelector} from '../../hooks/useAppStore';
import type {StackScreenProps} from '../../navigation/types';
import {useParcel} from '../../services/parcelsApi';
import {QueryErrorState} from '../errors/QueryErrorState';
import {ActiveHandover} from './components/ActiveHandover';
import {HandoverSkeleton} from './components/HandoverSkeleton';
import {selectRecordedEventId} from './draftLifecycle';
import {countRecipientChanges, isHandoverAvailable} from './purposes';

export function HandoverScreen({navigation, route}: StackScreenProps<'Handover'>) {
  const {t} = useTranslation(['handover', 'errors']);
  const {parcelId, purpose} = route.params;
  const query = useParcel(parcelId);
  const parcel = query.currentData;
  // The receipt follows from the cached parcel, so a refetch replaces a lost confirmation response.
  const eventId = useAppSelector(state => parcel && selectRecordedEventId(state, parcel, purpose));

  useEffect(() => {
    if (eventId !== undefined) navigation.replace('Receipt', {parcelId, eventId});
  }, [eventId, navigation, parcelId]);

  const header = (
    <BarHeader title={t(`title.${purpose}`)} caption={parcel?.code} onClose={navigation.goBack} />
  );

  if (eventId !== undefined) return <Screen header={header}>{null}</Screen>;

  if (parcel && isHandoverAvailable(parcel, purpose)) {
    // A corrected phone has its own challenge, so the form starts again from the draft.
    const key = `${parcelId}:${purpose}:${countRecipientChanges(parcel)}`;
    return <ActiveHandover key={key} parcel={parcel} purpose={purpose} header={header} />;
  }

  if (!parcel || query.isFetching) {
    return (
      <Screen header={header}>
        {!parcel && query.error ? <QueryErrorState query={query} /> : <HandoverSkeleton />}
      </Screen>
    );
  }

  const refusal = parcel.blockedActions.find(({action}) => action === `confirm_${purpose}`);
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('viewParcel')}
          onPress={() => navigation.popTo('ParcelDetail', {parcelId})}
        />
      }>
      <EmptyState
        illustration="limit"
        title={t('unavailable.title')}
        message={refusal ? t(`errors:codes.${refusal.reason}`) : t('unavailable.message')}
      />
    </Screen>
  );
}
