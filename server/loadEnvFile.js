import { existsSync } from 'node:fs';
import { loadEnvFile } from 'node:process';

// The development scripts preload this module with `--import`. Node's `--env-file-if-exists` does the same, but prints a
// notice when the file is absent. A variable that is already set keeps its value.
if (existsSync('.env')) loadEnvFile('.env');
