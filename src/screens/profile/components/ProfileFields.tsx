import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type TextInput} from 'react-native';
import {TextField} from '../../../components';
import type {ProfileForm} from '../useProfileForm';
import {suggestHandle} from '../validation';
import {CityField} from './CityField';

export function ProfileFields({form}: Pick<ProfileForm, 'form'>) {
  const {t} = useTranslation('account');
  const handleInputRef = useRef<TextInput>(null);
  const {values, initialValues} = form;
  const isNewProfile = initialValues.handle === '';
  const isHandleReplaced = !isNewProfile && values.handle !== initialValues.handle;

  function changeDisplayName(displayName: string) {
    const isHandleSuggested = isNewProfile && values.handle === suggestHandle(values.displayName);
    const handle = isHandleSuggested ? suggestHandle(displayName) : values.handle;
    form.setValues({...values, displayName, handle});
  }

  return (
    <View className="gap-4">
      <TextField
        label={t('profile.displayName')}
        placeholder={t('profile.displayNamePlaceholder')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        value={values.displayName}
        error={form.getError('displayName')}
        onChangeText={changeDisplayName}
        onSubmitEditing={() => handleInputRef.current?.focus()}
      />
      <TextField
        ref={handleInputRef}
        label={t('profile.handle')}
        prefix="@"
        placeholder={t('profile.handlePlaceholder')}
        hint={t(isHandleReplaced ? 'profile.handleChangeHint' : 'profile.handleHint')}
        autoCapitalize="none"
        autoCorrect={false}
        value={values.handle}
        error={form.getError('handle')}
        onChangeText={form.handleChange('handle')}
      />
      <CityField
        label={t('profile.city')}
        value={values.city}
        error={form.getError('city')}
        onChange={form.handleChange('city')}
      />
    </View>
  );
}
