import { existsSync, readFileSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import concurrently from 'concurrently';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';

const SERVER_SETTINGS_PATH = 'server/.env';
const POLL_INTERVAL_MS = 500;

function readServerPort(): string | undefined {
  if (!existsSync(SERVER_SETTINGS_PATH)) {
    return undefined;
  }
  return /^PORT=(\d+)/m.exec(readFileSync(SERVER_SETTINGS_PATH, 'utf8'))?.[1];
}

const apiPort = process.env.PORT ?? readServerPort() ?? '3000';
const previewPort = process.env.PREVIEW_PORT ?? '5173';
const metroPort = process.env.METRO_PORT ?? '8081';

async function waitForResponse(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => undefined))?.ok) {
    await delay(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function printAddresses(): Promise<void> {
  await waitForResponse(`http://127.0.0.1:${apiPort}/health`);
  await waitForResponse(`http://127.0.0.1:${previewPort}/`);
  console.log(
    [
      '',
      'Tallycrate is running. Press Ctrl-C to stop it.',
      '',
      `  Preview  http://127.0.0.1:${previewPort}`,
      `  API      http://127.0.0.1:${apiPort}`,
      `  Metro    http://127.0.0.1:${metroPort}  (npm run ios, npm run android)`,
      '',
      `Test logins, with the password ${TEST_PASSWORD}:`,
      '',
      ...TEST_LOGINS.map(({ email, description }) => `  ${email.padEnd(24)}${description}`),
      '',
    ].join('\n'),
  );
}

function main(): void {
  if (!existsSync('server/node_modules')) {
    console.error('server/node_modules is missing. Run: npm ci --prefix server');
    process.exit(1);
  }

  const { result } = concurrently(
    [
      { name: 'api', command: 'npm --silent --prefix server run dev', env: { PORT: apiPort } },
      { name: 'metro', command: `react-native start --host 127.0.0.1 --port ${metroPort} --no-interactive` },
      { name: 'preview', command: 'npm --silent run preview', env: { API_PORT: apiPort, PREVIEW_PORT: previewPort } },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['blue', 'magenta', 'green'], padPrefix: true },
  );
  result.catch(() => {
    process.exitCode = 1;
  });
  void printAddresses();
}

main();
