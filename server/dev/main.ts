import express from 'express';
import { systemClock } from '../src/adapters/clock.js';
import { runCommand } from '../src/cli/runCommand.js';
import { createDatabase } from '../src/database/database.js';
import { createApp } from '../src/http/createApp.js';
import { createLogger } from '../src/logger.js';
import { startServer } from '../src/startServer.js';
import { readDevConfig } from './devConfig.js';
import { createFakeAdapters } from './fakes/fakeAdapters.js';
import { prepareDevDatabase } from './prepareDevDatabase.js';
import { seedDemoData } from './seed/seedDemoData.js';

// Browser tests pass --no-seed and create their own data.
const shouldSeed = !process.argv.includes('--no-seed');

runCommand(async () => {
  const config = readDevConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const database = createDatabase(config.DATABASE_URL, logger, config.DATABASE_POOL_SIZE);
  const context = { config, logger, database, ...createFakeAdapters(systemClock) };
  await prepareDevDatabase(context, shouldSeed ? seedDemoData : undefined);

  const app = express();
  app.get('/dev/messages', (_request, response) => {
    response.json({ mail: context.mailer.sentMessages, pushes: context.pushSender.sentMessages });
  });
  app.use(createApp(context));
  console.log(`API: http://${config.HOST}:${config.PORT}`);
  await startServer(context, app);
});
