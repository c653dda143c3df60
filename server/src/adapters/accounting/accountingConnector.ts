export interface AccountingDelivery {
  url: string;
  signingSecret: string;
  idempotencyKey: string;
  body: string;
}

export interface AccountingConnector {
  /** Rejects unless the partner acknowledged the delivery. */
  deliverEvent(delivery: AccountingDelivery): Promise<void>;
}
