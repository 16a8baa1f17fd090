import {Image, StyleSheet, TextInput, View} from 'react-native';
import type {QrScannerProps} from '../../src/device/types';
import {getProductPicture} from './pictures';

export function PreviewQrScanner({onScan, style}: QrScannerProps) {
  return (
    <View testID="qr-scanner" style={[styles.viewfinder, style]}>
      <Image source={{uri: getProductPicture(0)}} style={StyleSheet.absoluteFill} />
      <TextInput
        aria-label="QR text"
        placeholder="Paste QR text, press Enter"
        placeholderTextColor="#E2E8F0"
        onSubmitEditing={event => onScan(event.nativeEvent.text)}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {alignItems: 'center', justifyContent: 'center'},
  input: {
    position: 'relative',
    width: 190,
    padding: 8,
    borderRadius: 8,
    backgroundColor: '#0F172ACC',
    color: '#FFFFFF',
    fontSize: 12,
    textAlign: 'center',
  },
});
