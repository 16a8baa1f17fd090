import {View} from 'react-native';
import type {IconName} from './Icon';
import {IconBox} from './IconBox';
import {Text} from './Text';
import {useWindowSize} from './useWindowSize';

type StepHeadingProps = {icon: IconName; title: string; message: string};

/** Introduces a screen that asks for one value. */
export function StepHeading({icon, title, message}: StepHeadingProps) {
  const {isShort} = useWindowSize();
  return (
    <View className="gap-4 py-2">
      {!isShort && <IconBox icon={icon} size={56} />}
      <View className="gap-1">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="secondary">{message}</Text>
      </View>
    </View>
  );
}
