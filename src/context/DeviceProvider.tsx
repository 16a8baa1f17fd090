import {createContext, useContext, type ReactNode} from 'react';
import type {Device} from '../device/types';

const DeviceContext = createContext<Device | null>(null);

export function DeviceProvider({device, children}: {device: Device; children: ReactNode}) {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) {
    throw new Error('useDevice requires a DeviceProvider ancestor');
  }
  return device;
}
