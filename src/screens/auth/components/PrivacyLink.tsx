import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Text} from '../../../components';
import {useOpenPrivacyNotice} from '../../../hooks/useOpenPrivacyNotice';

export function PrivacyLink() {
  const {t} = useTranslation('auth');
  const openPrivacyNotice = useOpenPrivacyNotice();
  return (
    <Pressable
      role="link"
      onPress={openPrivacyNotice}
      className="-mb-2 min-h-11 justify-center active:opacity-70">
      <Text variant="small" className="text-center">
        {t('privacyPrefix')}{' '}
        <Text variant="small" weight="bold" color="accent">
          {t('privacyLink')}
        </Text>
        .
      </Text>
    </Pressable>
  );
}
