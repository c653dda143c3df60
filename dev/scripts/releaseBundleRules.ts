import path from 'node:path';

export const MAX_BYTECODE_BYTES = 7_500_000;

const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];

interface ReleaseBundle {
  projectRoot: string;
  /** The absolute path of every module in the bundle. */
  sourcePaths: string[];
  bytecodeBytes: number;
}

function isDevelopmentPath(relativePath: string): boolean {
  return DEVELOPMENT_DIRECTORIES.some(directory => relativePath.startsWith(directory + path.sep));
}

/** Returns one message for each broken rule. */
export function findBundleViolations({ projectRoot, sourcePaths, bytecodeBytes }: ReleaseBundle): string[] {
  const violations = sourcePaths
    .map(sourcePath => path.relative(projectRoot, sourcePath))
    .filter(isDevelopmentPath)
    .map(relativePath => `Development module in a release bundle: path=${relativePath}`);
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(`Bytecode is too large: bytecodeBytes=${bytecodeBytes} limit=${MAX_BYTECODE_BYTES}`);
  }
  return violations;
}
