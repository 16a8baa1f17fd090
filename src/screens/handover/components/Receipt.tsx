import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {KeyValueRow, Notice, RowGroup, Text, useAnnouncement} from '../../../components';
import type {ParcelEvent, PinPurpose} from '../../../services/generatedApi';
import {formatDateTime} from '../../../utils/dates';
import {usePrimaryActionLabel} from '../../parcelDetail/actions/usePrimaryActionLabel';
import {TrustedProgressCard} from '../../profile/components/TrustedProgressCard';
import {ReceiptSeal} from './ReceiptSeal';

type ReceiptProps = {parcelCode: string; event: ParcelEvent; purpose: PinPurpose};

export function Receipt({parcelCode, event, purpose}: ReceiptProps) {
  const {t} = useTranslation('handover');
  const getActionLabel = usePrimaryActionLabel();
  const {condition = 'intact', note, waybillNumber} = event.data;
  const isCollection = purpose === 'collection';
  const title = t(`receipt.title.${isCollection ? condition : purpose}`);
  useAnnouncement(title);

  return (
    <>
      <View className="items-center pb-2 pt-4">
        <ReceiptSeal tone={condition === 'damaged' ? 'warning' : 'success'} />
        <Text role="heading" variant="title" className="mt-4 text-center">
          {title}
        </Text>
        <Text color="secondary" className="mt-1 text-center">
          {t(`receipt.message.${purpose}`)}
        </Text>
      </View>
      <RowGroup>
        <KeyValueRow label={t('receipt.parcel')} value={parcelCode} />
        <KeyValueRow label={t('receipt.confirmedBy')} value={event.actorPhoneMasked ?? ''} />
        <KeyValueRow label={t('receipt.time')} value={formatDateTime(event.at)} />
        {waybillNumber ? <KeyValueRow label={t('waybill.label')} value={waybillNumber} /> : null}
        <KeyValueRow
          label={t('receipt.photos')}
          value={t('receipt.privatePhotos', {photoCount: event.photoKeys.length})}
        />
      </RowGroup>
      {note ? <Notice tone="warning" title={t('receipt.damage')} message={note} /> : null}
      {purpose === 'pickup' && (
        <Notice
          icon="chatbubble-ellipses"
          message={t('receipt.nextStep', {action: getActionLabel('confirm_collection')})}
        />
      )}
      <TrustedProgressCard />
    </>
  );
}
