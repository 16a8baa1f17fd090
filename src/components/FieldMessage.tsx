import {View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

/** Shows and announces `error`; shows `hint` when there is no error. */
export function FieldMessage({error, hint}: {error?: string; hint?: string}) {
  useAnnouncement(error);
  if (error) {
    return (
      <View className="flex-row gap-1.5">
        <View className="pt-px">
          <Icon name="alert-circle" size={16} color="danger" />
        </View>
        <Text role="alert" variant="caption" weight="semibold" color="danger" className="flex-1">
          {error}
        </Text>
      </View>
    );
  }
  return hint ? <Text variant="caption">{hint}</Text> : null;
}
