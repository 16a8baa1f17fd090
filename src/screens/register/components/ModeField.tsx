import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChoiceCard, ChoiceGroup, SectionLabel} from '../../../components';
import type {RegistrationForm} from '../useRegistrationForm';

const MODES = [
  {mode: 'carrier', icon: 'bus-outline'},
  {mode: 'self', icon: 'walk-outline'},
] as const;

export function ModeField({form}: {form: RegistrationForm}) {
  const {t} = useTranslation('register');
  return (
    <View className="gap-2">
      <SectionLabel label={t('fields.mode')} />
      <ChoiceGroup label={t('fields.mode')}>
        {MODES.map(({mode, icon}) => (
          <ChoiceCard
            key={mode}
            icon={icon}
            title={t(`modes.${mode}.title`)}
            description={t(`modes.${mode}.description`)}
            isSelected={form.values.mode === mode}
            onPress={() => form.setValue('mode', mode)}
          />
        ))}
      </ChoiceGroup>
    </View>
  );
}
