import {useState} from 'react';
import {PIN_LENGTH} from '../../components';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useCountdown} from '../../hooks/useCountdown';
import {useLanguage} from '../../hooks/useLanguage';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import type {RootStackParamList} from '../../navigation/types';
import {toApiError, type ApiError} from '../../services/apiErrors';
import {
  startSession,
  useSendSignInCodeMutation,
  useVerifySignInCodeMutation,
} from '../../services/authApi';

/** Returns the seconds left, and a function that restarts the countdown. */
function useRestartableCountdown(initialSeconds: number) {
  const [timer, setTimer] = useState(() => ({seconds: initialSeconds, startedAt: Date.now()}));
  const restart = (seconds: number) => setTimer({seconds, startedAt: Date.now()});
  return [useCountdown(timer.seconds, timer.startedAt), restart] as const;
}

export function useCodeVerification(
  {phone, resendInSeconds}: RootStackParamList['VerifyCode'],
  onResent: () => void,
) {
  const dispatch = useAppDispatch();
  const {language} = useLanguage();
  const [verifyCode, {isLoading: isVerifying}] = useVerifySignInCodeMutation();
  const [sendCode, {isLoading: isResending}] = useSendSignInCodeMutation();
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<{error: ApiError; request: 'verify' | 'resend'}>();
  const [resendSeconds, restartResendTimer] = useRestartableCountdown(resendInSeconds);
  const [lockSeconds, restartLockTimer] = useRestartableCountdown(0);

  function recordFailure(rejection: unknown, request: 'verify' | 'resend') {
    const error = toApiError(rejection);
    // The digits stay after a network error, so that a retry needs no typing.
    if (error.field === 'code' || error.code === 'code_locked') setCode('');
    if (error.code === 'code_locked') restartLockTimer(error.retryAfterSeconds ?? 0);
    else setFailure({error, request});
  }

  const verify = useSingleFlight(async (digits: string) => {
    setFailure(undefined);
    try {
      await dispatch(startSession(await verifyCode({body: {phone, code: digits}}).unwrap()));
    } catch (rejection) {
      recordFailure(rejection, 'verify');
    }
  });

  const resend = useSingleFlight(async () => {
    setFailure(undefined);
    try {
      const response = await sendCode({body: {phone, language}}).unwrap();
      restartResendTimer(response.resendInSeconds);
      setCode('');
      onResent();
    } catch (rejection) {
      recordFailure(rejection, 'resend');
    }
  });

  function changeCode(digits: string) {
    setCode(digits);
    setFailure(undefined);
    if (digits.length === PIN_LENGTH && digits !== code) verify(digits);
  }

  const submit = () => verify(code);
  return {
    code,
    changeCode,
    submit,
    resend,
    retry: failure?.request === 'resend' ? resend : submit,
    error: failure?.error,
    isVerifying,
    isResending,
    resendSeconds,
    lockSeconds,
  };
}
