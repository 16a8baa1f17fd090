import type {ComponentType, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export type Unsubscribe = () => void;

export interface CameraHandle {
  /** Resolves to the URI of a temporary full-size photo. */
  capturePhoto(): Promise<string>;
}

/** A viewfinder without controls. Mount it only after the camera permission is granted. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  facing: 'back' | 'front';
  isTorchOn?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A viewfinder without controls. Mount it only after the camera permission is granted. */
export interface QrScannerProps {
  /** Called once when a QR code comes into view, not for every frame that shows it. */
  onScan(text: string): void;
  isTorchOn?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A dialog that is open while it is mounted. Dates are calendar dates, `YYYY-MM-DD`. */
export interface DatePickerProps {
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  language: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

export interface Photos {
  /** Resolves to temporary URIs, or to an empty array when the seller cancels. */
  pickFromGallery(selectionLimit: number): Promise<string[]>;
  /** Resolves to the URI of a temporary JPEG within the limits of `photoSize.ts`. */
  resize(uri: string): Promise<string>;
}

/** Persist a draft photo's `fileName`, never its URI: iOS moves the app's files on update. */
export interface DraftPhotos {
  /** Copies the photo at `uri` to durable storage and resolves to its `fileName`. */
  save(uri: string): Promise<string>;
  getUri(fileName: string): string;
  /** Succeeds when the file is already absent. */
  remove(fileName: string): Promise<void>;
}

/** A bounded cache that evicts its oldest photos. `cacheKey` is any string. */
export interface PhotoCache {
  findUri(cacheKey: string): Promise<string | null>;
  /** Resolves to the cached file's URI. Rejects on a timeout or a status other than 200. */
  download(cacheKey: string, url: string): Promise<string>;
  /** Copies a local photo into the cache, so that an uploaded photo is never downloaded. */
  save(cacheKey: string, uri: string): Promise<void>;
}

/** A temporary file for the share sheet. */
export interface LocalFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface WriteFileOptions extends Omit<LocalFile, 'uri'> {
  contents: string;
  encoding: 'utf8' | 'base64';
}

export interface DownloadFileOptions extends Omit<LocalFile, 'uri'> {
  url: string;
  headers?: Record<string, string>;
}

/** A phone's `FormData` takes a file descriptor, and a browser's takes a `Blob`. */
export type UploadPart = Blob | {uri: string; name: string; type: string};

export interface Files {
  writeTemporary(options: WriteFileOptions): Promise<LocalFile>;
  /** Rejects with `DownloadError` on a status other than 200, and with `Error` on no response. */
  downloadTemporary(options: DownloadFileOptions): Promise<LocalFile>;
  /** Resolves to the value for `formData.append` that uploads the JPEG at `uri`. */
  createUploadPart(uri: string): Promise<UploadPart>;
  /** Deletes draft photos, cached photos and temporary files. */
  clearAll(): Promise<void>;
}

/** Both methods also resolve when the seller dismisses the sheet. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
}

export interface Keychain {
  getRefreshToken(): Promise<string | null>;
  setRefreshToken(refreshToken: string): Promise<void>;
  clearRefreshToken(): Promise<void>;
}

/** The storage engine of redux-persist. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, and then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';
export type PermissionName = 'camera' | 'notifications';

export interface Permissions {
  /** Never prompts. Android reports `blocked` only from `request`. */
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface LocalNotification {
  /** Showing the same `id` again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** Returned to the tap listener: a deep link such as `kabidhi://parcels/<id>`. */
  target: string;
  /** The translated category name that Android shows in the system settings. */
  channelName: string;
}

export type NotificationTap = Pick<LocalNotification, 'id' | 'target'>;

export interface Notifications {
  show(notification: LocalNotification): Promise<void>;
  /** A tap with no listener, such as the one that started the app, goes to the next listener. */
  subscribeToTaps(listener: (tap: NotificationTap) => void): Unsubscribe;
  clearAll(): Promise<void>;
}

export type HapticKind = 'success' | 'error' | 'selection';

/** The capabilities that only a phone has. Temporary files last until the next launch. */
export interface Device {
  CameraView: ComponentType<CameraViewProps>;
  QrScanner: ComponentType<QrScannerProps>;
  DatePicker: ComponentType<DatePickerProps>;
  photos: Photos;
  draftPhotos: DraftPhotos;
  photoCache: PhotoCache;
  files: Files;
  shareSheet: ShareSheet;
  keychain: Keychain;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  permissions: Permissions;
  notifications: Notifications;
  triggerHaptic(kind: HapticKind): void;
  /** Reports the name and stack of `error`, and omits its message, which may hold personal data. */
  reportError(error: Error): void;
  /** A language code without its region, such as `sw`. */
  getSystemLanguage(): string;
  /** Opens an `https:` or `tel:` URL in another app. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
}
