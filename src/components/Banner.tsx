import {View} from 'react-native';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

/** A full-width warning strip. */
export function Banner({icon, message}: {icon: IconName; message: string}) {
  useAnnouncement(message);
  return (
    <View role="status" className="min-h-10 flex-row items-center gap-2 bg-warning-tint px-4 py-2">
      <Icon name={icon} size={18} color="warning" />
      <Text variant="caption" weight="bold" color="warning" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
