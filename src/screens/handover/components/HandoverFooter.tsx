import {useTranslation} from 'react-i18next';
import {Button, FieldMessage, PIN_LENGTH} from '../../../components';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useDescribeError} from '../../../services/apiErrors';
import type {PinPurpose} from '../../../services/generatedApi';
import {useDraftPhotos} from '../../photos';
import type {ChallengeControl} from '../useChallenge';
import type {ChallengeStatus} from '../useChallengeStatus';
import type {HandoverForm} from '../useHandoverForm';

type FooterProps = {form: HandoverForm; control: ChallengeControl; status: ChallengeStatus};

function RequestPinButton({form, control, status}: FooterProps) {
  const {t} = useTranslation(['handover', 'common']);
  const isOnline = useIsOnline();
  const {phase, nextSendInSeconds} = status;

  function getLabel(): string {
    if (phase !== 'locked' && phase !== 'expired') return t('common:retry');
    return t(control.challenge?.resendsLeft ? 'resendPin' : 'sendNewPin');
  }

  return (
    <Button
      icon="refresh"
      label={getLabel()}
      isDisabled={!isOnline || nextSendInSeconds > 0}
      onPress={form.requestNewPin}
    />
  );
}

/** The one primary action: confirming the PIN, or requesting one when there is none to confirm. */
export function HandoverFooter({purpose, ...props}: FooterProps & {purpose: PinPurpose}) {
  const {form, status} = props;
  const {t} = useTranslation('handover');
  const isOnline = useIsOnline();
  const describeError = useDescribeError();
  const {photoCount, uploadedCount} = useDraftPhotos(form.draftId);
  const waitingCount = photoCount - uploadedCount;
  if (status.needsPin && !form.isSubmitting) return <RequestPinButton {...props} />;

  function getLabel(): string {
    if (!form.isSubmitting) return t(`confirm.${purpose}`);
    return waitingCount > 0
      ? t('uploading', {current: uploadedCount + 1, total: photoCount})
      : t('confirming');
  }

  function renderMessage() {
    if (!isOnline) {
      const hint = waitingCount > 0 ? t('offlineWithPhotos', {count: waitingCount}) : t('offline');
      return <FieldMessage hint={hint} />;
    }
    if (!form.formError) return null;
    const isNetworkError = form.formError.code === 'network_error';
    const error = isNetworkError ? t('networkError') : describeError(form.formError).message;
    return <FieldMessage error={error} />;
  }

  return (
    <>
      {renderMessage()}
      <Button
        label={getLabel()}
        isLoading={form.isSubmitting}
        isDisabled={!isOnline || status.phase !== 'sent' || form.pin.length < PIN_LENGTH}
        onPress={() => void form.submit()}
      />
    </>
  );
}
