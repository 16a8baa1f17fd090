import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge, RowGroup, SectionLabel, Text} from '../../../components';
import type {Payment, PlanOverview} from '../../../services/generatedApi';
import {formatAmount} from '../../../utils/amount';
import {formatDateTime} from '../../../utils/dates';
import {getPaymentStage, PAYMENT_STAGE_STYLES} from '../paymentStage';

function PaymentRow({payment, supportContact}: {payment: Payment; supportContact: string}) {
  const {t} = useTranslation(['plan', 'common']);
  const stage = getPaymentStage(payment);
  const isWrongAmount = payment.failureReason === 'wrong_amount';
  const stateKey = isWrongAmount ? 'wrongAmount' : stage;
  return (
    <View className="gap-1 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text weight="semibold" className="shrink">
          {t(`common:planName.${payment.plan}`)} · {formatAmount(payment.amountTzs)}
        </Text>
        <Badge {...PAYMENT_STAGE_STYLES[stage]} label={t(`state.${stateKey}`)} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption">{formatDateTime(payment.createdAt)}</Text>
        <Text selectable variant="caption">
          {t('history.reference', {reference: payment.reference})}
        </Text>
      </View>
      {isWrongAmount && (
        <Text selectable variant="caption">
          {t('payment.failed.wrong_amount', {supportContact})}
        </Text>
      )}
    </View>
  );
}

export function PaymentHistory({overview}: {overview: PlanOverview}) {
  const {t} = useTranslation('plan');
  const {payments, supportContact} = overview;
  if (payments.length === 0) return null;
  return (
    <>
      <SectionLabel label={t('history.title')} className="mt-2 px-1" />
      <RowGroup>
        {payments.map(payment => (
          <PaymentRow key={payment.id} payment={payment} supportContact={supportContact} />
        ))}
      </RowGroup>
    </>
  );
}
