import {Image, StyleSheet} from 'react-native';

interface LocalImageProps {
  uri: string;
  resizeMode: 'cover' | 'contain';
}

/** Fills its parent. Android decodes the file at the view's size, which keeps lists small. */
export function LocalImage({uri, resizeMode}: LocalImageProps) {
  return (
    <Image
      testID="photo-image"
      source={{uri}}
      resizeMode={resizeMode}
      resizeMethod="resize"
      style={StyleSheet.absoluteFill}
    />
  );
}
