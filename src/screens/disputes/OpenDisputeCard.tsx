import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components';
import type {ParcelDetail} from '../../services/generatedApi';
import {formatShortDate} from '../../utils/dates';
import {PendingCard} from '../changes/components/PendingCard';

/** The timeline shows the whole note. */
const NOTE_LINE_COUNT = 3;

export function OpenDisputeCard({parcel}: {parcel: ParcelDetail}) {
  const {t} = useTranslation('disputes');
  const event = parcel.events.filter(({type}) => type === 'dispute_opened').pop();
  if (!event?.data.openedBy) return null;

  return (
    <PendingCard
      icon="flag"
      title={t('card.title')}
      status={`${t(`card.openedBy.${event.data.openedBy}`)} · ${formatShortDate(event.at)}`}>
      {event.data.note ? (
        <View className="rounded-input bg-muted px-3 py-2.5">
          <Text numberOfLines={NOTE_LINE_COUNT}>{event.data.note}</Text>
        </View>
      ) : null}
      <Text variant="caption">{t('card.message')}</Text>
    </PendingCard>
  );
}
