import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components';
import {useInboxUpdates} from '../../features/inbox/useInboxUpdates';
import {useCountdown} from '../../hooks/useCountdown';
import type {ParcelDetail} from '../../services/generatedApi';
import {parcelsApi} from '../../services/parcelsApi';
import {formatDuration} from '../../utils/duration';
import {formatPhone, keepPhonesUnbroken} from '../../utils/phone';
import {PendingCard} from './components/PendingCard';

const REPLY_POLL_INTERVAL_MS = 5000;

export function PendingCancellationCard({parcel}: {parcel: ParcelDetail}) {
  const {t} = useTranslation('changes');
  const {fulfilledTimeStamp} = parcelsApi.endpoints.getParcel.useQueryState({id: parcel.id});
  const remainingSeconds = useCountdown(parcel.cancelRequestExpiresInSeconds, fulfilledTimeStamp);
  // A reply or an expiry arrives as an inbox item, which refreshes this parcel.
  useInboxUpdates(useIsFocused() ? REPLY_POLL_INTERVAL_MS : 0);

  return (
    <PendingCard
      icon="chatbubble-ellipses"
      title={t('pendingCancel.title')}
      status={
        remainingSeconds > 0
          ? t('pendingCancel.timeLeft', {duration: formatDuration(remainingSeconds)})
          : t('pendingCancel.timeUp')
      }>
      <Text variant="caption">
        {keepPhonesUnbroken(t('pendingCancel.message', {phone: formatPhone(parcel.buyerPhone)}))}
      </Text>
    </PendingCard>
  );
}
