import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Screen, TextField} from '../../../components';
import {
  REGISTRATION_DRAFT_ID,
  selectHasRegistrationDraft,
  type RegistrationValues,
} from '../../../features/drafts/registrationDraftSlice';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useSectionScroll} from '../../../hooks/useSectionScroll';
import {PhotoPicker} from '../../photos';
import {MAX_PHOTO_COUNT} from '../registrationSchema';
import {useRegistrationForm, type SectionName} from '../useRegistrationForm';
import {ContactFields} from './ContactFields';
import {DiscardDraftButton, ResumedDraftNotice} from './DraftControls';
import {ModeField} from './ModeField';
import {RegisterFooter} from './RegisterFooter';
import {RegisterHeader} from './RegisterHeader';
import {TransportFields} from './TransportFields';
import {ValueAndCityFields} from './ValueAndCityFields';

interface RegistrationFormViewProps {
  sellerPhone: string;
  isResumed: boolean;
  onSubmit(values: RegistrationValues): Promise<void>;
}

export function RegistrationFormView({
  sellerPhone,
  isResumed,
  onSubmit,
}: RegistrationFormViewProps) {
  const {t} = useTranslation('register');
  const hasDraft = useAppSelector(selectHasRegistrationDraft);
  const {scrollRef, contentRef, getSectionRef, scrollToSection} = useSectionScroll<SectionName>();
  const form = useRegistrationForm({sellerPhone, onSubmit, onInvalid: scrollToSection});

  return (
    <Screen
      header={<RegisterHeader />}
      footer={<RegisterFooter form={form} />}
      scrollRef={scrollRef}>
      {/* An edit made during the request would be missing from the parcel. */}
      <View
        ref={contentRef}
        collapsable={false}
        className="gap-4"
        style={{pointerEvents: form.isSubmitting ? 'none' : 'auto'}}>
        {isResumed && <ResumedDraftNotice />}
        <View ref={getSectionRef('photos')} collapsable={false}>
          <PhotoPicker
            draftId={REGISTRATION_DRAFT_ID}
            label={t('fields.photos')}
            maxCount={MAX_PHOTO_COUNT}
            error={form.isPhotoMissing ? t('errors.photoRequired') : undefined}
            isDisabled={form.isSubmitting}
          />
        </View>
        <View ref={getSectionRef('description')} collapsable={false}>
          <TextField
            {...form.getTextProps('description')}
            label={t('fields.description')}
            placeholder={t('placeholders.description')}
          />
        </View>
        <View ref={getSectionRef('buyer')} collapsable={false} className="gap-4">
          <ContactFields form={form} party="buyer" />
        </View>
        <View ref={getSectionRef('valueAndCity')} collapsable={false}>
          <ValueAndCityFields form={form} />
        </View>
        <ModeField form={form} />
        <View ref={getSectionRef('transport')} collapsable={false} className="gap-4">
          <TransportFields form={form} />
        </View>
        {hasDraft && !isResumed && <DiscardDraftButton label={t('discard.action')} />}
      </View>
    </Screen>
  );
}
