import {Pressable, View} from 'react-native';
import {FieldMessage} from './FieldMessage';
import {Icon} from './Icon';
import {Text} from './Text';

type CheckboxProps = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
};

export function Checkbox({label, isChecked, onChange, error}: CheckboxProps) {
  return (
    <View>
      <Pressable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        className="min-h-11 flex-row gap-3 py-2.5 active:opacity-70">
        <View
          className={`h-6 w-6 items-center justify-center rounded-[7px] ${isChecked ? 'bg-primary' : 'border-2 border-outline bg-card'}`}>
          {isChecked && <Icon name="checkmark" size={18} color="on-fill" />}
        </View>
        <Text className="flex-1 pt-px">{label}</Text>
      </Pressable>
      <FieldMessage error={error} />
    </View>
  );
}
