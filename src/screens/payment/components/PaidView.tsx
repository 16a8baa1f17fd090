import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Screen} from '../../../components';
import {useDevice} from '../../../context/DeviceProvider';
import {selectHasRegistrationDraft} from '../../../features/drafts/registrationDraftSlice';
import {useAppSelector} from '../../../hooks/useAppStore';
import type {Payment, PlanOverview} from '../../../services/generatedApi';
import {formatDate} from '../../../utils/dates';
import {keepUnbroken} from '../../../utils/lineBreaks';
import {PaymentHeader} from './PaymentHeader';
import {PaymentSummary} from './PaymentSummary';
import {StageHeading} from './StageHeading';

export function PaidView({payment, overview}: {payment: Payment; overview: PlanOverview}) {
  const {t} = useTranslation(['plan', 'common']);
  const navigation = useNavigation();
  const {triggerHaptic} = useDevice();
  const hasDraft = useAppSelector(selectHasRegistrationDraft);
  const isDeferred = payment.plan === 'pro' && overview.deferredProDays > 0;
  const canRegister = overview.quota.remaining > 0;
  const values = {
    plan: t(`common:planName.${payment.plan}`),
    date: payment.periodEnd ? keepUnbroken(formatDate(payment.periodEnd)) : '',
  };

  useEffect(() => {
    triggerHaptic('success');
  }, [triggerHaptic]);

  const footer = (
    <>
      {canRegister && (
        <Button
          icon={hasDraft ? 'document-text-outline' : 'add'}
          label={t(hasDraft ? 'draft.action' : 'payment.paid.register')}
          onPress={() => navigation.dispatch(StackActions.replace('Register'))}
        />
      )}
      <Button variant="secondary" label={t('common:done')} onPress={navigation.goBack} />
    </>
  );

  return (
    <Screen header={<PaymentHeader />} footer={footer}>
      <StageHeading
        stage="paid"
        title={t(isDeferred ? 'payment.paid.deferredTitle' : 'payment.paid.title', values)}
        message={t(isDeferred ? 'payment.paid.deferredMessage' : 'payment.paid.message', values)}
      />
      <PaymentSummary payment={payment} />
    </Screen>
  );
}
