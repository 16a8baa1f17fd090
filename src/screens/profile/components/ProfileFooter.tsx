import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import {ErrorNotice} from '../../errors/ErrorNotice';
import type {ProfileForm} from '../useProfileForm';

export function ProfileFooter({form, submit}: ProfileForm) {
  const {t} = useTranslation('account');
  return (
    <>
      <ErrorNotice error={form.formError} />
      <Button label={t('profile.save')} isLoading={form.isSubmitting} onPress={submit} />
    </>
  );
}
