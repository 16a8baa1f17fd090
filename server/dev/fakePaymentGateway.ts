import type {PaymentGateway, PaymentStatus, PushRequest} from '../src/gateways/paymentGateway.ts';
import {addSeconds, type Clock} from '../src/lib/time.ts';

const ANSWER_DELAY_SECONDS = 5;

export const DECLINING_PAYER_PHONE = '+255700000001';
export const UNRESPONSIVE_PAYER_PHONE = '+255700000002';

export interface FakePaymentGateway extends PaymentGateway {
  /** Oldest first. */
  pushes: (PushRequest & {answeredAt: Date})[];
  /** A status stored here, by reference, replaces the simulated one. */
  statusOverrides: Map<string, PaymentStatus>;
}

/** Every payer confirms after 5 seconds of `clock`, except the two phones above. */
export function createFakePaymentGateway(clock: Clock): FakePaymentGateway {
  const pushes: FakePaymentGateway['pushes'] = [];
  const statusOverrides = new Map<string, PaymentStatus>();

  function simulateStatus(reference: string): PaymentStatus {
    const push = pushes.find(candidate => candidate.reference === reference);
    if (!push || push.answeredAt > clock.now() || push.payerPhone === UNRESPONSIVE_PAYER_PHONE) {
      return {state: 'pending'};
    }
    if (push.payerPhone === DECLINING_PAYER_PHONE) return {state: 'failed'};
    return {state: 'paid', amountTzs: push.amountTzs, providerRef: `FAKE-${reference}`};
  }

  return {
    pushes,
    statusOverrides,
    async startPush(request) {
      pushes.push({...request, answeredAt: addSeconds(clock.now(), ANSWER_DELAY_SECONDS)});
      return 'accepted';
    },
    async queryStatus(reference) {
      return statusOverrides.get(reference) ?? simulateStatus(reference);
    },
  };
}
