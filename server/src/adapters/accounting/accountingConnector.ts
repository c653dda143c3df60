export interface AccountingDelivery {
  url: string;
  /** A Standard Webhooks secret: `whsec_` and the key in Base64. */
  signingSecret: string;
  idempotencyKey: string;
  body: string;
}

export type DeliveryFailure = 'private_address' | 'timeout' | 'unreachable';

/** The partner's HTTP status, or the reason that there is none. */
export type DeliveryResult = { status: number } | { failure: DeliveryFailure };

export interface AccountingConnector {
  deliverEvent(delivery: AccountingDelivery): Promise<DeliveryResult>;
}
