import { runCatalogImport } from '../src/cli/runCatalogImport.js';
import { runCommand } from '../src/cli/runCommand.js';
import { getDevDatabaseUrl } from './devConfig.js';

runCommand(() => runCatalogImport({ ...process.env, DATABASE_URL: getDevDatabaseUrl(process.env) }));
