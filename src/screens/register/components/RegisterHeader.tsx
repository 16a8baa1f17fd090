import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {BarHeader, Text} from '../../../components';
import {selectHasRegistrationDraft} from '../../../features/drafts/registrationDraftSlice';
import {useAppSelector} from '../../../hooks/useAppStore';

export function RegisterHeader() {
  const {t} = useTranslation('register');
  const navigation = useNavigation();
  const hasDraft = useAppSelector(selectHasRegistrationDraft);
  return (
    <BarHeader
      title={t('title')}
      onClose={navigation.goBack}
      trailing={
        hasDraft && (
          <Text variant="caption" weight="semibold" className="max-w-[40%] text-right">
            {t('draftSaved')}
          </Text>
        )
      }
    />
  );
}
