import {useTranslation} from 'react-i18next';
import {Button, Text} from '../../components';
import type {ParcelAction, ParcelDetail} from '../../services/generatedApi';
import {formatPhone} from '../../utils/phone';
import {ErrorNotice} from '../errors/ErrorNotice';
import {PendingCard} from './components/PendingCard';

type PendingCarrierCardProps = {
  parcel: ParcelDetail;
  carrierPhone: string;
  onSelect: (action: ParcelAction) => void;
};

export function PendingCarrierCard({parcel, carrierPhone, onSelect}: PendingCarrierCardProps) {
  const {t} = useTranslation('changes');
  const refusal = parcel.blockedActions.find(({action}) => action === 'confirm_carrier_change');
  return (
    <PendingCard
      icon="swap-horizontal"
      title={t('pendingCarrier.title')}
      status={formatPhone(carrierPhone)}>
      <Text variant="caption">{t('pendingCarrier.message')}</Text>
      <ErrorNotice error={refusal && {code: refusal.reason}} />
      <Button
        isCompact
        variant="secondary"
        label={t('pendingCarrier.abandon')}
        onPress={() => onSelect('abandon_carrier_change')}
      />
    </PendingCard>
  );
}
