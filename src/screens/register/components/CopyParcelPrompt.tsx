import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components';
import {selectHasRegistrationDraft} from '../../../features/drafts/registrationDraftSlice';
import {replaceRegistrationDraft} from '../../../features/drafts/registrationThunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';
import type {ParcelDetail} from '../../../services/generatedApi';
import {useParcel} from '../../../services/parcelsApi';
import {copyParcelRoute} from '../parcelConversion';

/** Starts a draft from the parcel's route, and asks first when that would replace a draft. */
export function CopyParcelPrompt({parcelId, onDone}: {parcelId: string; onDone(): void}) {
  const {t} = useTranslation('register');
  const dispatch = useAppDispatch();
  const hasDraft = useAppSelector(selectHasRegistrationDraft);
  const {data: parcel} = useParcel(parcelId);
  const [isCopied, setIsCopied] = useState(false);

  function copyParcel(source: ParcelDetail) {
    setIsCopied(true);
    dispatch(replaceRegistrationDraft(copyParcelRoute(source)));
    onDone();
  }

  const copyWithoutAsking = useEffectEvent(copyParcel);
  useEffect(() => {
    if (parcel && !hasDraft && !isCopied) copyWithoutAsking(parcel);
  }, [parcel, hasDraft, isCopied]);

  if (!parcel || !hasDraft || isCopied) return null;
  return (
    <ConfirmSheet
      isDestructive
      title={t('replace.title')}
      message={t('replace.message')}
      confirmLabel={t('replace.confirm')}
      cancelLabel={t('keepDraft')}
      onConfirm={() => copyParcel(parcel)}
      onClose={onDone}
    />
  );
}
