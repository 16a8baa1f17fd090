import {useTranslation} from 'react-i18next';
import {KeyValueRow, RowGroup} from '../../../components';
import type {Payment} from '../../../services/generatedApi';
import {formatAmount} from '../../../utils/amount';
import {formatPhone} from '../../../utils/phone';

export function PaymentSummary({payment}: {payment: Payment}) {
  const {t} = useTranslation(['plan', 'common']);
  return (
    <RowGroup>
      <KeyValueRow label={t('payment.plan')} value={t(`common:planName.${payment.plan}`)} />
      <KeyValueRow label={t('payment.amount')} value={formatAmount(payment.amountTzs)} />
      <KeyValueRow label={t('payment.paidFrom')} value={formatPhone(payment.payerPhone)} />
      <KeyValueRow label={t('payment.reference')} value={payment.reference} />
    </RowGroup>
  );
}
