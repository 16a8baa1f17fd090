import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Screen, Text} from '../../components';
import {useAppDispatch} from '../../hooks/useAppStore';
import {endSession} from '../../services/authApi';
import {BrandHeader} from '../auth/components/BrandHeader';
import {ProfileFields} from './components/ProfileFields';
import {ProfileFooter} from './components/ProfileFooter';
import {ProfileSaved} from './components/ProfileSaved';
import {useProfileForm} from './useProfileForm';

export function ProfileSetupScreen({onFinish}: {onFinish: () => void}) {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const profileForm = useProfileForm();
  const {form, savedSeller} = profileForm;

  if (savedSeller) {
    return (
      <ProfileSaved seller={savedSeller} title={t('profile.createdTitle')} onFinish={onFinish} />
    );
  }
  return (
    <Screen
      scrollRef={profileForm.scrollRef}
      header={<BrandHeader />}
      footer={<ProfileFooter {...profileForm} />}>
      <View className="my-3 gap-2">
        <Text role="heading" variant="title">
          {t('profile.setupTitle')}
        </Text>
        <Text color="secondary">{t('profile.setupMessage')}</Text>
      </View>
      <ProfileFields form={form} />
      <Button
        variant="text"
        className="mt-auto"
        label={t('signOut.action')}
        onPress={() => dispatch(endSession())}
      />
    </Screen>
  );
}
