import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, ConfirmSheet, Icon, Text} from '../../../components';
import {replaceRegistrationDraft} from '../../../features/drafts/registrationThunks';
import {useAppDispatch} from '../../../hooks/useAppStore';

export function DiscardDraftButton({label}: {label: string}) {
  const {t} = useTranslation('register');
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="text" label={label} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('keepDraft')}
        onConfirm={() => dispatch(replaceRegistrationDraft())}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function ResumedDraftNotice() {
  const {t} = useTranslation('register');
  return (
    <View className="flex-row items-center gap-2.5 rounded-button bg-accent-tint px-3.5 py-1">
      <Icon name="document-text-outline" color="accent" />
      <Text variant="caption" weight="semibold" color="foreground" className="flex-1 py-1">
        {t('resumed')}
      </Text>
      <DiscardDraftButton label={t('startOver')} />
    </View>
  );
}
