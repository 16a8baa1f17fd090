import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useColors} from '../theme';
import {ClearButton} from './ClearButton';
import {getFieldBorderClass} from './fieldBorder';
import {Icon} from './Icon';

type SearchFieldProps = TextInputProps & {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({
  label,
  value,
  onChangeText,
  className = '',
  ...inputProps
}: SearchFieldProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`flex-row items-center rounded-input bg-card ${getFieldBorderClass({isActive: isFocused})} ${className}`}>
      <View className="pl-3">
        <Icon name="search-outline" color="secondary" />
      </View>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.accent}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 min-w-0 flex-1 px-2 py-0 font-medium text-[0.9375rem] text-foreground outline-0"
        {...inputProps}
      />
      {value !== '' && <ClearButton label={t('clear')} onPress={() => onChangeText('')} />}
    </View>
  );
}
