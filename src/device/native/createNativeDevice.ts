import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Linking, Platform} from 'react-native';
import type {Device} from '../types';
import {AndroidDatePicker} from './AndroidDatePicker';
import {CameraView} from './CameraView';
import {createConnectivity} from './connectivity';
import {createErrorReporter} from './crashReports';
import {draftPhotos} from './draftPhotos';
import {files} from './files';
import {removeIfPresent, TEMPORARY_DIRECTORY} from './fileSystem';
import {triggerHaptic} from './haptics';
import {IosDatePicker} from './IosDatePicker';
import {keychain} from './keychain';
import {createNotifications} from './notifications';
import {permissions} from './permissions';
import {photoCache} from './photoCache';
import {photos} from './photos';
import {QrScanner} from './QrScanner';
import {shareSheet} from './shareSheet';
import {getSystemLanguage} from './systemLanguage';

/** Call it once, while the bundle loads: it registers the crash and notification handlers. */
export function createNativeDevice(): Device {
  const reportError = createErrorReporter();
  removeIfPresent(TEMPORARY_DIRECTORY).catch(reportError);

  return {
    CameraView,
    QrScanner,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    photos,
    draftPhotos,
    photoCache,
    files,
    shareSheet,
    keychain,
    storage: createAsyncStorage('kabidhi'),
    connectivity: createConnectivity(),
    permissions,
    notifications: createNotifications(),
    triggerHaptic,
    reportError,
    getSystemLanguage,
    openUrl: url => Linking.openURL(url),
  };
}
