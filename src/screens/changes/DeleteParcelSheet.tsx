import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet, Notice} from '../../components';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useDeleteParcelMutation} from '../../services/changesApi';
import {discardParcelDrafts} from '../handover/draftLifecycle';
import type {ChangeSheetProps} from './types';

export function DeleteParcelSheet({parcel, onClose}: ChangeSheetProps) {
  const {t} = useTranslation(['changes', 'detail']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [deleteParcel] = useDeleteParcelMutation();
  const confirmation = useConfirmation({
    sendRequest: () => deleteParcel({id: parcel.id}).unwrap(),
    successMessage: t('delete.deleted', {code: parcel.code}),
    onSuccess() {
      dispatch(discardParcelDrafts(parcel.id));
      onClose();
      navigation.navigate('Tabs', {screen: 'Parcels'}, {pop: true});
    },
  });

  return (
    <ConfirmSheet
      {...confirmation}
      isDestructive
      title={t('delete.title')}
      message={t('delete.message', {code: parcel.code})}
      confirmLabel={t('detail:action.delete')}
      cancelLabel={t('delete.keep')}
      onClose={onClose}>
      <Notice tone="warning" title={t('delete.quotaTitle')} message={t('delete.quota')} />
    </ConfirmSheet>
  );
}
