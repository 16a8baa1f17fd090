import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../context/DeviceProvider';
import {useToast} from '../../context/ToastProvider';
import {
  selectHasRegistrationDraft,
  type RegistrationValues,
} from '../../features/drafts/registrationDraftSlice';
import {replaceRegistrationDraft} from '../../features/drafts/registrationThunks';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import type {StackScreenProps} from '../../navigation/types';
import {toApiError} from '../../services/apiErrors';
import {useSeller} from '../../services/sellersApi';
import {CopyParcelPrompt} from './components/CopyParcelPrompt';
import {QuotaReachedView} from './components/QuotaReachedView';
import {RegistrationFormView} from './components/RegistrationFormView';
import {useRegisteredDraftCheck} from './useRegisteredDraftCheck';
import {useRegisterParcel} from './useRegisterParcel';

export function RegisterScreen({navigation, route}: StackScreenProps<'Register'>) {
  const {t} = useTranslation('register');
  const dispatch = useAppDispatch();
  const {triggerHaptic} = useDevice();
  const {showToast} = useToast();
  const {data: seller} = useSeller();
  const registerParcel = useRegisterParcel();
  const revision = useAppSelector(state => state.registrationDraft.revision);
  const hasDraft = useAppSelector(selectHasRegistrationDraft);
  const [resumedRevision] = useState(hasDraft ? revision : null);
  const [requestState, setRequestState] = useState<'unsent' | 'sent' | 'overQuota'>('unsent');
  useRegisteredDraftCheck(requestState !== 'unsent');

  async function submitDraft(values: RegistrationValues) {
    setRequestState('sent');
    const parcel = await registerParcel(values).catch(error => {
      if (toApiError(error).code === 'quota_reached') setRequestState('overQuota');
      throw error;
    });
    triggerHaptic('success');
    if (navigation.isFocused()) {
      navigation.replace('Sticker', {parcelId: parcel.id, isNew: true});
    } else {
      showToast({tone: 'success', message: t('alreadyRegistered', {code: parcel.code})});
    }
    dispatch(replaceRegistrationDraft());
  }

  if (!seller) return null;
  // A request whose response was lost may itself have taken the last slot, and must be repeatable.
  const isBlocked = requestState !== 'sent' && seller.quota.remaining === 0;
  const copyFromParcelId = route.params?.copyFromParcelId;

  return (
    <>
      {isBlocked ? (
        <QuotaReachedView
          seller={seller}
          onOpenPlan={() => navigation.popTo('Tabs', {screen: 'Plan'})}
        />
      ) : (
        <RegistrationFormView
          key={revision}
          sellerPhone={seller.phone}
          isResumed={revision === resumedRevision}
          onSubmit={submitDraft}
        />
      )}
      {copyFromParcelId && (
        <CopyParcelPrompt
          parcelId={copyFromParcelId}
          onDone={() => navigation.setParams({copyFromParcelId: undefined})}
        />
      )}
    </>
  );
}
