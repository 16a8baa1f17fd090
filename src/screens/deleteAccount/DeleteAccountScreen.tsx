import {useState} from 'react';
import {useLanguage} from '../../hooks/useLanguage';
import {useSendDeletionCodeMutation} from '../../services/accountDeletionApi';
import {CodeStep} from './components/CodeStep';
import {ConsequencesStep} from './components/ConsequencesStep';

export function DeleteAccountScreen() {
  const {language} = useLanguage();
  const [sendDeletionCode, {isLoading, error}] = useSendDeletionCodeMutation();
  const [resendInSeconds, setResendInSeconds] = useState<number>();
  const sendCode = () => sendDeletionCode({body: {language}});

  async function startConfirmation() {
    setResendInSeconds((await sendCode()).data?.resendInSeconds);
  }

  return resendInSeconds === undefined ? (
    <ConsequencesStep isSending={isLoading} error={error} onSendCode={startConfirmation} />
  ) : (
    <CodeStep resendInSeconds={resendInSeconds} resendCode={() => sendCode().unwrap()} />
  );
}
