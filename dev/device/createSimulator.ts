import {useEffect, useEffectEvent} from 'react';
import {createTapChannel} from '../../src/device/createTapChannel';
import type {
  Device,
  HapticKind,
  LocalFile,
  LocalNotification,
  PermissionName,
  PermissionStatus,
} from '../../src/device/types';

/** What the app has asked of the device, oldest first. */
export interface DeviceLog {
  sharedTexts: string[];
  sharedFiles: LocalFile[];
  openedUrls: string[];
  notifications: LocalNotification[];
  permissionRequests: PermissionName[];
  settingsOpenCount: number;
  haptics: HapticKind[];
  reportedErrors: string[];
}

export interface DeviceControls {
  log: DeviceLog;
  /** Both permissions start as `granted`. `promptAnswer` is the result of a request on `denied`. */
  setPermission(
    name: PermissionName,
    status: PermissionStatus,
    promptAnswer?: PermissionStatus,
  ): void;
  /** Sets the result of the next gallery pick. An empty array is a cancelled pick. */
  queueGalleryPhotos(uris: string[]): void;
  scanQrCode(text: string): void;
  tapNotification(title: string): void;
}

interface SimulatorOptions {
  permissionStore: {
    get(key: string): string | null | undefined;
    set(key: string, status: PermissionStatus): void;
  };
  createGalleryPhoto(): string;
}

/** The behaviour that the preview's device and Jest's device have in common. */
export function createSimulator({permissionStore, createGalleryPhoto}: SimulatorOptions) {
  const log: DeviceLog = {
    sharedTexts: [],
    sharedFiles: [],
    openedUrls: [],
    notifications: [],
    permissionRequests: [],
    settingsOpenCount: 0,
    haptics: [],
    reportedErrors: [],
  };
  const tapChannel = createTapChannel();
  const galleryQueue: string[][] = [];
  const scanListeners = new Set<(text: string) => void>();

  function readStatus(key: string): PermissionStatus {
    const status = permissionStore.get(key);
    return status === 'denied' || status === 'blocked' ? status : 'granted';
  }

  const controls: DeviceControls = {
    log,
    setPermission(name, status, promptAnswer = status) {
      permissionStore.set(name, status);
      permissionStore.set(`${name}.promptAnswer`, promptAnswer);
    },
    queueGalleryPhotos(uris) {
      galleryQueue.push(uris);
    },
    scanQrCode(text) {
      if (scanListeners.size === 0) {
        throw new Error('scanQrCode requires a mounted QrScanner');
      }
      scanListeners.forEach(listener => listener(text));
    },
    tapNotification(title) {
      const notification = log.notifications.filter(item => item.title === title).pop();
      if (!notification) {
        throw new Error(`No notification has the title "${title}"`);
      }
      tapChannel.publish({id: notification.id, target: notification.target});
    },
  };

  const capabilities = {
    permissions: {
      check: async name => readStatus(name),
      async request(name) {
        log.permissionRequests.push(name);
        if (readStatus(name) === 'denied') {
          permissionStore.set(name, readStatus(`${name}.promptAnswer`));
        }
        return readStatus(name);
      },
      async openSettings() {
        log.settingsOpenCount += 1;
      },
    },
    notifications: {
      async show(notification) {
        if (readStatus('notifications') === 'granted') {
          log.notifications.push(notification);
        }
      },
      subscribeToTaps: tapChannel.subscribe,
      async clearAll() {
        log.notifications = [];
      },
    },
    triggerHaptic(kind) {
      log.haptics.push(kind);
    },
    reportError(error) {
      log.reportedErrors.push(error.name);
    },
  } satisfies Partial<Device>;

  async function pickFromGallery(selectionLimit: number): Promise<string[]> {
    return (galleryQueue.shift() ?? [createGalleryPhoto()]).slice(0, selectionLimit);
  }

  function useScanListener(onScan: (text: string) => void): void {
    const handleScan = useEffectEvent(onScan);
    useEffect(() => {
      const listener = (text: string) => handleScan(text);
      scanListeners.add(listener);
      return () => {
        scanListeners.delete(listener);
      };
    }, []);
  }

  return {controls, capabilities, pickFromGallery, useScanListener};
}
