import type { Logger } from 'pino';
import type { AccountingConnector } from './adapters/accounting/accountingConnector.js';
import type { Clock } from './adapters/clock.js';
import type { Mailer } from './adapters/mail/mailer.js';
import type { PurchaseVerifier } from './adapters/purchases/purchaseVerifier.js';
import type { PushSender } from './adapters/push/pushSender.js';
import type { Config } from './config.js';
import type { Database } from './database/database.js';
import type { Business, Member } from './features/accounts/accounts.tables.js';

/** The external effects. Production passes real adapters; development and tests pass fakes. */
export interface Adapters {
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  accountingConnector: AccountingConnector;
  purchaseVerifier: PurchaseVerifier;
}

export interface ServerContext extends Adapters {
  config: Config;
  database: Database;
  logger: Logger;
}

/** The context of a request from an active member. `member` and `business` are read anew for every request. */
export interface MemberContext extends ServerContext {
  member: Member;
  business: Business;
  sessionId: string;
}
