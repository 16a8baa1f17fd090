import {useState} from 'react';
import {Screen} from '../../components';
import type {StackScreenProps} from '../../navigation/types';
import type {PaidPlan, Payment, PlanOverview} from '../../services/generatedApi';
import {usePlanOverview} from '../../services/plansApi';
import {QueryErrorState} from '../errors/QueryErrorState';
import {PlanSkeleton} from '../plan/components/PlanSkeleton';
import {getPaymentStage} from '../plan/paymentStage';
import {PaidView} from './components/PaidView';
import {PaymentForm} from './components/PaymentForm';
import {PaymentHeader} from './components/PaymentHeader';
import {PromptView} from './components/PromptView';
import {RetryView} from './components/RetryView';

/** A dismissed payment is shown again if it succeeds late, so that nobody pays twice. */
function isDismissed(payment: Payment, dismissedPayment: Payment | undefined): boolean {
  if (payment.id !== dismissedPayment?.id) return false;
  return payment.state !== 'paid' || dismissedPayment.state === 'paid';
}

function PaymentFlow({overview, plan}: {overview: PlanOverview; plan?: PaidPlan}) {
  const [payment] = overview.payments;
  const [dismissedPayment, setDismissedPayment] = useState(
    plan && !payment?.retryInSeconds ? payment : undefined,
  );

  if (payment && !isDismissed(payment, dismissedPayment)) {
    const stage = getPaymentStage(payment);
    if (stage === 'prompt') return <PromptView payment={payment} />;
    if (stage === 'paid') return <PaidView payment={payment} overview={overview} />;
    return (
      <RetryView
        payment={payment}
        supportContact={overview.supportContact}
        onRetry={() => setDismissedPayment(payment)}
      />
    );
  }

  const selectedPlan = plan ?? payment?.plan ?? overview.suggestedPlan;
  const offer = overview.offers.find(candidate => candidate.plan === selectedPlan);
  return offer ? <PaymentForm offer={offer} overview={overview} /> : null;
}

/** With the `plan` parameter it starts a payment, and without it shows the latest one. */
export function PaymentScreen({route}: StackScreenProps<'Payment'>) {
  const overviewQuery = usePlanOverview();
  if (overviewQuery.data) {
    return <PaymentFlow overview={overviewQuery.data} plan={route.params?.plan} />;
  }
  return (
    <Screen header={<PaymentHeader />}>
      {overviewQuery.error ? <QueryErrorState query={overviewQuery} /> : <PlanSkeleton />}
    </Screen>
  );
}
