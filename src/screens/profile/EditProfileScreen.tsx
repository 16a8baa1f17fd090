import {usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BarHeader, ConfirmSheet, Screen} from '../../components';
import type {StackScreenProps} from '../../navigation/types';
import {ProfileFields} from './components/ProfileFields';
import {ProfileFooter} from './components/ProfileFooter';
import {ProfileSaved} from './components/ProfileSaved';
import {useProfileForm} from './useProfileForm';

export function EditProfileScreen({navigation}: StackScreenProps<'EditProfile'>) {
  const {t} = useTranslation('account');
  const profileForm = useProfileForm();
  const {form, savedSeller} = profileForm;
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(form.dirty && !savedSeller, ({data}) => setBlockedAction(data.action));

  if (savedSeller) {
    return (
      <ProfileSaved
        seller={savedSeller}
        title={t('profile.updatedTitle')}
        onFinish={() => navigation.popTo('Tabs', {screen: 'Parcels'})}
      />
    );
  }
  return (
    <Screen
      scrollRef={profileForm.scrollRef}
      header={<BarHeader title={t('profile.editTitle')} onBack={navigation.goBack} />}
      footer={<ProfileFooter {...profileForm} />}>
      <ProfileFields form={form} />
      {blockedAction && (
        <ConfirmSheet
          isDestructive
          title={t('profile.discardTitle')}
          message={t('profile.discardMessage')}
          confirmLabel={t('profile.discard')}
          cancelLabel={t('profile.keepEditing')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(undefined)}
        />
      )}
    </Screen>
  );
}
