import {View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';

export function FeatureList({features}: {features: string[]}) {
  return (
    <View className="gap-1.5">
      {features.map(feature => (
        <View key={feature} className="flex-row gap-2">
          <Icon name="checkmark-circle" size={18} color="success" />
          <Text variant="caption" color="foreground" className="flex-1">
            {feature}
          </Text>
        </View>
      ))}
    </View>
  );
}
