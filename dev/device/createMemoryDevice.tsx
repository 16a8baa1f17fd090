import {useImperativeHandle, useState} from 'react';
import {Pressable, TextInput, View} from 'react-native';
import type {
  CameraViewProps,
  DatePickerProps,
  Device,
  QrScannerProps,
} from '../../src/device/types';
import {createMemoryFiles} from './createMemoryFiles';
import {createSimulator} from './createSimulator';

function DatePicker({value, onConfirm, onCancel}: DatePickerProps) {
  const [date, setDate] = useState(value);
  return (
    <View testID="date-picker">
      <TextInput testID="date-picker-input" value={date} onChangeText={setDate} />
      <Pressable testID="date-picker-confirm" onPress={() => onConfirm(date)} />
      <Pressable testID="date-picker-cancel" onPress={onCancel} />
    </View>
  );
}

/** A Device for Jest. Pass the same one to a second render to simulate an app restart. */
export function createMemoryDevice({systemLanguage = 'en'} = {}) {
  const {fileContents, createPhoto, ...fileCapabilities} = createMemoryFiles();
  const {controls, capabilities, pickFromGallery, useScanListener} = createSimulator({
    permissionStore: new Map(),
    createGalleryPhoto: () => createPhoto('gallery'),
  });
  const storedValues = new Map<string, string>();
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let refreshToken: string | null = null;
  let isOnline = true;

  function CameraView({ref, facing}: CameraViewProps) {
    useImperativeHandle(ref, () => ({capturePhoto: async () => createPhoto(`${facing}-camera`)}));
    return <View testID="camera-view" />;
  }

  function QrScanner({onScan}: QrScannerProps) {
    useScanListener(onScan);
    return <View testID="qr-scanner" />;
  }

  function setOnline(value: boolean): void {
    isOnline = value;
    connectivityListeners.forEach(listener => listener(value));
  }

  const device: Device = {
    ...capabilities,
    ...fileCapabilities,
    CameraView,
    QrScanner,
    DatePicker,
    photos: {pickFromGallery, resize: async uri => uri},
    shareSheet: {
      async shareText(text) {
        controls.log.sharedTexts.push(text);
      },
      async shareFile(file) {
        controls.log.sharedFiles.push(file);
      },
    },
    keychain: {
      getRefreshToken: async () => refreshToken,
      async setRefreshToken(value) {
        refreshToken = value;
      },
      async clearRefreshToken() {
        refreshToken = null;
      },
    },
    storage: {
      getItem: async key => storedValues.get(key) ?? null,
      async setItem(key, value) {
        storedValues.set(key, value);
      },
      async removeItem(key) {
        storedValues.delete(key);
      },
    },
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(isOnline);
        return () => {
          connectivityListeners.delete(listener);
        };
      },
    },
    getSystemLanguage: () => systemLanguage,
    async openUrl(url) {
      controls.log.openedUrls.push(url);
    },
  };

  return {device, controls: {...controls, setOnline, fileContents, storedValues}};
}
