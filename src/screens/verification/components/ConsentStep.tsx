import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {
  Button,
  Checkbox,
  ListRow,
  RowGroup,
  SectionLabel,
  StatusHeading,
} from '../../../components';
import {useOpenPrivacyNotice} from '../../../hooks/useOpenPrivacyNotice';
import {VerificationLayout} from './VerificationLayout';

type ConsentStepProps = {retentionDays: number; onConsent: () => void};

export function ConsentStep({retentionDays, onConsent}: ConsentStepProps) {
  const {t} = useTranslation(['verification', 'common']);
  const openPrivacyNotice = useOpenPrivacyNotice();
  const scrollRef = useRef<ScrollView>(null);
  const [isChecked, setIsChecked] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function submit() {
    if (isChecked) return onConsent();
    setHasSubmitted(true);
    scrollRef.current?.scrollToEnd();
  }

  return (
    <VerificationLayout
      scrollRef={scrollRef}
      footer={<Button label={t('common:continue')} onPress={submit} />}>
      <StatusHeading
        icon="id-card"
        tone="accent"
        title={t('intro.title')}
        message={t('intro.message')}
      />
      <SectionLabel label={t('intro.needed')} className="px-1" />
      <RowGroup>
        <ListRow
          icon="lock-closed-outline"
          title={t('intro.idNumber')}
          subtitle={t('intro.idNumberNote')}
        />
        <ListRow
          icon="camera-outline"
          title={t('intro.photos')}
          subtitle={t('intro.photosNote', {dayCount: retentionDays})}
        />
      </RowGroup>
      <Checkbox
        label={t('intro.consent')}
        isChecked={isChecked}
        error={hasSubmitted && !isChecked ? t('intro.consentRequired') : undefined}
        onChange={setIsChecked}
      />
      <Button variant="text" label={t('intro.privacy')} onPress={openPrivacyNotice} />
    </VerificationLayout>
  );
}
