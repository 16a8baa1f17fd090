import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BarHeader, Button, IconBox, Screen, Text} from '../../components';
import type {StackScreenProps} from '../../navigation/types';
import {useParcel} from '../../services/parcelsApi';
import {QueryErrorState} from '../errors/QueryErrorState';
import {StickerCard} from './components/StickerCard';
import {useStickerShare} from './useStickerShare';

function StickerIntro({isNew}: {isNew: boolean}) {
  const {t} = useTranslation('sticker');
  return (
    <View className="mb-1 flex-row items-center gap-3">
      <IconBox
        icon={isNew ? 'checkmark' : 'pricetag'}
        tone={isNew ? 'success' : 'accent'}
        isRound
      />
      <View className="flex-1">
        <Text role="heading" variant="heading">
          {t(isNew ? 'registered' : 'heading')}
        </Text>
        <Text variant="caption">{t('instruction')}</Text>
      </View>
    </View>
  );
}

export function StickerScreen({navigation, route}: StackScreenProps<'Sticker'>) {
  const {t} = useTranslation('sticker');
  const {parcelId, isNew = false} = route.params;
  const {svgRef, isSharing, shareSticker} = useStickerShare();
  const query = useParcel(parcelId);
  const parcel = query.currentData;

  function openDetail() {
    navigation.replace('ParcelDetail', {parcelId});
  }

  function startPickup() {
    // The detail goes under the handover, so that leaving the handover returns to the parcel.
    openDetail();
    navigation.navigate('Handover', {parcelId, purpose: 'pickup'});
  }

  const shareButton = parcel && (
    <Button
      variant={isNew ? 'secondary' : 'primary'}
      icon="share-social-outline"
      label={t('share')}
      isLoading={isSharing}
      onPress={() => shareSticker(parcel.code)}
    />
  );

  function renderFooter() {
    if (!parcel || !isNew) return shareButton;
    return parcel.availableActions.includes('confirm_pickup') ? (
      <Button icon="bus" label={t('handToCarrier')} onPress={startPickup} />
    ) : (
      <Button label={t('viewParcel')} onPress={openDetail} />
    );
  }

  return (
    <Screen
      header={<BarHeader title={t('title')} onClose={navigation.goBack} />}
      footer={renderFooter()}>
      {!parcel && query.isError ? (
        <QueryErrorState query={query} />
      ) : (
        <>
          <StickerIntro isNew={isNew} />
          <StickerCard svgRef={svgRef} parcel={parcel} />
          {isNew && shareButton}
        </>
      )}
    </Screen>
  );
}
