import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PanResponder, View} from 'react-native';
import {DarkModal} from './DarkModal';
import {OverlayButton} from './OverlayButton';
import {ZoomedPhoto} from './ZoomedPhoto';

const SWIPE_START_DISTANCE = 12;
const SWIPE_DISTANCE = 48;

interface PhotoPagerProps {
  /** One element for each photo. Only the visible one is mounted, and so downloaded. */
  pages: ReactNode[];
  initialIndex: number;
  onClose(): void;
}

export function PhotoPager({pages, initialIndex, onClose}: PhotoPagerProps) {
  const {t} = useTranslation('photos');
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  function movePage(step: number) {
    setIsZoomed(false);
    setIndex(current => Math.min(Math.max(current + step, 0), pages.length - 1));
  }

  const [swipe] = useState(() =>
    PanResponder.create({
      // A Modal claims every touch that its content leaves, so claim it at the start.
      onStartShouldSetPanResponder: () => true,
      onMoveShouldSetPanResponder: (_event, {dx}) => Math.abs(dx) > SWIPE_START_DISTANCE,
      onPanResponderRelease: (_event, {dx}) =>
        Math.abs(dx) > SWIPE_DISTANCE && movePage(-Math.sign(dx)),
    }),
  );

  return (
    <DarkModal
      title={t('position', {position: index + 1, total: pages.length})}
      onClose={onClose}
      trailing={
        <OverlayButton
          icon={isZoomed ? 'contract-outline' : 'expand-outline'}
          label={t(isZoomed ? 'viewer.zoomOut' : 'viewer.zoomIn')}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      }>
      {isZoomed ? (
        <ZoomedPhoto>{pages[index]}</ZoomedPhoto>
      ) : (
        <View className="flex-1" {...swipe.panHandlers}>
          {pages[index]}
        </View>
      )}
      <View className="min-h-[76px] flex-row items-center justify-between px-4">
        {pages.length > 1 && (
          <>
            <OverlayButton
              icon="chevron-back"
              label={t('viewer.previous')}
              isDisabled={index === 0}
              onPress={() => movePage(-1)}
            />
            <View aria-hidden className="flex-row gap-2">
              {pages.map((_page, pageIndex) => (
                <View
                  key={pageIndex}
                  className={`h-2 rounded-full ${pageIndex === index ? 'w-5 bg-on-fill' : 'w-2 bg-on-fill/40'}`}
                />
              ))}
            </View>
            <OverlayButton
              icon="chevron-forward"
              label={t('viewer.next')}
              isDisabled={index === pages.length - 1}
              onPress={() => movePage(1)}
            />
          </>
        )}
      </View>
    </DarkModal>
  );
}
