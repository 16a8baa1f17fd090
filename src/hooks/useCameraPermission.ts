import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useDevice} from '../context/DeviceProvider';
import type {PermissionStatus} from '../device/types';

/** Requests the camera on mount. `status` is undefined until the first answer. */
export function useCameraPermission() {
  const {permissions} = useDevice();
  const [status, setStatus] = useState<PermissionStatus>();
  const request = useCallback(
    async () => setStatus(await permissions.request('camera')),
    [permissions],
  );

  useEffect(() => {
    void request();
    // Detects a grant made in the system settings. Android's `check` never reports `blocked`, so
    // any other answer keeps the current status.
    const subscription = AppState.addEventListener('change', async appState => {
      if (appState === 'active' && (await permissions.check('camera')) === 'granted')
        setStatus('granted');
    });
    return () => subscription.remove();
  }, [permissions, request]);

  return {status, request};
}
