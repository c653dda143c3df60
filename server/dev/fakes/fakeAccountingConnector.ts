import type { AccountingConnector, AccountingDelivery } from '../../src/adapters/accounting/accountingConnector.js';

export interface FakeAccountingConnector extends AccountingConnector {
  deliveries: AccountingDelivery[];
}

export function createFakeAccountingConnector(): FakeAccountingConnector {
  const deliveries: AccountingDelivery[] = [];
  return {
    deliveries,
    async deliverEvent(delivery) {
      deliveries.push(delivery);
    },
  };
}
