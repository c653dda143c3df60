import { databaseConfigSchema, parseEnvironment } from '../config.js';
import { migrateDatabase } from '../database/migrateDatabase.js';
import { runCommand } from './runCommand.js';

runCommand(async () => {
  await migrateDatabase(parseEnvironment(databaseConfigSchema, process.env).DATABASE_URL);
  console.log('The database is up to date.');
});
