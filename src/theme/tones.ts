import type {ColorName} from './colors';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

type ToneStyle = {color: ColorName & ('secondary' | Tone); tintClass: string; fillClass: string};

export const TONES: Record<Tone, ToneStyle> = {
  neutral: {color: 'secondary', tintClass: 'bg-muted', fillClass: 'bg-outline'},
  accent: {color: 'accent', tintClass: 'bg-accent-tint', fillClass: 'bg-primary'},
  success: {color: 'success', tintClass: 'bg-success-tint', fillClass: 'bg-success-fill'},
  warning: {color: 'warning', tintClass: 'bg-warning-tint', fillClass: 'bg-warning-fill'},
  danger: {color: 'danger', tintClass: 'bg-danger-tint', fillClass: 'bg-danger-fill'},
};
