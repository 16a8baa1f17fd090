import type {Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type TextInput} from 'react-native';
import {FieldMessage, PinInput, Text} from '../../../components';
import type {PinChallenge, PinPurpose} from '../../../services/generatedApi';
import type {HandoverForm} from '../useHandoverForm';

type PinSectionProps = {
  purpose: PinPurpose;
  form: HandoverForm;
  challenge?: PinChallenge;
  isDisabled: boolean;
  inputRef: Ref<TextInput>;
};

export function PinSection({purpose, form, challenge, isDisabled, inputRef}: PinSectionProps) {
  const {t} = useTranslation(['handover', 'errors']);
  const attemptsLeft = challenge?.attemptsLeft;
  const hasWrongAttempt =
    !isDisabled && challenge !== undefined && challenge.attemptsLeft < challenge.attemptLimit;
  const isEmpty = form.pin === '';

  return (
    <View className="gap-3">
      <View className="gap-0.5">
        <Text role="heading" variant="heading">
          {t(`pin.title.${purpose}`)}
        </Text>
        <Text color="secondary">
          {t(purpose === 'collection' ? 'pin.buyerInstruction' : 'pin.carrierInstruction')}
        </Text>
      </View>
      <View className="gap-2">
        <PinInput
          ref={inputRef}
          label={t('pin.label')}
          value={form.pin}
          error={
            hasWrongAttempt && isEmpty ? t('errors:codes.pin_wrong', {attemptsLeft}) : undefined
          }
          isDisabled={isDisabled}
          // Disabling the input during a request would close the keypad before a second attempt.
          onChangeText={digits => !form.isSubmitting && form.setPin(digits)}
        />
        {hasWrongAttempt && !isEmpty && (
          <FieldMessage hint={t('pin.attemptsLeft', {attemptsLeft})} />
        )}
      </View>
    </View>
  );
}
