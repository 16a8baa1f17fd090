import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Button, SHADOWS, Skeleton, SkeletonGroup} from '../../../components';
import type {ParcelDetail} from '../../../services/generatedApi';
import {useStickerShare} from '../useStickerShare';
import {STICKER_SIZE, StickerArtwork} from './StickerArtwork';

/** The screen's gutters and the card's padding. */
const HORIZONTAL_SPACE = 2 * (16 + 10);

export function StickerCard({parcel, handle}: {parcel: ParcelDetail; handle: string}) {
  const {t} = useTranslation('sticker');
  const width = Math.min(useWindowDimensions().width - HORIZONTAL_SPACE, STICKER_SIZE.width);
  const {svgRef, isSharing, shareSticker} = useStickerShare(parcel.code);

  return (
    <View className="gap-4">
      <View
        accessible
        role="img"
        aria-label={t('imageLabel', {code: parcel.code, city: parcel.destinationCity})}
        className="self-center rounded-card bg-white p-2.5"
        style={SHADOWS.raised}>
        <StickerArtwork ref={svgRef} parcel={parcel} handle={handle} width={width} />
      </View>
      <Button
        variant="secondary"
        icon="share-social-outline"
        label={t('share')}
        isLoading={isSharing}
        onPress={() => void shareSticker()}
      />
    </View>
  );
}

export function StickerSkeleton() {
  return (
    <SkeletonGroup className="gap-4">
      <Skeleton className="aspect-[384/492] rounded-card" />
      <Skeleton className="h-14 rounded-button" />
    </SkeletonGroup>
  );
}
