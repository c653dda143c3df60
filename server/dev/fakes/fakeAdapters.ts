import type { Clock } from '../../src/adapters/clock.js';
import type { Adapters } from '../../src/context.js';
import { createFakeAccountingConnector } from './fakeAccountingConnector.js';
import { createFakeMailer } from './fakeMailer.js';
import { createFakePurchaseVerifier } from './fakePurchaseVerifier.js';
import { createFakePushSender } from './fakePushSender.js';

interface FakeAdapters extends Adapters {
  mailer: ReturnType<typeof createFakeMailer>;
  pushSender: ReturnType<typeof createFakePushSender>;
  accountingConnector: ReturnType<typeof createFakeAccountingConnector>;
  purchaseVerifier: ReturnType<typeof createFakePurchaseVerifier>;
}

export function createFakeAdapters(clock: Clock): FakeAdapters {
  return {
    clock,
    mailer: createFakeMailer(),
    pushSender: createFakePushSender(),
    accountingConnector: createFakeAccountingConnector(),
    purchaseVerifier: createFakePurchaseVerifier(clock),
  };
}
