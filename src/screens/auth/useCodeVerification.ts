import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PIN_LENGTH} from '../../components';
import {useToast} from '../../context/ToastProvider';
import {useCountdown} from '../../hooks/useCountdown';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import {toApiError, type ApiError} from '../../services/apiErrors';

interface CodeVerificationOptions {
  resendInSeconds: number;
  isSubmittedWhenComplete: boolean;
  verifyCode: (code: string) => Promise<void>;
  resendCode: () => Promise<{resendInSeconds: number}>;
}

/** Returns the seconds left, and a function that restarts the countdown. */
function useRestartableCountdown(initialSeconds: number) {
  const [timer, setTimer] = useState(() => ({seconds: initialSeconds, startedAt: Date.now()}));
  const restart = (seconds: number) => setTimer({seconds, startedAt: Date.now()});
  return [useCountdown(timer.seconds, timer.startedAt), restart] as const;
}

/** The state of an SMS code's entry, for sign-in and for account deletion. */
export function useCodeVerification({
  resendInSeconds,
  isSubmittedWhenComplete,
  verifyCode,
  resendCode,
}: CodeVerificationOptions) {
  const {t} = useTranslation('auth');
  const {showToast} = useToast();
  const [isVerifying, setIsVerifying] = useState(false);
  const [isResending, setIsResending] = useState(false);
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
    setIsVerifying(true);
    try {
      await verifyCode(digits);
    } catch (rejection) {
      recordFailure(rejection, 'verify');
    }
    setIsVerifying(false);
  });

  const resend = useSingleFlight(async () => {
    setFailure(undefined);
    setIsResending(true);
    try {
      const response = await resendCode();
      restartResendTimer(response.resendInSeconds);
      setCode('');
      showToast({message: t('verify.resent')});
    } catch (rejection) {
      recordFailure(rejection, 'resend');
    }
    setIsResending(false);
  });

  function changeCode(digits: string) {
    setCode(digits);
    setFailure(undefined);
    if (isSubmittedWhenComplete && digits.length === PIN_LENGTH && digits !== code) verify(digits);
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
