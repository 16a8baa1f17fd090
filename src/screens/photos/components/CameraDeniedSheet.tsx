import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Illustration} from '../../../assets/illustrations/Illustration';
import {BottomSheet, Button, Text} from '../../../components';
import {useDevice} from '../../../context/DeviceProvider';

interface CameraDeniedSheetProps {
  onOpenGallery(): void;
  onClose(): void;
}

export function CameraDeniedSheet({onOpenGallery, onClose}: CameraDeniedSheetProps) {
  const {t} = useTranslation(['photos', 'common']);
  const {permissions, reportError} = useDevice();

  function openSettings() {
    onClose();
    permissions.openSettings().catch(reportError);
  }

  return (
    <BottomSheet
      title={t('denied.title')}
      onClose={onClose}
      footer={
        <>
          <Button icon="images-outline" label={t('denied.useGallery')} onPress={onOpenGallery} />
          <Button variant="secondary" label={t('common:openSettings')} onPress={openSettings} />
        </>
      }>
      <View className="items-center gap-4">
        <Illustration name="camera" size={128} />
        <Text color="secondary" className="text-center">
          {t('denied.message')}
        </Text>
      </View>
    </BottomSheet>
  );
}
