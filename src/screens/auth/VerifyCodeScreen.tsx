import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BarHeader, Button, Notice, PIN_LENGTH, PinInput, Screen, Text} from '../../components';
import {useToast} from '../../context/ToastProvider';
import type {StackScreenProps} from '../../navigation/types';
import {useDescribeError} from '../../services/apiErrors';
import {formatDuration} from '../../utils/duration';
import {formatPhone} from '../../utils/phone';
import {ErrorNotice} from '../errors/ErrorNotice';
import {useCodeVerification} from './useCodeVerification';

export function VerifyCodeScreen({navigation, route}: StackScreenProps<'VerifyCode'>) {
  const {t} = useTranslation(['auth', 'errors']);
  const {showToast} = useToast();
  const describeError = useDescribeError();
  const verification = useCodeVerification(route.params, () =>
    showToast({message: t('verify.resent')}),
  );
  const {code, error, resendSeconds, lockSeconds} = verification;
  const isLocked = lockSeconds > 0;
  const isCodeError = error?.field === 'code';
  const changeNumber = () => navigation.popTo('SignIn');

  return (
    <Screen
      header={<BarHeader title={t('verify.header')} onBack={changeNumber} />}
      footer={
        <Button
          label={t('verify.submit')}
          isDisabled={code.length < PIN_LENGTH}
          isLoading={verification.isVerifying}
          onPress={verification.submit}
        />
      }>
      <View className="mb-2 mt-3 gap-2">
        <Text role="heading" variant="title">
          {t('verify.title')}
        </Text>
        <Text color="secondary">
          {t('verify.sentTo', {phone: formatPhone(route.params.phone).replaceAll(' ', '\u00a0')})}
        </Text>
      </View>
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
        <Button variant="text" label={t('verify.changeNumber')} onPress={changeNumber} />
      </View>
    </Screen>
  );
}
