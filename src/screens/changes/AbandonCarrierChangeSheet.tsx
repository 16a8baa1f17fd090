import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useAbandonCarrierChangeMutation} from '../../services/changesApi';
import type {ChangeSheetProps} from './types';

export function AbandonCarrierChangeSheet({parcel, onClose}: ChangeSheetProps) {
  const {t} = useTranslation(['changes', 'detail']);
  const [abandonCarrierChange] = useAbandonCarrierChangeMutation();
  const confirmation = useConfirmation({
    sendRequest: () => abandonCarrierChange({id: parcel.id}).unwrap(),
    successMessage: t('detail:event.carrier_change_abandoned'),
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      {...confirmation}
      title={t('abandon.title')}
      message={t('abandon.message')}
      confirmLabel={t('detail:action.abandon_carrier_change')}
      cancelLabel={t('notNow')}
      onClose={onClose}
    />
  );
}
