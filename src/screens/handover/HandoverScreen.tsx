import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {BarHeader, Button, EmptyState, Screen, Text} from '../../components';
import {useAppSelector} from '../../hooks/useAppStore';
import type {StackScreenProps} from '../../navigation/types';
import {useParcel} from '../../services/parcelsApi';
import {QueryErrorState} from '../errors/QueryErrorState';
import {ActiveHandover} from './components/ActiveHandover';
import {HandoverSkeleton} from './components/HandoverSkeleton';
import {selectRecordedEventId} from './draftLifecycle';
import {countRecipientChanges, isHandoverAvailable} from './purposes';

export function HandoverScreen({navigation, route}: StackScreenProps<'Handover'>) {
  const {t} = useTranslation(['handover', 'detail', 'errors']);
  const {parcelId, purpose} = route.params;
  const query = useParcel(parcelId);
  const parcel = query.currentData;
  // The receipt follows from the cached parcel, so a refetch replaces a lost confirmation response.
  const eventId = useAppSelector(state => parcel && selectRecordedEventId(state, parcel, purpose));

  useEffect(() => {
    if (eventId !== undefined) navigation.replace('Receipt', {parcelId, eventId});
  }, [eventId, navigation, parcelId]);

  const header = (
    <BarHeader
      title={t(`detail:action.confirm_${purpose}`)}
      onClose={navigation.goBack}
      trailing={
        <Text variant="caption" weight="bold">
          {parcel?.code}
        </Text>
      }
    />
  );

  if (parcel && eventId === undefined && isHandoverAvailable(parcel, purpose)) {
    // A corrected phone has its own challenge, so the form starts again from the draft.
    const key = `${parcelId}:${purpose}:${countRecipientChanges(parcel)}`;
    return <ActiveHandover key={key} parcel={parcel} purpose={purpose} header={header} />;
  }

  function renderPlaceholder() {
    if (eventId !== undefined) return null;
    if (!parcel && query.error) return <QueryErrorState query={query} />;
    if (!parcel || query.isFetching) return <HandoverSkeleton />;
    const refusal = parcel.blockedActions.find(({action}) => action === `confirm_${purpose}`);
    return (
      <EmptyState
        illustration="limit"
        title={t('unavailable.title')}
        message={refusal ? t(`errors:codes.${refusal.reason}`) : t('unavailable.message')}>
        <Button
          label={t('viewParcel')}
          onPress={() => navigation.popTo('ParcelDetail', {parcelId})}
        />
      </EmptyState>
    );
  }

  return <Screen header={header}>{renderPlaceholder()}</Screen>;
}
