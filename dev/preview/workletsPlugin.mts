import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import workletsPackage from 'react-native-worklets/package.json' with { type: 'json' };
import type { Rolldown } from 'vite';

const CACHE_DIRECTORY = path.join(import.meta.dirname, '../../.cache/worklets');
const SCRIPT_PATTERN = /\.(m?js|tsx?)$/;
const WORKLET_PATTERN = /['"]worklet['"]|react-native-(reanimated|gesture-handler|keyboard-controller)/;

async function transformWorklets(code: string, filename: string): Promise<string> {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return result?.code ?? code;
}

// Babel takes nine tenths of an uncached build, and every browser test run starts with a build.
async function transformWithCache(code: string, filename: string): Promise<string> {
  const hash = createHash('sha256').update([workletsPackage.version, filename, code].join('\0')).digest('hex');
  const cachePath = path.join(CACHE_DIRECTORY, hash);
  const cachedCode = await readFile(cachePath, 'utf8').catch(() => undefined);
  if (cachedCode !== undefined) {
    return cachedCode;
  }
  const transformedCode = await transformWorklets(code, filename);
  // The rename keeps a concurrent build from reading a partial file.
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, transformedCode);
  await rename(temporaryPath, cachePath);
  return transformedCode;
}

/** Runs Reanimated's Babel plugin, which records the values that each worklet captures. */
export function createWorkletsPlugin(): Rolldown.Plugin & { enforce: 'pre' } {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: { include: SCRIPT_PATTERN, exclude: /\/\.cache\/vite\// }, code: WORKLET_PATTERN },
      handler: async (code, filename) => ({ code: await transformWithCache(code, filename), map: null }),
    },
  };
}
