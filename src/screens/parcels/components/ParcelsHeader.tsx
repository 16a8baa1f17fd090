import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Avatar, IconButton, Text, TitleHeader} from '../../../components';
import type {Seller} from '../../../services/generatedApi';

function PlanSummary({seller: {plan, quota}}: {seller: Seller}) {
  const {t} = useTranslation(['parcels', 'common']);
  const {remaining, limit, resetDate} = quota;
  return (
    <>
      <Text variant="caption" weight="bold" color="accent">
        {t(`common:planName.${plan}`)}
      </Text>
      {' · '}
      <Text variant="caption" color={remaining === 0 ? 'warning' : 'secondary'}>
        {t(resetDate ? 'quotaMonthly' : 'quotaLifetime', {remaining, limit})}
      </Text>
    </>
  );
}

export function ParcelsHeader({seller}: {seller: Seller | undefined}) {
  const {t} = useTranslation('parcels');
  const navigation = useNavigation();
  const unreadCount = seller?.unreadNotificationCount ?? 0;
  return (
    <TitleHeader
      title={t('title')}
      subtitle={seller && <PlanSummary seller={seller} />}
      trailing={
        <>
          <IconButton
            icon="notifications-outline"
            label={
              unreadCount > 0 ? t('notificationsUnread', {count: unreadCount}) : t('notifications')
            }
            badgeCount={unreadCount}
            onPress={() => navigation.navigate('Tabs', {screen: 'Inbox'})}
          />
          <Pressable
            role="button"
            aria-label={t('account')}
            onPress={() => navigation.navigate('Account')}
            className="active:opacity-70">
            <Avatar name={seller?.displayName ?? ''} />
          </Pressable>
        </>
      }
    />
  );
}
