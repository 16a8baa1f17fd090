import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Notice, PinInput, StepHeading, Text} from '../../../components';
import {useDescribeError} from '../../../services/apiErrors';
import {formatDuration} from '../../../utils/duration';
import {formatPhone, keepPhonesUnbroken} from '../../../utils/phone';
import {ErrorNotice} from '../../errors/ErrorNotice';
import type {useCodeVerification} from '../useCodeVerification';

type CodeEntryProps = {
  title: string;
  phone: string;
  verification: ReturnType<typeof useCodeVerification>;
  /** A text button, shown beside the resend button. */
  children: ReactNode;
};

export function CodeEntry({title, phone, verification, children}: CodeEntryProps) {
  const {t} = useTranslation(['auth', 'errors']);
  const describeError = useDescribeError();
  const {code, error, resendSeconds, lockSeconds} = verification;
  const isLocked = lockSeconds > 0;
  const isCodeError = error?.field === 'code';

  return (
    <>
      <StepHeading
        icon="chatbubble-ellipses"
        title={title}
        message={keepPhonesUnbroken(t('verify.sentTo', {phone: formatPhone(phone)}))}
      />
      <PinInput
        autoFocus
        hasSmsAutofill
        label={t('verify.label')}
        value={code}
        error={isCodeError ? describeError(error).message : undefined}
        isDisabled={isLocked}
        onChangeText={verification.changeCode}
      />
      {isLocked && (
        <Notice
          tone="danger"
          icon="lock-closed"
          title={t('verify.lockedTitle')}
          message={t('errors:codes.code_locked', {wait: formatDuration(lockSeconds)})}
        />
      )}
      {!isCodeError && <ErrorNotice error={error} onRetry={verification.retry} />}
      <View className="flex-row flex-wrap items-center justify-between gap-x-4">
        {!isLocked && resendSeconds > 0 && (
          <Text color="secondary" className="py-3">
            {t('verify.resendIn', {wait: formatDuration(resendSeconds)})}
          </Text>
        )}
        {!isLocked && resendSeconds === 0 && (
          <Button
            variant="text"
            icon="refresh"
            label={t('verify.resend')}
            isLoading={verification.isResending}
            onPress={verification.resend}
          />
        )}
        {children}
      </View>
    </>
  );
}
