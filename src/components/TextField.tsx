import {useState, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useColors} from '../theme';
import {getFieldBorderClass} from './fieldBorder';
import {FieldMessage} from './FieldMessage';
import {SectionLabel} from './SectionLabel';
import {Text} from './Text';

export type TextFieldProps = Omit<TextInputProps, 'value'> & {
  label: string;
  value: string;
  prefix?: string;
  hint?: string;
  error?: string;
  /** Shows a character counter. Longer text is kept, so that validation can name the cause. */
  characterLimit?: number;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  value,
  prefix,
  hint,
  error,
  characterLimit,
  trailing,
  className = '',
  multiline,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = getFieldBorderClass({isActive: isFocused, hasError: Boolean(error)});
  const counter = characterLimit
    ? t('countOf', {current: value.length, total: characterLimit})
    : undefined;
  return (
    <View className={`gap-2 ${className}`}>
      <SectionLabel label={label} trailingText={counter} />
      <View className={`flex-row items-center rounded-input bg-card ${borderClass}`}>
        {prefix ? (
          <Text variant="control" weight="semibold" color="secondary" className="pl-3.5">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          multiline={multiline}
          textAlignVertical={multiline ? 'top' : 'center'}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 py-3 pr-3.5 text-[1rem] text-foreground outline-0 ${value ? 'font-semibold' : 'font-medium'} ${prefix ? 'pl-2' : 'pl-3.5'} ${multiline ? 'min-h-24' : 'min-h-[50px]'}`}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
