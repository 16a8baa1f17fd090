import {trigger} from 'react-native-haptic-feedback';
import type {HapticKind} from '../types';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  error: 'notificationError',
  selection: 'selection',
} as const;

export function triggerHaptic(kind: HapticKind): void {
  trigger(FEEDBACK_TYPES[kind]);
}
