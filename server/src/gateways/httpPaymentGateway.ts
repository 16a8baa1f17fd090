import {Type} from 'typebox';
import {Value} from 'typebox/value';
import type {PaymentGateway} from './paymentGateway.ts';

/** Two sequential provider requests must fit in the timeout of the app's request. */
const DEFAULT_TIMEOUT_MS = 6000;
/** These 4xx statuses do not prove that no push was started. */
const INCONCLUSIVE_STATUSES = [408, 409];

const StatusBody = Type.Union([
  Type.Object({state: Type.Literal('pending')}),
  Type.Object({state: Type.Literal('failed')}),
  Type.Object({
    state: Type.Literal('paid'),
    amountTzs: Type.Number(),
    providerRef: Type.String({pattern: '^[ -~]{1,100}$'}),
  }),
]);

export interface HttpPaymentGatewayOptions {
  baseUrl: string;
  token: string;
  callbackUrl: string;
  timeoutMs?: number;
}

/** A client of the contract in docs/payment-gateway.md. */
export function createHttpPaymentGateway({
  baseUrl,
  token,
  callbackUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: HttpPaymentGatewayOptions): PaymentGateway {
  async function sendRequest(method: 'GET' | 'POST', path: string, body?: object) {
    const response = await fetch(`${baseUrl}${path}`, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(body && {'content-type': 'application/json'}),
      },
      body: JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    return {ok: response.ok, status: response.status, text: await response.text()};
  }

  return {
    async startPush(request) {
      const {ok, status} = await sendRequest('POST', '/payments', {...request, callbackUrl});
      if (ok) return 'accepted';
      if (status >= 400 && status < 500 && !INCONCLUSIVE_STATUSES.includes(status)) {
        return 'rejected';
      }
      throw new Error(`The payment provider answered a push with HTTP ${status}.`);
    },

    async queryStatus(reference) {
      const {ok, status, text} = await sendRequest('GET', `/payments/${reference}`);
      // A push that timed out can still reach the provider after this query.
      if (status === 404) return {state: 'pending'};
      if (!ok) throw new Error(`The payment provider answered a status query with HTTP ${status}.`);
      return parseStatus(text);
    },
  };
}

/** Replaces the parser's message, which can quote the payer's phone from `text`. */
function parseStatus(text: string) {
  try {
    const body: unknown = JSON.parse(text);
    Value.Assert(StatusBody, body);
    return body;
  } catch {
    throw new Error("The payment provider's status body does not match the contract.");
  }
}
