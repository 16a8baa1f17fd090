import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import type Svg from 'react-native-svg';
import {useDevice} from '../../context/DeviceProvider';
import {useToast} from '../../context/ToastProvider';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import {STICKER_SIZE} from './components/StickerArtwork';

// 1152 px divides evenly into the 384 and 576 dots of thermal printers.
const EXPORT_SCALE = 3;

/** Resolves to a PNG in base64. */
function exportPng(svg: Svg): Promise<string> {
  // iOS pads the image to a requested size instead of scaling it, and exports at screen density.
  const size =
    Platform.OS === 'ios'
      ? undefined
      : {width: STICKER_SIZE.width * EXPORT_SCALE, height: STICKER_SIZE.height * EXPORT_SCALE};
  return new Promise((resolve, reject) =>
    svg.toDataURL(
      base64 => (base64 ? resolve(base64) : reject(new Error('toDataURL returned no image'))),
      size,
    ),
  );
}

export function useStickerShare() {
  const {t} = useTranslation('sticker');
  const {files, shareSheet} = useDevice();
  const {showToast} = useToast();
  const svgRef = useRef<Svg>(null);
  const [isSharing, setIsSharing] = useState(false);

  const shareSticker = useSingleFlight(async (code: string) => {
    if (!svgRef.current) return;
    setIsSharing(true);
    try {
      const file = await files.writeTemporary({
        fileName: `${code}.png`,
        mimeType: 'image/png',
        contents: await exportPng(svgRef.current),
        encoding: 'base64',
      });
      await shareSheet.shareFile(file);
    } catch {
      showToast({tone: 'danger', message: t('shareFailed')});
    }
    setIsSharing(false);
  });

  return {svgRef, isSharing, shareSticker};
}
