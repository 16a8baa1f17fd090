import {useTranslation} from 'react-i18next';
import {ConfirmSheet, ListRow, RowGroup} from '../../components';
import {requestNotificationPermission} from '../../features/inbox/inboxThunks';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useRequestCancellationMutation} from '../../services/changesApi';
import {formatPhone, keepPhonesUnbroken} from '../../utils/phone';
import type {ChangeSheetProps} from './types';

export function RequestCancelSheet({parcel, onClose}: ChangeSheetProps) {
  const {t} = useTranslation('changes');
  const dispatch = useAppDispatch();
  const [requestCancellation] = useRequestCancellationMutation();
  const confirmation = useConfirmation({
    sendRequest: () => requestCancellation({id: parcel.id}).unwrap(),
    successMessage: t('cancel.sent'),
    onSuccess() {
      onClose();
      dispatch(requestNotificationPermission());
    },
  });

  return (
    <ConfirmSheet
      {...confirmation}
      title={t('cancel.title')}
      message={keepPhonesUnbroken(t('cancel.message', {phone: formatPhone(parcel.buyerPhone)}))}
      confirmLabel={t('cancel.confirm')}
      cancelLabel={t('notNow')}
      onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="ban"
          tone="warning"
          title={t('cancel.yesTitle')}
          subtitle={t(
            parcel.custodyState === 'with_carrier' ? 'cancel.yesInTransit' : 'cancel.yes',
          )}
        />
        <ListRow icon="cube" title={t('cancel.noTitle')} subtitle={t('cancel.no')} />
      </RowGroup>
    </ConfirmSheet>
  );
}
