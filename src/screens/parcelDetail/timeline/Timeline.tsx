import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, SectionLabel, Text} from '../../../components';
import type {ParcelDetail, ParcelEvent} from '../../../services/generatedApi';
import {formatRelativeDay, toIsoDate} from '../../../utils/dates';
import {keepPhonesUnbroken} from '../../../utils/phone';
import {PhotoStrip} from '../components/PhotoStrip';
import {getEventAppearance} from './eventAppearance';
import {describeEventFacts} from './eventFacts';
import {getEventTitle} from './eventTitle';
import {groupEvents} from './groupEvents';
import {TimelineRow} from './TimelineRow';
import {WrongPinAttempts} from './WrongPinAttempts';

function EventBody({event, parcel}: {event: ParcelEvent; parcel: ParcelDetail}) {
  const facts = describeEventFacts(event, parcel);
  return (
    <>
      {facts !== '' && <Text variant="caption">{keepPhonesUnbroken(facts)}</Text>}
      {event.data.note ? (
        <View className="mt-2 rounded-input bg-muted px-3 py-2.5">
          <Text variant="caption" color="foreground">
            {event.data.note}
          </Text>
        </View>
      ) : null}
      {event.photoKeys.length > 0 && (
        <View className="mt-2">
          <PhotoStrip photoKeys={event.photoKeys} sizeClass="h-12 w-12" />
        </View>
      )}
    </>
  );
}

export function Timeline({parcel}: {parcel: ParcelDetail}) {
  const {t} = useTranslation('detail');
  const groups = groupEvents(parcel.events);
  const days = groups.map(([event]) => toIsoDate(event.at));
  return (
    <View className="mt-1 gap-2">
      <SectionLabel label={t('history')} className="px-1" />
      <Card role="list" aria-label={t('history')} className="pb-0">
        {groups.map((group, index) => {
          const [event] = group;
          const isFolded = group.length > 1;
          return (
            <TimelineRow
              key={event.id}
              {...getEventAppearance(event)}
              title={
                isFolded ? t('wrongPins', {total: group.length}) : getEventTitle(event.type, parcel)
              }
              at={event.at}
              dayLabel={days[index] === days[index - 1] ? undefined : formatRelativeDay(event.at)}
              hasConnector={days[index] === days[index + 1]}>
              {isFolded ? (
                <WrongPinAttempts attempts={group} parcel={parcel} />
              ) : (
                <EventBody event={event} parcel={parcel} />
              )}
            </TimelineRow>
          );
        })}
      </Card>
    </View>
  );
}
