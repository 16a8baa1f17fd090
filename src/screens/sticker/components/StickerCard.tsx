import type {Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type Svg from 'react-native-svg';
import {SHADOWS, Skeleton, SkeletonGroup} from '../../../components';
import type {ParcelDetail} from '../../../services/generatedApi';
import {useSeller} from '../../../services/sellersApi';
import {STICKER_SIZE, StickerArtwork} from './StickerArtwork';

/** The screen's gutters and the card's padding. */
const HORIZONTAL_SPACE = 2 * (16 + 10);

interface StickerCardProps {
  svgRef: Ref<Svg>;
  /** Undefined while it loads. */
  parcel: ParcelDetail | undefined;
}

export function StickerCard({svgRef, parcel}: StickerCardProps) {
  const {t} = useTranslation('sticker');
  const handle = useSeller().data?.handle;
  const width = Math.min(useWindowDimensions().width - HORIZONTAL_SPACE, STICKER_SIZE.width);

  if (!parcel || !handle) {
    return (
      <SkeletonGroup>
        <Skeleton className="aspect-[384/492] rounded-card" />
      </SkeletonGroup>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('imageLabel', {code: parcel.code, city: parcel.destinationCity})}
      className="mb-1 self-center rounded-card bg-white p-2.5"
      style={SHADOWS.raised}>
      <StickerArtwork ref={svgRef} parcel={parcel} handle={handle} width={width} />
    </View>
  );
}
