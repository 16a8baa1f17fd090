import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChoiceCard, ChoiceGroup, FieldMessage, SectionLabel, TextField} from '../../../components';
import type {HandoverForm} from '../useHandoverForm';
import {MAX_NOTE_LENGTH} from '../validation';

const CONDITIONS = [
  {condition: 'intact', icon: 'shield-checkmark-outline'},
  {condition: 'damaged', icon: 'warning-outline'},
] as const;

export function ConditionFields({form}: {form: HandoverForm}) {
  const {t} = useTranslation('handover');
  return (
    <View className="gap-4">
      <View className="gap-2">
        <SectionLabel label={t('condition.label')} />
        <ChoiceGroup label={t('condition.label')}>
          {CONDITIONS.map(({condition, icon}) => (
            <ChoiceCard
              key={condition}
              icon={icon}
              title={t(`condition.${condition}`)}
              isSelected={form.values.condition === condition}
              isDisabled={form.isSubmitting}
              onPress={() => form.setValue('condition', condition)}
            />
          ))}
        </ChoiceGroup>
        <FieldMessage error={form.getError('condition')} hint={t('condition.hint')} />
      </View>
      {form.values.condition === 'damaged' && (
        <TextField
          multiline
          label={t('condition.noteLabel')}
          placeholder={t('condition.notePlaceholder')}
          characterLimit={MAX_NOTE_LENGTH}
          value={form.values.note}
          error={form.getError('note')}
          readOnly={form.isSubmitting}
          onChangeText={text => form.setValue('note', text)}
        />
      )}
    </View>
  );
}
