import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, Notice} from '../../../components';
import {selectHasRegistrationDraft} from '../../../features/drafts/registrationDraftSlice';
import {useAppSelector} from '../../../hooks/useAppStore';
import type {PlanOverview} from '../../../services/generatedApi';
import {formatAmount} from '../../../utils/amount';
import {formatPhone, keepPhonesUnbroken} from '../../../utils/phone';
import {getPaymentStage, PAYMENT_STAGE_STYLES} from '../paymentStage';

export function PlanNotices({overview}: {overview: PlanOverview}) {
  const {t} = useTranslation(['plan', 'common']);
  const navigation = useNavigation();
  const hasDraft = useAppSelector(selectHasRegistrationDraft);
  const [payment] = overview.payments;
  const stage = payment && getPaymentStage(payment);

  return (
    <>
      {payment && (stage === 'prompt' || stage === 'unanswered') && (
        <Notice
          {...PAYMENT_STAGE_STYLES[stage]}
          title={t(`state.${stage}`)}
          message={t(`pendingCard.${stage}`, {
            amount: formatAmount(payment.amountTzs),
            phone: keepPhonesUnbroken(formatPhone(payment.payerPhone)),
            plan: t(`common:planName.${payment.plan}`),
          })}>
          <Button
            isCompact
            variant="secondary"
            label={t('pendingCard.action')}
            onPress={() => navigation.navigate('Payment')}
          />
        </Notice>
      )}
      {overview.isExpiring && (
        <Notice
          tone="warning"
          icon="hourglass"
          title={t('expiring.title', {
            count: overview.daysLeft ?? 0,
            plan: t(`common:planName.${overview.plan}`),
          })}
          message={t('expiring.message')}
        />
      )}
      {overview.deferredProDays > 0 && (
        <Notice message={t('deferred', {count: overview.deferredProDays})} />
      )}
      {hasDraft && overview.quota.remaining > 0 && (
        <Notice icon="document-text" message={t('draft.message')}>
          <Button
            isCompact
            variant="secondary"
            label={t('draft.action')}
            onPress={() => navigation.navigate('Register')}
          />
        </Notice>
      )}
    </>
  );
}
