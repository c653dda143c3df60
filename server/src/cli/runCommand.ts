import { SetupError } from '../config.js';

/** Runs an entry point, and exits with status 1 if it fails. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}
