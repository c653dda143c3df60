import { runCatalogImport } from './runCatalogImport.js';
import { runCommand } from './runCommand.js';

runCommand(() => runCatalogImport(process.env));
