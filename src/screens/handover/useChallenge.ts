import {useEffect, useEffectEvent, useState} from 'react';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import {toApiError, type ApiError} from '../../services/apiErrors';
import type {ParcelDetail, PinChallenge, PinPurpose} from '../../services/generatedApi';
import {useResendPinMutation, useSendPinMutation} from '../../services/handoverApi';
import {getRecipientPhone} from './purposes';

const POLL_INTERVAL_MS = 2000;

/** `receivedAtMs` is the start of the durations in the response. */
type Timed<Value> = Value & {receivedAtMs: number};

/** Starts or resumes the parcel's challenge as soon as there is a recipient and a connection. */
export function useChallenge(parcel: ParcelDetail, purpose: PinPurpose) {
  const isOnline = useIsOnline();
  const [sendPin] = useSendPinMutation();
  const [resendPin] = useResendPinMutation();
  const [challenge, setChallenge] = useState<Timed<PinChallenge>>();
  const [sendError, setSendError] = useState<Timed<ApiError>>();
  const [isSending, setIsSending] = useState(false);

  // A newly typed carrier phone is in the challenge before it is in the cached parcel.
  const recipientPhone = challenge?.recipientPhone ?? getRecipientPhone(parcel, purpose);

  function fetchChallenge(carrierPhone?: string): Promise<PinChallenge> {
    return sendPin({id: parcel.id, pinRequest: {purpose, carrierPhone}}).unwrap();
  }

  async function storeResponse(request: Promise<PinChallenge>) {
    setSendError(undefined);
    try {
      setChallenge({...(await request), receivedAtMs: Date.now()});
    } catch (error) {
      setSendError({...toApiError(error), receivedAtMs: Date.now()});
    }
  }

  async function replacePin({challengeId, resendCount}: PinChallenge): Promise<PinChallenge> {
    const pinResendRequest = {challengeId, resendNumber: resendCount + 1};
    try {
      return await resendPin({id: parcel.id, pinResendRequest}).unwrap();
    } catch (error) {
      if (toApiError(error).code !== 'pin_not_active') throw error;
      return fetchChallenge();
    }
  }

  /** Sends the first PIN, retries a failed one, resends, or restarts after the last resend. */
  const requestPin = useSingleFlight(async (carrierPhone?: string) => {
    const isResend = challenge && challenge.state !== 'failed' && challenge.resendsLeft > 0;
    setIsSending(true);
    await storeResponse(isResend ? replacePin(challenge) : fetchChallenge(carrierPhone));
    setIsSending(false);
  });

  /** Applies the error of a confirmation, and fetches new durations if the PIN is unusable. */
  function applyRefusal({code, attemptsLeft = 0}: ApiError) {
    if (!challenge) return;
    if (code === 'pin_wrong') return setChallenge({...challenge, attemptsLeft});
    setChallenge({...challenge, state: code === 'pin_locked' ? 'locked' : 'expired'});
    void storeResponse(fetchChallenge());
  }

  const startChallenge = useEffectEvent(() => void requestPin());
  const shouldStart = isOnline && recipientPhone !== null && !challenge;
  useEffect(() => {
    if (shouldStart) startChallenge();
  }, [shouldStart]);

  // An earlier request is still waiting for the gateway, or its server process was killed.
  const pollChallenge = useEffectEvent(() => void storeResponse(fetchChallenge()));
  useEffect(() => {
    if (!isOnline || challenge?.state !== 'sending') return undefined;
    const timer = setTimeout(pollChallenge, POLL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [challenge, isOnline, sendError]);

  return {recipientPhone, challenge, sendError, isSending, requestPin, applyRefusal};
}

export type ChallengeControl = ReturnType<typeof useChallenge>;
