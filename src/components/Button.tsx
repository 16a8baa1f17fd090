import {ActivityIndicator, Pressable} from 'react-native';
import {useColors} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const VARIANTS = {
  primary: {className: 'bg-primary', color: 'on-fill'},
  secondary: {className: 'border border-border bg-card', color: 'foreground'},
  danger: {className: 'bg-danger-fill', color: 'on-fill'},
  text: {className: '', color: 'accent'},
} as const;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** 44 high instead of 56, for use inside cards. The `text` variant is always compact. */
  isCompact?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isCompact = variant === 'text',
  className = '',
}: ButtonProps) {
  const colors = useColors();
  const {className: variantClass, color} = VARIANTS[variant];
  const heightClass = isCompact ? 'min-h-11 rounded-input' : 'min-h-14 rounded-button';
  const paddingClass = variant === 'text' ? 'min-w-11' : 'px-4 py-2';
  const stateClass = isDisabled ? 'opacity-50' : '';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 active:opacity-70 ${heightClass} ${paddingClass} ${variantClass} ${stateClass} ${className}`}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <Text
        variant={isCompact ? 'body' : 'control'}
        weight="bold"
        color={color}
        className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
