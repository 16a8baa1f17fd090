import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar, Badge, Text} from '../../../components';
import type {Seller} from '../../../services/generatedApi';

/** A longer name goes below the avatar, where its words fit on a narrow phone. */
const MAX_INLINE_NAME_LENGTH = 24;

export function SellerIdentity({seller}: {seller: Seller}) {
  const {t} = useTranslation('account');
  const isVerified = seller.verification === 'verified';
  const displayName = seller.displayName ?? '';
  const hasLongName = displayName.length > MAX_INLINE_NAME_LENGTH;
  return (
    <View className="gap-3">
      <View className={hasLongName ? 'gap-3' : 'flex-row gap-3'}>
        <Avatar isLarge name={displayName} />
        <View className={hasLongName ? undefined : 'flex-1 justify-center'}>
          <Text variant="bar">{displayName}</Text>
          <Text variant="caption">@{seller.handle}</Text>
          <Text variant="caption">{seller.city}</Text>
        </View>
      </View>
      {(seller.trusted || isVerified) && (
        <View className="flex-row flex-wrap gap-2">
          {seller.trusted && <Badge icon="ribbon" tone="success" label={t('trusted.badge')} />}
          {isVerified && <Badge icon="id-card" tone="accent" label={t('verification.badge')} />}
        </View>
      )}
    </View>
  );
}
