import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {BarHeader, Button, Notice, PIN_LENGTH, Screen} from '../../../components';
import {useToast} from '../../../context/ToastProvider';
import {signedOut} from '../../../features/auth/authSlice';
import {useAppDispatch} from '../../../hooks/useAppStore';
import {useDeleteAccountMutation} from '../../../services/accountDeletionApi';
import {useSeller} from '../../../services/sellersApi';
import {CodeEntry} from '../../auth/components/CodeEntry';
import {useCodeVerification} from '../../auth/useCodeVerification';

type CodeStepProps = {
  resendInSeconds: number;
  resendCode: () => Promise<{resendInSeconds: number}>;
};

export function CodeStep(props: CodeStepProps) {
  const {t} = useTranslation(['deleteAccount', 'account']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {showToast} = useToast();
  const {data: seller} = useSeller();
  const [deleteAccount] = useDeleteAccountMutation();

  const verification = useCodeVerification({
    ...props,
    // SMS autofill must not delete the account without a press.
    isSubmittedWhenComplete: false,
    async verifyCode(code) {
      await deleteAccount({body: {code}}).unwrap();
      dispatch(signedOut());
      showToast({tone: 'success', message: t('deleted')});
    },
  });
  if (!seller) return null;

  return (
    <Screen
      header={<BarHeader title={t('account:deleteAccount')} onBack={navigation.goBack} />}
      footer={
        <Button
          variant="danger"
          label={t('confirm')}
          isDisabled={verification.code.length < PIN_LENGTH}
          isLoading={verification.isVerifying}
          onPress={verification.submit}
        />
      }>
      <CodeEntry title={t('codeTitle')} phone={seller.phone} verification={verification}>
        <Button variant="text" label={t('keep')} onPress={navigation.goBack} />
      </CodeEntry>
      <Notice tone="warning" title={t('warningTitle')} message={t('finalWarning')} />
    </Screen>
  );
}
