import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Screen} from '../../components';
import {useAppDispatch} from '../../hooks/useAppStore';
import type {StackScreenProps} from '../../navigation/types';
import {parcelsApi, useParcel} from '../../services/parcelsApi';
import {QueryErrorState} from '../errors/QueryErrorState';
import {ShareProofButton} from '../proof/ShareProofButton';
import {Receipt} from './components/Receipt';
import {ReceiptSkeleton} from './components/ReceiptSkeleton';
import {discardFinishedDrafts} from './draftLifecycle';
import {getEventPurpose} from './purposes';

export function ReceiptScreen({navigation, route}: StackScreenProps<'Receipt'>) {
  const {t} = useTranslation(['handover', 'common']);
  const {parcelId, eventId} = route.params;
  const dispatch = useAppDispatch();
  const {currentData: parcel} = parcelsApi.endpoints.getParcel.useQueryState({id: parcelId});
  const event = parcel?.events.find(({id}) => id === eventId);
  // Events never change, so only a receipt that is not cached needs a request.
  const query = useParcel(parcelId, {skip: event !== undefined});
  const purpose = event && getEventPurpose(event);

  useEffect(() => {
    if (parcel) dispatch(discardFinishedDrafts(parcel));
  }, [dispatch, parcel]);

  function renderContent() {
    if (parcel && event && purpose) {
      return <Receipt parcelCode={parcel.code} event={event} purpose={purpose} />;
    }
    if (query.error) return <QueryErrorState query={query} />;
    if (!parcel || query.isFetching) return <ReceiptSkeleton />;
    return (
      <EmptyState
        illustration="search"
        title={t('receipt.missingTitle')}
        message={t('receipt.missingMessage')}
      />
    );
  }

  return (
    <Screen
      footer={
        <>
          {parcel && purpose && <ShareProofButton parcel={parcel} />}
          <Button
            label={t('common:done')}
            onPress={() => navigation.popTo('ParcelDetail', {parcelId})}
          />
        </>
      }>
      {renderContent()}
    </Screen>
  );
}
