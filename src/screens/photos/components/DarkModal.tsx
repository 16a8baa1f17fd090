import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {SafeAreaProvider, useSafeAreaInsets} from 'react-native-safe-area-context';
import {Overlay, Text} from '../../../components';
import {OverlayButton} from './OverlayButton';

interface DarkModalProps {
  title: string;
  onClose(): void;
  trailing?: ReactNode;
  children: ReactNode;
}

function DarkModalContent({title, onClose, trailing, children}: DarkModalProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{paddingTop: insets.top, paddingBottom: insets.bottom}}>
      <View className="min-h-[60px] flex-row items-center gap-3 px-4 py-2">
        <OverlayButton icon="close" label={t('close')} onPress={onClose} />
        <Text role="heading" variant="bar" color="on-fill" className="flex-1">
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}

/** The full-screen frame of the camera and the viewer, open while it is mounted. */
export function DarkModal(props: DarkModalProps) {
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <StatusBar barStyle="light-content" />
      <View className="flex-1 bg-scrim">
        {/* The offline banner zeroes the screen's top inset, so the modal measures its own. */}
        <SafeAreaProvider>
          <DarkModalContent {...props} />
        </SafeAreaProvider>
      </View>
    </Overlay>
  );
}
