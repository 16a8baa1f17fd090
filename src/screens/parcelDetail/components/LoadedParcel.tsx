import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BarHeader, IconButton, Screen} from '../../../components';
import {useDevice} from '../../../context/DeviceProvider';
import {useToast} from '../../../context/ToastProvider';
import {usePullToRefresh, type Refresh} from '../../../hooks/usePullToRefresh';
import type {ParcelDetail} from '../../../services/generatedApi';
import {PendingCancellationCard} from '../../changes/PendingCancellationCard';
import {PendingCarrierCard} from '../../changes/PendingCarrierCard';
import {OpenDisputeCard} from '../../disputes/OpenDisputeCard';
import {useHandoverRecovery} from '../../handover/useHandoverRecovery';
import {ActionBar} from '../actions/ActionBar';
import {ACTIONS, type DetailAction} from '../actions/actionTable';
import {MoreSheet} from '../actions/MoreSheet';
import {Timeline} from '../timeline/Timeline';
import {StateCard} from './StateCard';
import {SummaryRow} from './SummaryRow';
import {SummarySheet} from './SummarySheet';

type LoadedParcelProps = {
  parcel: ParcelDetail;
  onRefresh: Refresh;
  onBack: () => void;
};

export function LoadedParcel({parcel, onRefresh, onBack}: LoadedParcelProps) {
  const {t} = useTranslation('detail');
  const navigation = useNavigation();
  const {shareSheet} = useDevice();
  const {showToast} = useToast();
  const refreshControl = usePullToRefresh(onRefresh);
  useHandoverRecovery(parcel);
  const [openSheet, setOpenSheet] = useState<DetailAction | 'more' | 'summary'>();
  const ActionSheet =
    openSheet && openSheet !== 'more' && openSheet !== 'summary' && ACTIONS[openSheet].Sheet;

  function closeSheet() {
    setOpenSheet(undefined);
  }

  function startAction(action: DetailAction) {
    const {Sheet, openScreen} = ACTIONS[action];
    setOpenSheet(Sheet && action);
    openScreen?.(navigation, parcel);
  }

  function sharePublicLink() {
    shareSheet
      .shareText(t('shareMessage', {code: parcel.code, url: parcel.publicUrl}))
      .catch(() => showToast({tone: 'danger', message: t('shareFailed')}));
  }

  return (
    <Screen
      header={
        <BarHeader
          title={parcel.code}
          onBack={onBack}
          trailing={
            <IconButton
              icon="share-social-outline"
              label={t('shareLink')}
              onPress={sharePublicLink}
            />
          }
        />
      }
      footer={
        <ActionBar parcel={parcel} onSelect={startAction} onShowMore={() => setOpenSheet('more')} />
      }
      refreshControl={refreshControl}>
      <StateCard parcel={parcel} />
      {parcel.cancelRequestExpiresInSeconds !== null && <PendingCancellationCard parcel={parcel} />}
      {parcel.pendingCarrierPhone !== null && (
        <PendingCarrierCard
          parcel={parcel}
          carrierPhone={parcel.pendingCarrierPhone}
          onSelect={startAction}
        />
      )}
      {parcel.hasOpenDispute && <OpenDisputeCard parcel={parcel} />}
      <SummaryRow parcel={parcel} onPress={() => setOpenSheet('summary')} />
      <Timeline parcel={parcel} />
      {openSheet === 'summary' && (
        <SummarySheet
          parcel={parcel}
          onShowSticker={() => startAction('show_sticker')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'more' && (
        <MoreSheet parcel={parcel} onSelect={startAction} onClose={closeSheet} />
      )}
      {ActionSheet && <ActionSheet parcel={parcel} onClose={closeSheet} />}
    </Screen>
  );
}
