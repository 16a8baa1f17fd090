import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {FeatureList, Icon, Text} from '../../../components';
import {getFieldBorderClass} from '../../../components/fieldBorder';
import type {PlanOffer, PlanOverview} from '../../../services/generatedApi';
import {formatAmount} from '../../../utils/amount';
import {useOfferNote} from '../useOfferNote';

type OfferCardProps = {
  offer: PlanOffer;
  overview: PlanOverview;
  isSelected: boolean;
  onPress: () => void;
};

export function OfferCard({offer, overview, isSelected, onPress}: OfferCardProps) {
  const {t} = useTranslation(['plan', 'common']);
  const note = useOfferNote(offer, overview);
  const isOffered = offer.kind !== 'after_expiry';
  const radioIcon = isSelected ? 'radio-button-on' : 'radio-button-off';
  const titleColor = isOffered ? 'foreground' : 'secondary';
  const features = [
    t('offer.parcels', {parcels: offer.parcelsPerMonth}),
    t('offer.pins', {pins: offer.pinsPerHour}),
    ...(offer.hasReputationApi ? [t('offer.reputationApi')] : []),
  ];

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={!isOffered}
      onPress={() => onPress()}
      className={`rounded-card active:opacity-70 ${isOffered ? 'bg-card' : 'bg-muted'} ${getFieldBorderClass({isActive: isSelected})}`}>
      <View className="gap-2.5 p-3.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <View className="flex-row items-center gap-2">
            <Icon
              name={isOffered ? radioIcon : 'lock-closed-outline'}
              color={isSelected ? 'accent' : 'secondary'}
            />
            <Text variant="bar" color={titleColor}>
              {t(`common:planName.${offer.plan}`)}
            </Text>
          </View>
          <Text variant="bar" color={titleColor} className="shrink">
            {formatAmount(offer.priceTzs)}
            <Text variant="small">{t('offer.period', {days: offer.periodDays})}</Text>
          </Text>
        </View>
        {isOffered && <FeatureList features={features} />}
        {note.text ? (
          <Text
            variant="caption"
            color={note.isWarning ? 'warning' : 'secondary'}
            className={isOffered ? 'border-t border-border pt-2.5' : ''}>
            {note.text}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
