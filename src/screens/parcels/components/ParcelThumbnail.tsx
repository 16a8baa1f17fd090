import {View} from 'react-native';
import {Photo} from '../../photos/Photo';

export function ParcelThumbnail({photoKeys: [photoKey], className}: {photoKeys: string[]; className: string}) {
  return (
    <View aria-hidden className={`overflow-hidden rounded-input bg-muted ${className}`}>
      {photoKey && <Photo photoKey={photoKey} variant="thumbnail" className="h-full w-full" />}
    </View>
  );
}
