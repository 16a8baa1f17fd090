import {useTranslation} from 'react-i18next';
import {Button, Notice} from '../../../components';
import {REGISTRATION_DRAFT_ID} from '../../../features/drafts/registrationDraftSlice';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useDescribeError} from '../../../services/apiErrors';
import {useDraftPhotos} from '../../photos';
import type {RegistrationForm} from '../useRegistrationForm';

export function RegisterFooter({form}: {form: RegistrationForm}) {
  const {t} = useTranslation('register');
  const isOnline = useIsOnline();
  const describeError = useDescribeError();
  const {photoCount, uploadedCount} = useDraftPhotos(REGISTRATION_DRAFT_ID);
  const waitingCount = photoCount - uploadedCount;
  const {formError, isSubmitting} = form;

  function getButtonLabel(): string {
    if (!isSubmitting) return t('submit');
    return waitingCount > 0
      ? t('uploading', {current: uploadedCount + 1, total: photoCount})
      : t('submitting');
  }

  return (
    <>
      {!isOnline && (
        <Notice
          tone="neutral"
          icon="time-outline"
          message={waitingCount > 0 ? t('offlineWithPhotos', {count: waitingCount}) : t('offline')}
        />
      )}
      {isOnline && formError && (
        <Notice
          tone="danger"
          message={
            formError.code === 'network_error'
              ? t('networkError')
              : describeError(formError).message
          }
        />
      )}
      <Button
        label={getButtonLabel()}
        isLoading={isSubmitting}
        isDisabled={!isOnline}
        onPress={() => form.submit()}
      />
    </>
  );
}
