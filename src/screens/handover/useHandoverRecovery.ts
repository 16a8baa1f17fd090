import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useAppStore} from '../../hooks/useAppStore';
import type {ParcelDetail} from '../../services/generatedApi';
import {discardFinishedDrafts, selectRecordedEventId} from './draftLifecycle';
import {PURPOSES} from './purposes';

/**
 * For the detail screen. Opens the receipt of a handover that was recorded after the app was killed
 * or the seller left its screen, and discards the drafts that the parcel no longer needs.
 */
export function useHandoverRecovery(parcel: ParcelDetail): void {
  const store = useAppStore();
  const navigation = useNavigation();

  useFocusEffect(
    useCallback(() => {
      const eventId = PURPOSES.map(purpose =>
        selectRecordedEventId(store.getState(), parcel, purpose),
      ).find(id => id !== undefined);
      store.dispatch(discardFinishedDrafts(parcel));
      if (eventId !== undefined) navigation.navigate('Receipt', {parcelId: parcel.id, eventId});
    }, [navigation, parcel, store]),
  );
}
