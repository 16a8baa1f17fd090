import {useEffect, useRef, useState, type ReactNode} from 'react';
import {Keyboard, Platform, View, type KeyboardEvent} from 'react-native';

const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

/** Returns the window coordinate of the keyboard's top edge, or undefined while it is hidden. */
function useKeyboardTop(): number | undefined {
  const [keyboardTop, setKeyboardTop] = useState<number>();

  useEffect(() => {
    function updateKeyboardTop(event: KeyboardEvent, top: number | undefined) {
      Keyboard.scheduleLayoutAnimation(event);
      setKeyboardTop(top);
    }
    if (Keyboard.isVisible()) setKeyboardTop(Keyboard.metrics()?.screenY);
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, event =>
        updateKeyboardTop(event, event.endCoordinates.screenY),
      ),
      Keyboard.addListener(HIDE_EVENT, event => updateKeyboardTop(event, undefined)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return keyboardTop;
}

type KeyboardInsetViewProps = {
  /** The bottom padding of `children`, which the keyboard may cover. */
  bottomInset: number;
  className: string;
  children: ReactNode;
};

/**
 * Pads its bottom by its overlap with the keyboard. `KeyboardAvoidingView` misses a keyboard that
 * is open when it mounts, because Android sends no event when focus moves between inputs.
 */
export function KeyboardInsetView({bottomInset, className, children}: KeyboardInsetViewProps) {
  const viewRef = useRef<View>(null);
  const [viewBottom, setViewBottom] = useState(0);
  const keyboardTop = useKeyboardTop();
  // iOS reports a top of 0 when "Prefer Cross-Fade Transitions" hides the keyboard.
  const paddingBottom = keyboardTop ? Math.max(0, viewBottom - bottomInset - keyboardTop) : 0;

  function measureBottom() {
    viewRef.current?.measureInWindow((_x, y, _width, height) => setViewBottom(y + height));
  }

  return (
    <View
      ref={viewRef}
      testID="keyboard-inset"
      onLayout={measureBottom}
      className={className}
      style={{paddingBottom}}>
      {children}
    </View>
  );
}
