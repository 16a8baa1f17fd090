import {useRef} from 'react';
import {v4 as createUuid} from 'uuid';
import {usePersistor} from '../../context/PersistorProvider';
import {
  attemptStarted,
  getHandoverDraftId,
  selectHandoverDraft,
  type HandoverValues,
} from '../../features/drafts/handoverDraftsSlice';
import {useAppStore} from '../../hooks/useAppStore';
import type {ParcelDetail, PinChallenge, PinPurpose} from '../../services/generatedApi';
import {useConfirmPinMutation} from '../../services/handoverApi';
import {useDraftPhotos} from '../photos';

function getPurposeFields(purpose: PinPurpose, {waybillNumber, condition, note}: HandoverValues) {
  if (purpose !== 'collection') return {waybillNumber: waybillNumber.trim() || undefined};
  return {condition, note: condition === 'damaged' ? note.trim() : undefined};
}

/** Returns a function that counts as one attempt, however often it is repeated with one PIN. */
export function useConfirmPin(parcel: ParcelDetail, purpose: PinPurpose) {
  const draftId = getHandoverDraftId(parcel.id, purpose);
  const store = useAppStore();
  const persistor = usePersistor();
  const {submitWithPhotos} = useDraftPhotos(draftId);
  const [confirmPin] = useConfirmPinMutation();
  const lastPinRef = useRef<string>(undefined);

  /**
   * The server answers a repeated id with its first result, so other digits need a new id. After a
   * restart the digits are unknown, but an unchanged challenge shows that the id was never counted.
   */
  function startAttempt({challengeId, resendCount, attemptsLeft}: PinChallenge, pin: string) {
    const {attempt: previous} = selectHandoverDraft(store.getState(), draftId);
    const challengeVersion = `${challengeId}:${resendCount}:${attemptsLeft}`;
    const isRepeat =
      previous?.challengeVersion === challengeVersion && (lastPinRef.current ?? pin) === pin;
    const attemptId = isRepeat ? previous.attemptId : createUuid();
    const lastEventId = parcel.events.at(-1)?.id ?? 0;
    lastPinRef.current = pin;
    store.dispatch(attemptStarted({draftId, attempt: {attemptId, challengeVersion, lastEventId}}));
    return attemptId;
  }

  return (challenge: PinChallenge, pin: string, values: HandoverValues) =>
    submitWithPhotos(async photoKeys => {
      const attemptId = startAttempt(challenge, pin);
      await persistor.flush();
      const {challengeId} = challenge;
      const fields = getPurposeFields(purpose, values);
      const pinConfirmation = {challengeId, attemptId, pin, photoKeys, ...fields};
      return confirmPin({id: parcel.id, pinConfirmation}).unwrap();
    });
}
