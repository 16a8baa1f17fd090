import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Icon, Text} from '../../../components';
import type {ParcelDetail} from '../../../services/generatedApi';
import {formatTime} from '../../../utils/dates';
import {describeEventFacts} from './eventFacts';
import type {EventGroup} from './groupEvents';

export function WrongPinAttempts({attempts, parcel}: {attempts: EventGroup; parcel: ParcelDetail}) {
  const {t} = useTranslation('detail');
  const [isExpanded, setIsExpanded] = useState(false);
  const label = t(isExpanded ? 'hideAttempts' : 'showAttempts');
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="-my-3 min-h-11 flex-row items-center gap-1 active:opacity-70">
        <Text variant="caption" weight="semibold" color="accent" className="shrink">
          {label}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color="accent" />
      </Pressable>
      {isExpanded && (
        <View className="mt-3 gap-2 rounded-input bg-muted p-3">
          {attempts.map(attempt => (
            <View key={attempt.id} className="flex-row gap-2">
              <Text variant="caption" color="foreground" className="flex-1">
                {describeEventFacts(attempt, parcel)}
              </Text>
              <Text variant="caption">{formatTime(attempt.at)}</Text>
            </View>
          ))}
        </View>
      )}
    </>
  );
}
