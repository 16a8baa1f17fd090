import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {BarHeader} from '../../../components';

export function PaymentHeader() {
  const {t} = useTranslation('plan');
  const navigation = useNavigation();
  return <BarHeader title={t('payment.title')} onClose={navigation.goBack} />;
}
