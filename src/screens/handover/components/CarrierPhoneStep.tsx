import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Button, Notice, Screen, StepHeading} from '../../../components';
import {
  getHandoverDraftId,
  handoverEdited,
  selectHandoverDraft,
} from '../../../features/drafts/handoverDraftsSlice';
import {useAppStore} from '../../../hooks/useAppStore';
import {useForm} from '../../../hooks/useForm';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useDescribeError} from '../../../services/apiErrors';
import type {ParcelDetail} from '../../../services/generatedApi';
import {createPhoneSchema} from '../../../utils/fieldSchemas';
import {ContactPhoneField} from '../../contacts/ContactPhoneField';
import {ErrorNotice} from '../../errors/ErrorNotice';
import type {ChallengeControl} from '../useChallenge';

type CarrierPhoneStepProps = {parcel: ParcelDetail; control: ChallengeControl; header: ReactNode};

export function CarrierPhoneStep({parcel, control, header}: CarrierPhoneStepProps) {
  const {t} = useTranslation('handover');
  const store = useAppStore();
  const isOnline = useIsOnline();
  const describeError = useDescribeError();
  const draftId = getHandoverDraftId(parcel.id, 'pickup');
  const [submittedPhone, setSubmittedPhone] = useState<string>();

  const form = useForm({
    initialValues: selectHandoverDraft(store.getState(), draftId).values,
    validationSchema: () => object({carrierPhone: createPhoneSchema()}),
    onSubmit: ({carrierPhone}) => {
      setSubmittedPhone(carrierPhone);
      return control.requestPin(carrierPhone);
    },
  });

  function changePhone(carrierPhone: string) {
    void form.setFieldValue('carrierPhone', carrierPhone);
    store.dispatch(handoverEdited({draftId, changes: {carrierPhone}}));
  }

  const sendError = submittedPhone === form.values.carrierPhone ? control.sendError : undefined;
  const isFieldError = sendError?.field === 'carrierPhone';

  return (
    <Screen
      header={header}
      footer={
        <Button
          icon="chatbubble-ellipses"
          label={t('sendPin')}
          isLoading={control.isSending}
          isDisabled={!isOnline}
          onPress={form.submit}
        />
      }>
      <StepHeading icon="bus" title={t('carrierPhone.title')} message={t('carrierPhone.message')} />
      <ContactPhoneField
        label={t('carrierPhone.label')}
        placeholder="0712 345 678"
        autoFocus
        value={form.values.carrierPhone}
        excludedPhones={[parcel.buyerPhone]}
        hint={t('carrierPhone.hint')}
        error={isFieldError ? describeError(sendError).message : form.getError('carrierPhone')}
        onChangeText={changePhone}
        onSubmitEditing={() => void form.submit()}
      />
      {isOnline ? (
        <ErrorNotice error={isFieldError ? undefined : sendError} />
      ) : (
        <Notice tone="neutral" icon="time-outline" message={t('carrierPhone.offline')} />
      )}
    </Screen>
  );
}
