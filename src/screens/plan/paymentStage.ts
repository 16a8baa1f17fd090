import type {IconName} from '../../components';
import type {Payment} from '../../services/generatedApi';
import type {Tone} from '../../theme';

export type PaymentStage = 'prompt' | 'unanswered' | 'paid' | 'failed';

export const PAYMENT_STAGE_STYLES = {
  prompt: {icon: 'phone-portrait', tone: 'accent'},
  unanswered: {icon: 'time', tone: 'warning'},
  paid: {icon: 'checkmark-circle', tone: 'success'},
  failed: {icon: 'close-circle', tone: 'danger'},
} as const satisfies Record<PaymentStage, {icon: IconName; tone: Tone}>;

/** Splits the pending state by whether the server allows another payment yet. */
export function getPaymentStage({state, retryInSeconds}: Payment): PaymentStage {
  if (state !== 'pending') return state;
  return retryInSeconds > 0 ? 'prompt' : 'unanswered';
}
