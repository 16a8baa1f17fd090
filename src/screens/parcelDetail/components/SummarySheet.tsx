import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  Button,
  KeyValueRow,
  ListRow,
  Notice,
  RowGroup,
  Text,
} from '../../../components';
import {useDevice} from '../../../context/DeviceProvider';
import type {ParcelDetail} from '../../../services/generatedApi';
import {formatAmount} from '../../../utils/amount';
import {formatDate, formatDateTime} from '../../../utils/dates';
import {formatPhone, keepPhonesUnbroken} from '../../../utils/phone';
import {ACTIONS} from '../actions/actionTable';
import {PhotoStrip} from './PhotoStrip';

type SummarySheetProps = {parcel: ParcelDetail; onShowSticker: () => void; onClose: () => void};

export function SummarySheet({parcel, onShowSticker, onClose}: SummarySheetProps) {
  const {t} = useTranslation('detail');
  const device = useDevice();
  const [hasCallFailed, setHasCallFailed] = useState(false);

  function renderCallRow(title: string, phone: string | null, name?: string | null) {
    if (!phone) return null;
    return (
      <ListRow
        icon="call"
        tone="success"
        title={title}
        subtitle={keepPhonesUnbroken([name, formatPhone(phone)].filter(Boolean).join(' · '))}
        onPress={() => device.openUrl(`tel:${phone}`).catch(() => setHasCallFailed(true))}
      />
    );
  }

  function renderValueRow(label: string, value: string | null) {
    return value ? <KeyValueRow label={label} value={value} /> : null;
  }

  return (
    <BottomSheet title={t('summary.title')} subtitle={parcel.code} onClose={onClose}>
      <PhotoStrip photoKeys={parcel.photoKeys} sizeClass="h-20 w-20" />
      <Text variant="bar">{parcel.description}</Text>
      <RowGroup>
        {renderCallRow(t('summary.callBuyer'), parcel.buyerPhone, parcel.buyerName)}
        {renderCallRow(t('summary.callCarrier'), parcel.carrierPhone)}
        {renderCallRow(t('summary.callNewCarrier'), parcel.pendingCarrierPhone)}
      </RowGroup>
      {hasCallFailed && <Notice tone="danger" message={t('summary.callFailed')} />}
      <RowGroup>
        {renderValueRow(t('summary.value'), formatAmount(parcel.declaredValueTzs))}
        {renderValueRow(t('summary.destination'), parcel.destinationCity)}
        {renderValueRow(t('summary.mode'), t(`summary.${parcel.mode}`))}
        {renderValueRow(t('summary.office'), parcel.office)}
        {renderValueRow(t('summary.eta'), parcel.etaDate && formatDate(parcel.etaDate))}
        {renderValueRow(t('summary.waybill'), parcel.waybillNumber)}
        {renderValueRow(t('summary.registered'), formatDateTime(parcel.createdAt))}
      </RowGroup>
      <Button
        variant="secondary"
        icon={ACTIONS.show_sticker.icon}
        label={t('action.show_sticker')}
        onPress={onShowSticker}
      />
    </BottomSheet>
  );
}
