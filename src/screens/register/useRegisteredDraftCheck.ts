import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../context/ToastProvider';
import {replaceRegistrationDraft} from '../../features/drafts/registrationThunks';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useParcel} from '../../services/parcelsApi';

/**
 * Clears a resumed draft whose parcel exists because only the response was lost. Otherwise the
 * seller could edit it into another parcel, and get the first one back.
 */
export function useRegisteredDraftCheck(isPaused: boolean): void {
  const {t} = useTranslation('register');
  const dispatch = useAppDispatch();
  const {showToast} = useToast();
  const parcelId = useAppSelector(state => state.registrationDraft.parcelId);
  const [resumedParcelId] = useState(parcelId);
  const skip = isPaused || parcelId === null || parcelId !== resumedParcelId;
  const {currentData: parcel} = useParcel(resumedParcelId ?? '', {skip});

  useEffect(() => {
    if (skip || !parcel) return;
    dispatch(replaceRegistrationDraft());
    showToast({tone: 'success', message: t('alreadyRegistered', {code: parcel.code})});
  }, [dispatch, parcel, showToast, skip, t]);
}
