import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {ClearButton} from './ClearButton';
import {getFieldBorderClass} from './fieldBorder';
import {FieldMessage} from './FieldMessage';
import {Icon, type IconName} from './Icon';
import {SectionLabel} from './SectionLabel';
import {Text} from './Text';

export type SelectFieldProps = {
  label: string;
  value: string | null | undefined;
  placeholder: string;
  onPress: () => void;
  /** Shows a clear button while the field has a value. */
  onClear?: () => void;
  icon?: IconName;
  hint?: string;
  error?: string;
  className?: string;
};

export function SelectField({
  label,
  value,
  placeholder,
  onPress,
  onClear,
  icon = 'chevron-down',
  hint,
  error,
  className = '',
}: SelectFieldProps) {
  const {t} = useTranslation();
  const canClear = onClear && Boolean(value);
  return (
    <View className={`gap-2 ${className}`}>
      <SectionLabel label={label} />
      <View
        className={`flex-row items-center rounded-input bg-card ${getFieldBorderClass({hasError: Boolean(error)})}`}>
        <Pressable
          role="button"
          aria-label={`${label}, ${value || placeholder}`}
          onPress={() => onPress()}
          className="min-h-[50px] flex-1 flex-row items-center gap-2 px-3.5 py-2 active:opacity-70">
          <Text
            variant="control"
            weight={value ? 'semibold' : 'medium'}
            color={value ? 'foreground' : 'secondary'}
            className="flex-1">
            {value || placeholder}
          </Text>
          {!canClear && <Icon name={icon} size={18} />}
        </Pressable>
        {canClear && <ClearButton label={`${t('clear')}: ${label}`} onPress={onClear} />}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
