import {useTranslation} from 'react-i18next';
import {Card, CustodyChain} from '../../../components';

export function IntroChain() {
  const {t} = useTranslation('auth');
  return (
    <Card className="mt-3 py-5">
      <CustodyChain
        nodes={[
          {
            party: 'seller',
            label: t('chain.seller'),
            caption: t('chain.photos'),
            state: 'confirmed',
          },
          {
            party: 'carrier',
            label: t('chain.carrier'),
            caption: t('chain.pin'),
            state: 'confirmed',
          },
          {party: 'buyer', label: t('chain.buyer'), caption: t('chain.pin'), state: 'confirmed'},
        ]}
      />
    </Card>
  );
}
