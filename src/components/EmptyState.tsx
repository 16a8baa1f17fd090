import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Illustration, type IllustrationName} from '../assets/illustrations/Illustration';
import {Text} from './Text';
import {useWindowSize} from './useWindowSize';

type EmptyStateProps = {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
};

export function EmptyState({illustration, title, message, children}: EmptyStateProps) {
  const {isShort} = useWindowSize();
  return (
    <View className={`grow items-center justify-center ${isShort ? 'py-2' : 'px-4 pb-10 pt-4'}`}>
      <Illustration name={illustration} size={isShort ? 88 : 160} />
      <Text role="heading" variant="heading" className="mt-4 text-center">
        {title}
      </Text>
      <Text color="secondary" className="mt-2 max-w-[320px] text-center">
        {message}
      </Text>
      {children && <View className="mt-5 w-full max-w-[320px] gap-2">{children}</View>}
    </View>
  );
}
