import {View} from 'react-native';
import {getInitials} from '../utils/initials';
import {Text} from './Text';

export function Avatar({name, isLarge = false}: {name: string; isLarge?: boolean}) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center bg-accent-tint ${isLarge ? 'h-16 w-16 rounded-card' : 'h-11 w-11 rounded-input'}`}>
      <Text
        variant={isLarge ? 'heading' : 'body'}
        weight="extrabold"
        color="accent"
        maxFontSizeMultiplier={1.3}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
