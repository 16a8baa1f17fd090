import {View} from 'react-native';
import {TONES, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

type StatusHeadingProps = {icon: IconName; tone: Tone; title: string; message: string};

/** Leads a screen that shows one state of a process, such as a payment. Announces `title`. */
export function StatusHeading({icon, tone, title, message}: StatusHeadingProps) {
  useAnnouncement(title);
  return (
    <View className="items-center gap-2 px-2 pb-2 pt-3">
      <View className={`mb-2 rounded-full p-4 ${TONES[tone].tintClass}`}>
        <View
          className={`h-20 w-20 items-center justify-center rounded-full ${TONES[tone].fillClass}`}>
          <Icon name={icon} size={44} color="on-fill" />
        </View>
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="secondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}
