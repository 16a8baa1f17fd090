import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Text} from '../../../components';
import type {PaidPlan, PlanOverview} from '../../../services/generatedApi';
import {OfferCard} from './OfferCard';

export function OfferPicker({overview}: {overview: PlanOverview}) {
  const {t} = useTranslation('plan');
  const navigation = useNavigation();
  const [chosenPlan, setChosenPlan] = useState<PaidPlan>();
  const chosenOffer = overview.offers.find(
    ({plan, kind}) => plan === chosenPlan && kind !== 'after_expiry',
  );
  const selectedPlan = chosenOffer?.plan ?? overview.suggestedPlan;

  return (
    <>
      <View role="radiogroup" aria-label={t('offer.group')} className="gap-3">
        {overview.offers.map(offer => (
          <OfferCard
            key={offer.plan}
            offer={offer}
            overview={overview}
            isSelected={offer.plan === selectedPlan}
            onPress={() => setChosenPlan(offer.plan)}
          />
        ))}
      </View>
      <Button
        icon="phone-portrait-outline"
        label={t('pay')}
        className="mt-1"
        onPress={() => navigation.navigate('Payment', {plan: selectedPlan})}
      />
      <Text variant="small" className="text-center">
        {t('wallets')}
      </Text>
    </>
  );
}
