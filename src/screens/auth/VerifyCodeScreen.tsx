import {useTranslation} from 'react-i18next';
import {BarHeader, Button, PIN_LENGTH, Screen} from '../../components';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useLanguage} from '../../hooks/useLanguage';
import type {StackScreenProps} from '../../navigation/types';
import {
  startSession,
  useSendSignInCodeMutation,
  useVerifySignInCodeMutation,
} from '../../services/authApi';
import {CodeEntry} from './components/CodeEntry';
import {useCodeVerification} from './useCodeVerification';

export function VerifyCodeScreen({navigation, route}: StackScreenProps<'VerifyCode'>) {
  const {t} = useTranslation('auth');
  const {phone, resendInSeconds} = route.params;
  const dispatch = useAppDispatch();
  const {language} = useLanguage();
  const [verifySignInCode] = useVerifySignInCodeMutation();
  const [sendSignInCode] = useSendSignInCodeMutation();
  const verification = useCodeVerification({
    resendInSeconds,
    isSubmittedWhenComplete: true,
    verifyCode: async code =>
      dispatch(startSession(await verifySignInCode({body: {phone, code}}).unwrap())),
    resendCode: () => sendSignInCode({body: {phone, language}}).unwrap(),
  });
  const changeNumber = () => navigation.popTo('SignIn');

  return (
    <Screen
      header={<BarHeader title={t('verify.header')} onBack={changeNumber} />}
      footer={
        <Button
          label={t('verify.submit')}
          isDisabled={verification.code.length < PIN_LENGTH}
          isLoading={verification.isVerifying}
          onPress={verification.submit}
        />
      }>
      <CodeEntry title={t('verify.title')} phone={phone} verification={verification}>
        <Button variant="text" label={t('verify.changeNumber')} onPress={changeNumber} />
      </CodeEntry>
    </Screen>
  );
}
