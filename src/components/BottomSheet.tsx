import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from './IconButton';
import {KeyboardInsetView} from './KeyboardInsetView';
import {Overlay} from './Overlay';
import {Text} from './Text';
import {useEntrance} from './useEntrance';
import {useSwipeDown} from './useSwipeDown';

type BottomSheetProps = {
  title: string;
  subtitle?: string;
  /** Defaults to true, for a sheet that is mounted only while open. */
  isVisible?: boolean;
  /** Called by the close button, the backdrop, a downward swipe and the hardware back button. */
  onClose: () => void;
  /** Stays below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  /** False when `children` scroll by themselves; the sheet then takes the full height. */
  isScrollable?: boolean;
  children?: ReactNode;
};

const ENTRANCE_DISTANCE = 120;
const TOP_MARGIN = 16;

function SheetContent({
  title,
  subtitle,
  onClose,
  footer,
  isScrollable = true,
  children,
}: BottomSheetProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const progress = useEntrance();
  const swipe = useSwipeDown(onClose);
  const entranceOffset = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [ENTRANCE_DISTANCE, 0],
  });
  const transform = [{translateY: entranceOffset}, {translateY: swipe.offset}];
  return (
    <KeyboardInsetView bottomInset={insets.bottom} className="flex-1">
      <Animated.View style={[StyleSheet.absoluteFill, {opacity: progress}]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          className="flex-1 bg-scrim/60"
        />
      </Animated.View>
      <Animated.View style={[styles.container, {marginTop: insets.top + TOP_MARGIN, transform}]}>
        <View
          className={`shrink rounded-t-sheet border-t border-border bg-background ${isScrollable ? '' : 'grow'}`}
          style={{paddingBottom: insets.bottom}}>
          <View {...swipe.panHandlers} className="px-4 pb-3 pt-2">
            <View className="mb-2 h-1 w-10 self-center rounded-full bg-outline" />
            <View className="flex-row items-center gap-3">
              <View className="flex-1">
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
              </View>
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </View>
          </View>
          {isScrollable ? (
            <ScrollView className="shrink grow-0" keyboardShouldPersistTaps="handled">
              <View className="gap-4 px-4 pb-4">{children}</View>
            </ScrollView>
          ) : (
            <View className="flex-1 gap-3 px-4">{children}</View>
          )}
          {footer && <View className="gap-2 px-4 pb-3 pt-2">{footer}</View>}
        </View>
      </Animated.View>
    </KeyboardInsetView>
  );
}

export function BottomSheet({isVisible = true, ...props}: BottomSheetProps) {
  if (!isVisible) return null;
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <SheetContent {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
});
