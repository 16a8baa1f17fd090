import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import {useSeller} from '../../../services/sellersApi';

/** Renders nothing on the highest plan. */
export function UpgradeLink() {
  const {t} = useTranslation('handover');
  const navigation = useNavigation();
  const {data: seller} = useSeller();
  if (seller?.plan === 'business') return null;
  return (
    <Button
      variant="text"
      label={t('upgrade')}
      className="-mb-2 shrink"
      onPress={() => navigation.navigate('Tabs', {screen: 'Plan'}, {pop: true})}
    />
  );
}
