import { randomUUID } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import { dropDatabase, ensureDatabase, replaceDatabaseName } from '../dev/databases.js';
import { readDevConfig } from '../dev/devConfig.js';
import '../loadEnvFile.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseName = `tallycrate_test_${randomUUID().slice(0, 8)}`;
  const templateDatabaseUrl = replaceDatabaseName(readDevConfig(process.env).DATABASE_URL, databaseName);
  await ensureDatabase(templateDatabaseUrl);
  await migrateDatabase(templateDatabaseUrl);
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
