import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, IconBox, Screen, Text} from '../../../components';
import type {Seller} from '../../../services/generatedApi';
import {PublicLink} from './PublicLink';
import {SellerIdentity} from './SellerIdentity';

type ProfileSavedProps = {seller: Seller; title: string; onFinish: () => void};

export function ProfileSaved({seller, title, onFinish}: ProfileSavedProps) {
  const {t} = useTranslation('account');
  return (
    <Screen footer={<Button label={t('profile.goToParcels')} onPress={onFinish} />}>
      <View className="grow justify-center gap-6 py-4">
        <View className="items-center gap-2">
          <IconBox isRound icon="checkmark" tone="success" size={80} />
          <Text role="heading" variant="title" className="mt-2 text-center">
            {title}
          </Text>
          <Text color="secondary" className="text-center">
            {t('profile.savedMessage')}
          </Text>
        </View>
        <Card className="gap-4">
          <SellerIdentity seller={seller} />
          {seller.publicUrl ? <PublicLink url={seller.publicUrl} /> : null}
        </Card>
      </View>
    </Screen>
  );
}
