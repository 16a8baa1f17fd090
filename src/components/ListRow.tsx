import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import type {Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {IconBox} from './IconBox';
import {Text} from './Text';

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Colours the icon box; `danger` also colours the title. */
  tone?: Tone;
  /** Replaces the icon box. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
};

const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'accent',
  leading,
  trailing,
  onPress,
  isDisabled = false,
}: ListRowProps) {
  const enabledTitleColor = tone === 'danger' ? 'danger' : 'foreground';
  const content = (
    <>
      {leading ?? (icon && <IconBox icon={icon} tone={isDisabled ? 'neutral' : tone} />)}
      <View className="flex-1">
        <Text weight="semibold" color={isDisabled ? 'secondary' : enabledTitleColor}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {trailing ??
        (onPress && !isDisabled && <Icon name="chevron-forward" size={18} color="secondary" />)}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`${ROW_CLASS} active:bg-muted`}>
      {content}
    </Pressable>
  );
}
