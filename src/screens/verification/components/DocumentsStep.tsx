import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ScrollView} from 'react-native';
import {Button, ConfirmSheet, Notice, Text, TextField} from '../../../components';
import {LICENCE_DRAFT_ID, SELFIE_DRAFT_ID} from '../../../features/drafts/verificationDrafts';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {ErrorNotice} from '../../errors/ErrorNotice';
import {PhotoPicker} from '../../photos';
import {useVerificationForm} from '../useVerificationForm';
import {findIdNumberError} from '../validation';
import {VerificationLayout} from './VerificationLayout';

export function DocumentsStep() {
  const {t} = useTranslation('verification');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const form = useVerificationForm();
  const scrollRef = useRef<ScrollView>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(form.hasInput, ({data}) => setBlockedAction(data.action));

  function submit() {
    if (findIdNumberError(form.idNumber)) scrollRef.current?.scrollTo({y: 0});
    else scrollRef.current?.scrollToEnd();
    return form.submit();
  }

  function discardAndLeave(action: NavigationAction) {
    form.discardPhotos();
    navigation.dispatch(action);
  }

  return (
    <VerificationLayout
      scrollRef={scrollRef}
      footer={
        <>
          <ErrorNotice error={form.formError} />
          <Button
            label={t('form.submit')}
            isLoading={form.isSubmitting}
            isDisabled={!isOnline}
            onPress={submit}
          />
        </>
      }>
      {!isOnline && <Notice tone="warning" icon="cloud-offline" message={t('form.offline')} />}
      <View className="gap-5">
        <View className="mt-1 gap-1">
          <Text role="heading" variant="heading">
            {t('form.title')}
          </Text>
          <Text color="secondary">{t('form.message')}</Text>
        </View>
        <TextField
          label={t('form.idNumber')}
          placeholder="19900131-…"
          hint={t('form.idNumberHint')}
          keyboardType="number-pad"
          autoComplete="off"
          autoCorrect={false}
          readOnly={form.isSubmitting}
          value={form.idNumber}
          error={form.idNumberError}
          onChangeText={form.changeIdNumber}
        />
        <PhotoPicker
          draftId={SELFIE_DRAFT_ID}
          label={t('form.selfie')}
          hint={t('form.selfieHint')}
          error={form.isSelfieMissing ? t('form.selfieRequired') : undefined}
          maxCount={1}
          facing="front"
          isDisabled={form.isSubmitting}
        />
        <PhotoPicker
          draftId={LICENCE_DRAFT_ID}
          label={t('form.licence')}
          hint={t('form.licenceHint')}
          error={form.isLicenceMissing ? t('form.licenceRequired') : undefined}
          maxCount={1}
          isDisabled={form.isSubmitting}
        />
      </View>
      {blockedAction && (
        <ConfirmSheet
          isDestructive
          title={t('form.discardTitle')}
          message={t('form.discardMessage')}
          confirmLabel={t('form.discard')}
          cancelLabel={t('form.keepEditing')}
          onConfirm={() => discardAndLeave(blockedAction)}
          onClose={() => setBlockedAction(undefined)}
        />
      )}
    </VerificationLayout>
  );
}
