import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Pressable, StyleSheet, View} from 'react-native';
import {Text} from '../../../components';
import {useDevice} from '../../../context/DeviceProvider';
import type {CameraHandle, CameraViewProps} from '../../../device/types';
import {useSingleFlight} from '../../../hooks/useSingleFlight';
import {useColors} from '../../../theme';
import {DarkModal} from './DarkModal';
import {OverlayButton} from './OverlayButton';

interface CameraModalProps {
  title: string;
  facing: CameraViewProps['facing'];
  onCapture(uri: string): void;
  onClose(): void;
}

export function CameraModal({title, facing, onCapture, onClose}: CameraModalProps) {
  const {t} = useTranslation('photos');
  const colors = useColors();
  const {CameraView, triggerHaptic} = useDevice();
  const cameraRef = useRef<CameraHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [status, setStatus] = useState<'ready' | 'capturing' | 'failed'>('ready');

  const capturePhoto = useSingleFlight(async () => {
    if (!cameraRef.current) return;
    setStatus('capturing');
    triggerHaptic('selection');
    await cameraRef.current.capturePhoto().then(onCapture, () => setStatus('failed'));
  });

  return (
    <DarkModal
      title={title}
      onClose={onClose}
      trailing={
        facing === 'back' && (
          <OverlayButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )
      }>
      <View className="mx-2 flex-1 overflow-hidden rounded-sheet">
        <CameraView
          ref={cameraRef}
          facing={facing}
          isTorchOn={isTorchOn}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View className="items-center gap-4 px-6 pb-6 pt-4">
        <Text
          role={status === 'failed' ? 'alert' : undefined}
          variant="caption"
          color={status === 'failed' ? 'on-fill' : 'on-hero'}
          className="text-center">
          {t(status === 'failed' ? 'camera.captureFailed' : 'camera.privacy')}
        </Text>
        <Pressable
          role="button"
          aria-label={t('camera.shutter')}
          aria-busy={status === 'capturing'}
          onPress={() => capturePhoto()}
          className="h-20 w-20 rounded-full border-4 border-on-fill p-1 active:opacity-70">
          <View className="flex-1 items-center justify-center rounded-full bg-on-fill">
            {status === 'capturing' && <ActivityIndicator aria-hidden color={colors.primary} />}
          </View>
        </Pressable>
      </View>
    </DarkModal>
  );
}
