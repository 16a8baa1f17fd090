import {useRef} from 'react';
import {Camera, CameraType, type CameraApi} from 'react-native-camera-kit';
import type {QrScannerProps} from '../types';

const SCAN_INTERVAL_MS = 500;
/** A code that was not read for this long has left the view, and counts as new when it returns. */
const OUT_OF_VIEW_MS = 3000;

export function QrScanner({onScan, isTorchOn, style}: QrScannerProps) {
  // Camera mutates its props. React passes it a mutable copy only when it has a ref.
  const cameraRef = useRef<CameraApi>(null);
  const previousRead = useRef({text: '', time: 0});

  function handleRead(text: string) {
    const previous = previousRead.current;
    const time = Date.now();
    previousRead.current = {text, time};
    if (text !== previous.text || time - previous.time >= OUT_OF_VIEW_MS) {
      onScan(text);
    }
  }

  return (
    <Camera
      ref={cameraRef}
      cameraType={CameraType.Back}
      torchMode={isTorchOn ? 'on' : 'off'}
      resizeMode="cover"
      scanBarcode
      allowedBarcodeTypes={['qr']}
      scanThrottleDelay={SCAN_INTERVAL_MS}
      onReadCode={event => handleRead(event.nativeEvent.codeStringValue)}
      style={style}
    />
  );
}
