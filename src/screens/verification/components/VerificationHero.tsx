import {View} from 'react-native';
import {IconBox, Text, type IconName} from '../../../components';
import type {Tone} from '../../../theme';

type VerificationHeroProps = {icon: IconName; tone: Tone; title: string; message: string};

export function VerificationHero({icon, tone, title, message}: VerificationHeroProps) {
  return (
    <View className="items-center gap-2 px-2 pb-2 pt-4">
      <IconBox isRound icon={icon} tone={tone} size={96} />
      <Text role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text color="secondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}
