import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {Card, IconBox, Screen, Text} from '../../../components';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {Payment} from '../../../services/generatedApi';
import {useColors} from '../../../theme';
import {formatAmount} from '../../../utils/amount';
import {formatDuration} from '../../../utils/duration';
import {formatPhone, keepPhonesUnbroken} from '../../../utils/phone';
import {PaymentHeader} from './PaymentHeader';
import {StageHeading} from './StageHeading';

const STEPS = [
  {name: 'unlock', icon: 'chatbox-ellipses'},
  {name: 'approve', icon: 'keypad'},
  {name: 'wait', icon: 'checkmark-done'},
] as const;

export function PromptView({payment}: {payment: Payment}) {
  const {t} = useTranslation('plan');
  const colors = useColors();
  const isOnline = useIsOnline();
  const phone = keepPhonesUnbroken(formatPhone(payment.payerPhone));

  const footer = (
    <View className="min-h-14 flex-row items-center gap-3">
      <ActivityIndicator aria-hidden color={colors.accent} />
      <View className="flex-1">
        <Text weight="bold">{t('state.prompt')}</Text>
        <Text variant="caption">
          {isOnline
            ? t('payment.prompt.retryIn', {wait: formatDuration(payment.retryInSeconds)})
            : t('payment.prompt.offline')}
        </Text>
      </View>
    </View>
  );

  return (
    <Screen header={<PaymentHeader />} footer={footer}>
      <StageHeading
        stage="prompt"
        title={t('payment.prompt.title')}
        message={t('payment.prompt.message', {phone})}
      />
      <Card className="gap-4">
        {STEPS.map(({name, icon}) => (
          <View key={name} className="flex-row items-center gap-3">
            <IconBox icon={icon} />
            <Text className="flex-1">
              {t(`payment.prompt.${name}`, {amount: formatAmount(payment.amountTzs)})}
            </Text>
          </View>
        ))}
      </Card>
      <Text selectable variant="caption" className="text-center">
        {t('history.reference', {reference: payment.reference})}
      </Text>
    </Screen>
  );
}
