import {useState, type Ref} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {getFieldBorderClass} from './fieldBorder';
import {FieldMessage} from './FieldMessage';
import {Text} from './Text';

export const PIN_LENGTH = 6;

const DIGIT_INDEXES = Array.from({length: PIN_LENGTH}, (_value, index) => index);

type PinInputProps = {
  label: string;
  value: string;
  onChangeText: (digits: string) => void;
  error?: string;
  /** For sign-in only: a handover PIN never arrives on the seller's phone. */
  hasSmsAutofill?: boolean;
  isDisabled?: boolean;
  autoFocus?: boolean;

  ref?: Ref<TextInput>;
};

/** A pasted SMS also holds the parcel code's digits, so a run of exactly six digits wins. */
function extractDigits(text: string): string {
  return /\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, PIN_LENGTH);
}

export function PinInput({
  label,
  value,
  onChangeText,
  error,
  hasSmsAutofill = false,
  isDisabled = false,
  autoFocus,
  ref,
}: PinInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused && !isDisabled ? Math.min(value.length, PIN_LENGTH - 1) : undefined;
  return (
    <View className="gap-2">
      <View>
        <View aria-hidden className={`flex-row gap-2 ${isDisabled ? 'opacity-50' : ''}`}>
          {DIGIT_INDEXES.map(index => (
            <View
              key={index}
              className={`min-h-[60px] flex-1 basis-0 rounded-input bg-card ${index === PIN_LENGTH / 2 ? 'ml-2' : ''} items-center justify-center ${getFieldBorderClass({isActive: index === activeIndex, hasError: Boolean(error)})}`}>
              {index === activeIndex && index === value.length ? (
                <View className="h-6 w-0.5 rounded-full bg-accent" />
              ) : (
                <Text variant="title">{value[index]}</Text>
              )}
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={text => onChangeText(extractDigits(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          selection={{start: value.length, end: value.length}}
          keyboardType="number-pad"
          autoComplete={hasSmsAutofill ? 'sms-otp' : 'off'}
          textContentType={hasSmsAutofill ? 'oneTimeCode' : 'none'}
          autoFocus={autoFocus}
          readOnly={isDisabled}
          caretHidden
          style={styles.input}
        />
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS sends no touches to a view with an opacity below 0.01, which would disable the paste menu.
  input: {position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: 'transparent'},
});
