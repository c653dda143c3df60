import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { parseEnv } from 'node:util';
import { build, preview, type PreviewServer } from 'vite';
import { dropDatabase, replaceDatabaseName } from '../../../server/dev/databases.js';
import { readDevConfig } from '../../../server/dev/devConfig.js';
import { API_PORT, API_URL, PREVIEW_PORT, PROJECT_DIRECTORY } from './settings.js';

const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
const POLL_INTERVAL_MS = 200;

function createDatabaseUrl(): string {
  const settingsPath = path.join(SERVER_DIRECTORY, '.env');
  const fileSettings = existsSync(settingsPath) ? parseEnv(readFileSync(settingsPath, 'utf8')) : {};
  const { DATABASE_URL } = readDevConfig({ ...fileSettings, ...process.env });
  return replaceDatabaseName(DATABASE_URL, `tallycrate_browser_${randomUUID().slice(0, 8)}`);
}

async function isApiHealthy(): Promise<boolean> {
  const response = await fetch(`${API_URL}/health`).catch(() => undefined);
  return response?.ok ?? false;
}

async function waitForApi(apiProcess: ChildProcess): Promise<void> {
  while (!(await isApiHealthy())) {
    if (apiProcess.exitCode !== null || apiProcess.signalCode !== null) {
      throw new Error(`The API exited during start: exitCode=${apiProcess.exitCode}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}

async function startPreview(): Promise<PreviewServer> {
  Object.assign(process.env, { API_PORT, PREVIEW_PORT });
  const config = { configFile: path.join(PROJECT_DIRECTORY, 'dev/preview/vite.config.mts'), logLevel: 'warn' } as const;
  await build(config);
  return preview(config);
}

/** Starts the API on a new database and serves a new build of the preview. Returns the function that removes them. */
export async function startServers({ isSeeded }: { isSeeded: boolean }): Promise<() => Promise<void>> {
  if (await isApiHealthy()) {
    throw new Error(`Port ${API_PORT} is in use. Set BROWSER_TEST_PORT to another value.`);
  }
  const databaseUrl = createDatabaseUrl();
  // Workers inherit this process's environment.
  process.env.BROWSER_TEST_DATABASE_URL = databaseUrl;

  const apiProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts', ...(isSeeded ? [] : ['--no-seed'])], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl, PORT: String(API_PORT), PUBLIC_BASE_URL: API_URL },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const apiExit = once(apiProcess, 'exit');
  const previewStart = startPreview();

  async function stopServers(): Promise<void> {
    await (await previewStart.catch(() => undefined))?.close();
    apiProcess.kill();
    await apiExit;
    await dropDatabase(databaseUrl);
  }

  try {
    await Promise.all([previewStart, waitForApi(apiProcess)]);
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}
