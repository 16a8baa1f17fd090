import {useTranslation} from 'react-i18next';
import {Button, Notice, Screen} from '../../../components';
import type {Payment} from '../../../services/generatedApi';
import {PaymentHeader} from './PaymentHeader';
import {PaymentSummary} from './PaymentSummary';
import {StageHeading} from './StageHeading';

type RetryViewProps = {payment: Payment; supportContact: string; onRetry: () => void};

/** A payment that has failed, or that is still pending after its prompt timed out. */
export function RetryView({payment, supportContact, onRetry}: RetryViewProps) {
  const {t} = useTranslation(['plan', 'common']);
  const {failureReason} = payment;
  return (
    <Screen
      header={<PaymentHeader />}
      footer={
        <Button
          icon="refresh"
          variant={failureReason ? 'primary' : 'secondary'}
          label={failureReason ? t('common:retry') : t('payment.unanswered.action')}
          onPress={onRetry}
        />
      }>
      {failureReason ? (
        <StageHeading
          stage="failed"
          title={t('payment.failed.title')}
          message={t(`payment.failed.${failureReason}`, {supportContact})}
        />
      ) : (
        <>
          <StageHeading
            stage="unanswered"
            title={t('payment.unanswered.title')}
            message={t('payment.unanswered.message')}
          />
          <Notice tone="warning" message={t('payment.unanswered.warning')} />
        </>
      )}
      <PaymentSummary payment={payment} />
    </Screen>
  );
}
