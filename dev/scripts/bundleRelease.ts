import { execFile } from 'node:child_process';
import { mkdir, readFile, rm, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { findBundleViolations } from './releaseBundleRules';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, '.cache/bundle');
const HERMES_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc', HERMES_DIRECTORY, 'hermesc');
const REACT_NATIVE_CLI = path.join(PROJECT_ROOT, 'node_modules/.bin/react-native');
// The two platforms bundle at once, and each additional worker repeats Babel's warm-up.
const WORKERS_PER_PLATFORM = Math.ceil(availableParallelism() / 2);

async function runCommand(command: string, args: string[]): Promise<void> {
  await promisify(execFile)(command, args, { cwd: PROJECT_ROOT, maxBuffer: 64 * 1024 * 1024 });
}

/** Uses the options of the Xcode and Gradle release builds, which leave minification to Hermes. */
async function buildBundle(platform: 'ios' | 'android'): Promise<string[]> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  await runCommand(REACT_NATIVE_CLI, [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--max-workers=${WORKERS_PER_PLATFORM}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  await runCommand(HERMES_COMPILER, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const { sources: sourcePaths }: { sources: string[] } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  const { size: bytecodeBytes } = await stat(bytecodePath);
  console.log(`${platform}: ${sourcePaths.length} modules, ${(bytecodeBytes / 1e6).toFixed(2)} MB of bytecode`);
  return findBundleViolations({ projectRoot: PROJECT_ROOT, sourcePaths, bytecodeBytes });
}

async function checkNativeModules(): Promise<void> {
  await runCommand(REACT_NATIVE_CLI, ['config']);
  await runCommand(REACT_NATIVE_CLI, ['codegen', `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`]);
  console.log('Autolinking and codegen succeeded');
}

async function bundleRelease(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const [iosViolations, androidViolations] = await Promise.all([
    buildBundle('ios'),
    buildBundle('android'),
    checkNativeModules(),
  ]);
  for (const violation of new Set([...iosViolations, ...androidViolations])) {
    console.error(violation);
    process.exitCode = 1;
  }
}

void bundleRelease();
