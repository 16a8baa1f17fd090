import {useRef, type ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';

const ZOOM_FACTOR = 2.5;

/** Enlarges `children` around their centre, to be panned on both axes. */
export function ZoomedPhoto({children}: {children: ReactNode}) {
  const {width} = useWindowDimensions();
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useRef<ScrollView>(null);
  const size = width * ZOOM_FACTOR;

  return (
    <ScrollView
      ref={verticalRef}
      className="flex-1"
      onLayout={({nativeEvent: {layout}}) =>
        verticalRef.current?.scrollTo({y: (size - layout.height) / 2, animated: false})
      }>
      <ScrollView
        ref={horizontalRef}
        horizontal
        onLayout={() => horizontalRef.current?.scrollTo({x: (size - width) / 2, animated: false})}>
        <View style={{width: size, height: size}}>{children}</View>
      </ScrollView>
    </ScrollView>
  );
}
