import {View} from 'react-native';
import {Text} from './Text';

/** When `label` and `value` do not fit on one line, `value` moves to the next line whole. */
export function KeyValueRow({label, value}: {label: string; value: string}) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 px-4 py-3">
      <Text color="secondary" className="shrink">
        {label}
      </Text>
      <Text weight="bold" className="shrink">
        {value}
      </Text>
    </View>
  );
}
