import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';

const VARIANTS = {
  title: {className: 'text-title tracking-[-0.6px]', weight: 'extrabold', color: 'foreground'},
  heading: {className: 'text-heading tracking-[-0.4px]', weight: 'extrabold', color: 'foreground'},
  bar: {className: 'text-bar', weight: 'bold', color: 'foreground'},
  control: {className: 'text-control', weight: 'bold', color: 'foreground'},
  body: {className: 'text-body', weight: 'medium', color: 'foreground'},
  caption: {className: 'text-caption', weight: 'medium', color: 'secondary'},
  small: {className: 'text-label', weight: 'medium', color: 'secondary'},
  label: {className: 'text-label uppercase tracking-[0.6px]', weight: 'bold', color: 'secondary'},
} as const;

const WEIGHT_CLASSES = {
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  secondary: 'text-secondary',
  background: 'text-background',
  accent: 'text-accent',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  'on-fill': 'text-on-fill',
  'on-hero': 'text-on-hero',
};

export type TextColor = keyof typeof COLOR_CLASSES;

export type TextProps = NativeTextProps & {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: TextColor;
};

/** Size, weight and colour come from props; `className` is for layout and alignment only. */
export function Text({variant = 'body', weight, color, className = '', ...props}: TextProps) {
  const defaults = VARIANTS[variant];
  const weightClass = WEIGHT_CLASSES[weight ?? defaults.weight];
  const colorClass = COLOR_CLASSES[color ?? defaults.color];
  return (
    <NativeText
      className={`${defaults.className} ${weightClass} ${colorClass} ${className}`}
      {...props}
    />
  );
}
