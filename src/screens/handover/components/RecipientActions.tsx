import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components';
import {useDevice} from '../../../context/DeviceProvider';
import {useToast} from '../../../context/ToastProvider';
import type {ParcelAction, ParcelDetail, PinPurpose} from '../../../services/generatedApi';
import {ACTIONS} from '../../parcelDetail/actions/actionTable';

const CORRECTIONS: Record<PinPurpose, ParcelAction> = {
  pickup: 'change_carrier',
  carrier_change: 'abandon_carrier_change',
  collection: 'change_buyer_phone',
};

type RecipientActionsProps = {parcel: ParcelDetail; purpose: PinPurpose; recipientPhone: string};

/** What the seller can do when the SMS does not arrive: call, or correct the number. */
export function RecipientActions({parcel, purpose, recipientPhone}: RecipientActionsProps) {
  const {t} = useTranslation(['handover', 'detail']);
  const {openUrl} = useDevice();
  const {showToast} = useToast();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const correction = CORRECTIONS[purpose];
  const {Sheet} = ACTIONS[correction];

  function callRecipient() {
    openUrl(`tel:${recipientPhone}`).catch(() =>
      showToast({tone: 'danger', message: t('detail:summary.callFailed')}),
    );
  }

  return (
    <View className="flex-row flex-wrap justify-between gap-x-4">
      <Button
        variant="text"
        icon="call-outline"
        label={t(purpose === 'collection' ? 'callBuyer' : 'callCarrier')}
        onPress={callRecipient}
      />
      {parcel.availableActions.includes(correction) && (
        <Button variant="text" label={t('wrongNumber')} onPress={() => setIsCorrecting(true)} />
      )}
      {isCorrecting && Sheet && <Sheet parcel={parcel} onClose={() => setIsCorrecting(false)} />}
    </View>
  );
}
