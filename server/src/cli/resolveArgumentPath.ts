import { existsSync } from 'node:fs';
import path from 'node:path';
import { SetupError } from '../config.js';

/** Returns the command's only argument, an existing path. `usage` names the npm script and that argument. */
export function resolveArgumentPath(usage: string): string {
  const [argument, ...extraArguments] = process.argv.slice(2);
  if (argument === undefined || extraArguments.length > 0) {
    throw new SetupError(`Usage: npm --prefix server run ${usage}`);
  }
  // npm runs scripts in server/, and passes the directory where the command was typed as INIT_CWD.
  const resolvedPath = path.resolve(process.env.INIT_CWD ?? '.', argument);
  if (!existsSync(resolvedPath)) {
    throw new SetupError(`No such file or directory: ${resolvedPath}`);
  }
  return resolvedPath;
}
