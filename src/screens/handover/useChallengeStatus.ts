import {useCountdown} from '../../hooks/useCountdown';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {ChallengeControl} from './useChallenge';

export type ChallengePhase =
  'offline' | 'sending' | 'sent' | 'unsent' | 'limited' | 'failed' | 'locked' | 'expired';

/** What the screen shows of the challenge at this second. */
export function useChallengeStatus({challenge, sendError, isSending}: ChallengeControl) {
  const isOnline = useIsOnline();
  const expiresInSeconds = useCountdown(challenge?.expiresInSeconds, challenge?.receivedAtMs);
  const resendDelay = useCountdown(challenge?.nextSendInSeconds, challenge?.receivedAtMs);
  const refusalDelay = useCountdown(sendError?.retryAfterSeconds, sendError?.receivedAtMs);

  function getPhase(): ChallengePhase {
    if (isSending) return 'sending';
    if (challenge) {
      if (challenge.state === 'sent') return expiresInSeconds > 0 ? 'sent' : 'expired';
      return challenge.state === 'verified' ? 'expired' : challenge.state;
    }
    if (!isOnline) return 'offline';
    if (!sendError) return 'sending';
    return sendError.code === 'pin_limit_reached' ? 'limited' : 'unsent';
  }

  const phase = getPhase();
  return {
    phase,
    /** True when the seller has to request a PIN before the handover can continue. */
    needsPin: phase !== 'offline' && phase !== 'sending' && phase !== 'sent',
    expiresInSeconds,
    nextSendInSeconds: Math.max(resendDelay, refusalDelay),
  };
}

export type ChallengeStatus = ReturnType<typeof useChallengeStatus>;
