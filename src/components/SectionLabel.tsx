import {View} from 'react-native';
import {Text} from './Text';

type SectionLabelProps = {label: string; trailingText?: string; className?: string};

export function SectionLabel({label, trailingText, className = ''}: SectionLabelProps) {
  return (
    <View className={`flex-row items-center gap-3 ${className}`}>
      <Text variant="label" className="flex-1">
        {label}
      </Text>
      {trailingText ? <Text variant="caption">{trailingText}</Text> : null}
    </View>
  );
}
