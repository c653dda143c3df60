import type {
  AccountingConnector,
  AccountingDelivery,
  DeliveryResult,
} from '../../src/adapters/accounting/accountingConnector.js';

interface FakeAccountingConnector extends AccountingConnector {
  /** Every attempt, whatever its result. */
  deliveries: AccountingDelivery[];
  setResult(url: string, result: DeliveryResult): void;
}

/** Sends nothing. It answers 200, or 503 for an address that ends in `/unavailable`. */
export function createFakeAccountingConnector(): FakeAccountingConnector {
  const deliveries: AccountingDelivery[] = [];
  const resultsByUrl = new Map<string, DeliveryResult>();
  return {
    deliveries,
    setResult(url, result) {
      resultsByUrl.set(url, result);
    },
    async deliverEvent(delivery) {
      deliveries.push(delivery);
      return resultsByUrl.get(delivery.url) ?? { status: delivery.url.endsWith('/unavailable') ? 503 : 200 };
    },
  };
}
