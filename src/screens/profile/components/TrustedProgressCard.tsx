import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, IconBox, ProgressBar, Text} from '../../../components';
import {useSeller} from '../../../services/sellersApi';
import {formatNumber} from '../../../utils/amount';

export function TrustedProgressCard() {
  const {t} = useTranslation('account');
  const {data: seller} = useSeller();
  if (!seller) return null;

  const {trusted, deliveriesToTrusted: remaining} = seller;
  const {confirmedDeliveries: confirmed, damagedDeliveries: damaged} = seller;
  const required = confirmed + remaining;
  const progressText = trusted
    ? t('trusted.confirmed', {count: confirmed, deliveries: formatNumber(confirmed)})
    : t('trusted.progress', {confirmed, required});

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconBox icon="ribbon" tone={trusted ? 'success' : 'accent'} />
        <View className="flex-1">
          <Text weight="bold">
            {trusted ? t('trusted.earned') : t('trusted.remaining', {remaining})}
          </Text>
          <Text variant="caption">{progressText}</Text>
        </View>
      </View>
      {!trusted && <ProgressBar label={progressText} value={confirmed} max={required} />}
      {!trusted && damaged > 0 && <Text variant="caption">{t('trusted.damaged', {damaged})}</Text>}
    </Card>
  );
}
