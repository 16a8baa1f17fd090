import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {formatPhone, normalizePhone} from '../utils/phone';
import {Chip} from './Chip';
import {TextField, type TextFieldProps} from './TextField';

export type PhoneSuggestion = {phone: string; label?: string | null};

export type PhoneFieldProps = TextFieldProps & {
  onChangeText: (text: string) => void;
  /** Contacts that match `value`. Pressing one passes its formatted number to `onChangeText`. */
  suggestions?: PhoneSuggestion[];
  onSelectSuggestion?: (suggestion: PhoneSuggestion) => void;
};

/** Groups a complete number, so that a wrong digit is easy to see. Other text stays as typed. */
function getDisplayText({value, prefix}: Pick<TextFieldProps, 'value' | 'prefix'>): string {
  const phone = normalizePhone(value);
  if (!phone) return value;
  // A country code prefix replaces the leading zero.
  return formatPhone(phone).slice(prefix ? 1 : 0);
}

export function PhoneField({
  suggestions = [],
  onSelectSuggestion,
  className = '',
  ...fieldProps
}: PhoneFieldProps) {
  const {t} = useTranslation();

  function selectSuggestion(suggestion: PhoneSuggestion) {
    fieldProps.onChangeText(formatPhone(suggestion.phone));
    onSelectSuggestion?.(suggestion);
  }

  return (
    <View className={`gap-1 ${className}`}>
      <TextField
        keyboardType="phone-pad"
        autoCorrect={false}
        {...fieldProps}
        value={getDisplayText(fieldProps)}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          role="group"
          aria-label={t('recentContacts')}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          className="-mx-4"
          contentContainerClassName="gap-2 px-4">
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion.phone}
              icon="time-outline"
              label={formatPhone(suggestion.phone)}
              detail={suggestion.label ?? undefined}
              onPress={() => selectSuggestion(suggestion)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
