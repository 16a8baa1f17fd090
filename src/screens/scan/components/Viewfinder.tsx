import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {IconButton, Text} from '../../../components';
import {useDevice} from '../../../context/DeviceProvider';
import {useColors} from '../../../theme';

const FRAME_CORNERS =
  'M3 48V27A24 24 0 0 1 27 3h21M152 3h21a24 24 0 0 1 24 24v21M197 152v21a24 24 0 0 1-24 24h-21M48 197H27a24 24 0 0 1-24-24v-21';

type ViewfinderProps = {instruction: string; isBusy: boolean; onScan: (text: string) => void};

export function Viewfinder({instruction, isBusy, onScan}: ViewfinderProps) {
  const {t} = useTranslation('scan');
  const {QrScanner} = useDevice();
  const colors = useColors();
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <View className="mx-4 mb-3 mt-1 flex-1 overflow-hidden rounded-card bg-scrim">
      <QrScanner onScan={onScan} isTorchOn={isTorchOn} style={StyleSheet.absoluteFill} />
      <View style={styles.overlay}>
        <View className="self-end">
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={t(isTorchOn ? 'torchOff' : 'torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
        <View aria-hidden style={styles.frame}>
          <Svg width="100%" height="100%" viewBox="0 0 200 200">
            <Path
              d={FRAME_CORNERS}
              fill="none"
              stroke={colors['on-fill']}
              strokeWidth={4}
              strokeLinecap="round"
            />
          </Svg>
        </View>
        <View
          role="status"
          className="max-w-full flex-row items-center gap-2 rounded-button bg-scrim/80 px-4 py-3">
          {isBusy && <ActivityIndicator aria-hidden color={colors['on-fill']} />}
          <Text weight="semibold" color="on-fill" className="shrink text-center">
            {instruction}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    padding: 12,
    pointerEvents: 'box-none',
  },
  frame: {width: 230, height: 230, flexShrink: 1, pointerEvents: 'none'},
});
