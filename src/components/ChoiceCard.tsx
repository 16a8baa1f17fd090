import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {getFieldBorderClass} from './fieldBorder';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {useWindowSize} from './useWindowSize';

type ChoiceProps = {
  title: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
};

type ChoiceFrameProps = ChoiceProps & {className: string; children: ReactNode};

function ChoiceFrame({
  title,
  description,
  isSelected,
  onPress,
  isDisabled,
  className,
  children,
}: ChoiceFrameProps) {
  return (
    <Pressable
      role="radio"
      aria-label={description ? `${title}, ${description}` : title}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`rounded-button active:opacity-70 ${getFieldBorderClass({isActive: isSelected})} ${isSelected ? 'bg-accent-tint' : 'bg-card'} ${isDisabled ? 'opacity-50' : ''} ${className}`}>
      {children}
    </Pressable>
  );
}

/** Holds `ChoiceCard` children: tiles side by side, or rows in a narrow window. */
export function ChoiceGroup({label, children}: {label: string; children: ReactNode}) {
  const {isNarrow} = useWindowSize();
  return (
    <View role="radiogroup" aria-label={label} className={isNarrow ? 'gap-2' : 'flex-row gap-3'}>
      {children}
    </View>
  );
}

export function ChoiceCard({icon, ...choice}: ChoiceProps & {icon: IconName}) {
  const {isNarrow} = useWindowSize();
  if (isNarrow) return <RadioRow {...choice} />;
  return (
    <ChoiceFrame {...choice} className="flex-1">
      <View className="p-3">
        <View className="mb-1 flex-row justify-between">
          <Icon name={icon} size={22} color={choice.isSelected ? 'accent' : 'secondary'} />
          {choice.isSelected && <Icon name="checkmark-circle" color="accent" />}
        </View>
        <Text weight="bold">{choice.title}</Text>
        {choice.description ? <Text variant="caption">{choice.description}</Text> : null}
      </View>
    </ChoiceFrame>
  );
}

/** A full-width radio option. */
export function RadioRow({
  trailing,
  children,
  ...choice
}: ChoiceProps & {trailing?: ReactNode; children?: ReactNode}) {
  return (
    <ChoiceFrame {...choice} className="">
      <View className="gap-2 p-3.5">
        <View className="flex-row items-center gap-3">
          <Icon
            name={choice.isSelected ? 'radio-button-on' : 'radio-button-off'}
            size={22}
            color={choice.isSelected ? 'accent' : 'secondary'}
          />
          <View className="flex-1">
            <Text weight="bold">{choice.title}</Text>
            {choice.description ? <Text variant="caption">{choice.description}</Text> : null}
          </View>
          {trailing}
        </View>
        {children}
      </View>
    </ChoiceFrame>
  );
}
