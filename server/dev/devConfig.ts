import { userInfo } from 'node:os';
import { readConfig, type Config, type Environment } from '../src/config.js';

export const DEV_PASSWORD = 'tallycrate-dev';
export const DEV_OPERATOR_API_KEY = 'tallycrate-dev-operator-key-0000';

export function getDevDatabaseUrl({ DATABASE_URL, PGUSER }: Environment): string {
  return DATABASE_URL || `postgres://${encodeURIComponent(PGUSER ?? userInfo().username)}@localhost/tallycrate_dev`;
}

/** The configuration with a development default for every required variable. */
export function readDevConfig(environment: Environment): Config {
  const defaults = {
    DATABASE_URL: getDevDatabaseUrl(environment),
    HOST: '127.0.0.1',
    PUBLIC_BASE_URL: `http://localhost:${environment.PORT || 3000}`,
    OPERATOR_API_KEY: DEV_OPERATOR_API_KEY,
    LOG_LEVEL: 'warn',
    STARTING_CREDIT_CENTS: '1000000',
    SELLER_NAME: 'Tallycrate Supply, Inc.',
    SELLER_ADDRESS: '1 Example Street, Oakland, CA 94607',
    PAYMENT_INSTRUCTIONS: 'Pay by bank transfer to Example Bank, account 000123456.',
  };
  const setVariables = Object.entries(environment).filter(([, value]) => value);
  return readConfig({ ...defaults, ...Object.fromEntries(setVariables) });
}
