import {useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View, type TextInput} from 'react-native';
import {Screen} from '../../../components';
import {useSectionScroll} from '../../../hooks/useSectionScroll';
import type {ParcelDetail, PinPurpose} from '../../../services/generatedApi';
import {PhotoPicker, useDraftPhotos} from '../../photos';
import type {ChallengeControl} from '../useChallenge';
import {useChallengeStatus} from '../useChallengeStatus';
import {useHandoverForm, type SectionName} from '../useHandoverForm';
import {MAX_PHOTO_COUNT} from '../validation';
import {ChallengeCard} from './ChallengeCard';
import {ConditionFields} from './ConditionFields';
import {HandoverFooter} from './HandoverFooter';
import {PinSection} from './PinSection';
import {RecipientActions} from './RecipientActions';
import {WaybillField} from './WaybillField';

type ConfirmationStepProps = {
  parcel: ParcelDetail;
  purpose: PinPurpose;
  recipientPhone: string;
  control: ChallengeControl;
  header: ReactNode;
};

/** Android's back button hides the keyboard but keeps the focus, and `focus` then does nothing. */
function openKeyboard(input: TextInput | null) {
  if (input?.isFocused() && !Keyboard.isVisible()) input.blur();
  input?.focus();
}

export function ConfirmationStep(props: ConfirmationStepProps) {
  const {parcel, purpose, recipientPhone, control, header} = props;
  const {t} = useTranslation('handover');
  const {scrollRef, contentRef, getSectionRef, scrollToSection} = useSectionScroll<SectionName>();
  const pinInputRef = useRef<TextInput>(null);
  const status = useChallengeStatus(control);
  const form = useHandoverForm({parcel, purpose, control, onInvalid: showSection});
  const {photos} = useDraftPhotos(form.draftId);
  const isCollection = purpose === 'collection';

  function showSection(section: SectionName) {
    scrollToSection(section);
    if (section === 'pin') openKeyboard(pinInputRef.current);
  }

  // The keypad opens when only the PIN remains. A damaged parcel first needs the keyboard for a note.
  const isPinExpected = status.phase === 'sending' || status.phase === 'sent';
  const isOnlyPinMissing =
    isPinExpected && photos.length > 0 && (!isCollection || form.values.condition === 'intact');
  useEffect(() => {
    if (isOnlyPinMissing) openKeyboard(pinInputRef.current);
  }, [isOnlyPinMissing]);

  // The card at the top explains why the PIN is unusable.
  useEffect(() => {
    if (!status.needsPin) return;
    if (pinInputRef.current?.isFocused()) Keyboard.dismiss();
    scrollRef.current?.scrollTo({y: 0});
  }, [scrollRef, status.needsPin]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (pinInputRef.current?.isFocused()) scrollToSection('pin');
    });
    return () => subscription.remove();
  }, [scrollToSection]);

  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      footer={<HandoverFooter purpose={purpose} form={form} control={control} status={status} />}>
      <View ref={contentRef} collapsable={false} className="gap-4">
        <ChallengeCard
          recipientPhone={recipientPhone}
          control={control}
          status={status}
          isResendDisabled={form.isSubmitting}
          onResend={form.requestNewPin}
        />
        <View ref={getSectionRef('photos')} collapsable={false}>
          <PhotoPicker
            draftId={form.draftId}
            label={t('photos.label')}
            maxCount={MAX_PHOTO_COUNT}
            hint={isCollection && parcel.mode === 'carrier' ? t('photos.remoteHint') : undefined}
            error={form.isPhotoMissing ? t('photos.required') : undefined}
            isDisabled={form.isSubmitting}
          />
        </View>
        <View ref={getSectionRef('details')} collapsable={false}>
          {isCollection ? <ConditionFields form={form} /> : <WaybillField form={form} />}
        </View>
        <View ref={getSectionRef('pin')} collapsable={false} className="gap-1">
          <PinSection
            purpose={purpose}
            form={form}
            challenge={control.challenge}
            isDisabled={status.needsPin}
            inputRef={pinInputRef}
          />
          <RecipientActions parcel={parcel} purpose={purpose} recipientPhone={recipientPhone} />
        </View>
      </View>
    </Screen>
  );
}
