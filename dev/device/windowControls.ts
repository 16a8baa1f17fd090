import type {DeviceControls} from './createSimulator';

declare global {
  interface Window {
    deviceControls: DeviceControls;
  }
}
