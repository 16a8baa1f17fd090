export interface PushRequest {
  reference: string;
  payerPhone: string;
  amountTzs: number;
}

export type PaymentStatus =
  {state: 'pending'} | {state: 'failed'} | {state: 'paid'; amountTzs: number; providerRef: string};

/** A mobile money provider. A method rejects when its result is unknown, as after a timeout. */
export interface PaymentGateway {
  /** Starts a USSD push. `rejected` means that the provider certainly started none. */
  startPush(request: PushRequest): Promise<'accepted' | 'rejected'>;
  queryStatus(reference: string): Promise<PaymentStatus>;
}
