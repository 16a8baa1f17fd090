import type {ReactNode, Ref} from 'react';
import {ScrollView, View, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {KeyboardInsetView} from './KeyboardInsetView';

type ScreenProps = {
  children: ReactNode;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content, above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when `children` scroll by themselves; they then get no padding. */
  isScrollable?: boolean;
  /** True in a tab, where the tab bar covers the bottom inset. */
  hasTabBar?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  scrollRef?: Ref<ScrollView>;
};

export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  hasTabBar = false,
  refreshControl,
  scrollRef,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const insetStyle = {
    paddingTop: insets.top,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardInsetView bottomInset={bottomInset} className="flex-1 bg-background">
      <View className="flex-1" style={insetStyle}>
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            className="flex-1"
            contentContainerClassName="grow"
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}>
            <View className="grow gap-3 px-4 pb-4 pt-1">{children}</View>
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && <View className="gap-2 border-t border-border px-4 py-3">{footer}</View>}
      </View>
    </KeyboardInsetView>
  );
}
