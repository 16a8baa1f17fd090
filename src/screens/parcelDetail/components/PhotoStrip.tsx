import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Photo, PhotoViewer} from '../../photos';

/** Thumbnails that open the full-screen viewer. */
export function PhotoStrip({photoKeys, sizeClass}: {photoKeys: string[]; sizeClass: string}) {
  const {t} = useTranslation('detail');
  const [openIndex, setOpenIndex] = useState<number>();
  return (
    <View className="flex-row flex-wrap gap-2">
      {photoKeys.map((photoKey, index) => (
        <Pressable
          key={photoKey}
          role="button"
          aria-label={t('openPhoto', {position: index + 1, total: photoKeys.length})}
          onPress={() => setOpenIndex(index)}
          className="active:opacity-70">
          <Photo photoKey={photoKey} className={`rounded-input ${sizeClass}`} />
        </Pressable>
      ))}
      {openIndex !== undefined && (
        <PhotoViewer
          photoKeys={photoKeys}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </View>
  );
}
