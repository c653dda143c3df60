import { createAccountingConnector } from './adapters/accounting/webhookConnector.js';
import { systemClock } from './adapters/clock.js';
import { createSmtpMailer } from './adapters/mail/smtpMailer.js';
import { createPurchaseVerifier } from './adapters/purchases/createPurchaseVerifier.js';
import { createPushSender } from './adapters/push/createPushSender.js';
import { runCommand } from './cli/runCommand.js';
import { readConfig } from './config.js';
import type { ServerContext } from './context.js';
import { createDatabase } from './database/database.js';
import { assertMigrated } from './database/migrateDatabase.js';
import { createApp } from './http/createApp.js';
import { createLogger } from './logger.js';
import { startServer } from './startServer.js';

runCommand(async () => {
  const config = readConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const context: ServerContext = {
    config,
    logger,
    database: createDatabase(config.DATABASE_URL, logger, config.DATABASE_POOL_SIZE),
    clock: systemClock,
    mailer: createSmtpMailer(process.env),
    pushSender: createPushSender(process.env),
    accountingConnector: createAccountingConnector(),
    purchaseVerifier: createPurchaseVerifier(process.env),
  };
  await assertMigrated(config.DATABASE_URL);
  await startServer(context, createApp(context));
});
