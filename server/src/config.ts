import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** A fault in the set-up. Entry points print its message without a stack trace. */
export class SetupError extends Error {}

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

function hasTwoDecimals(currency: string): boolean {
  return new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits === 2;
}

export const currencyConfigSchema = z.object({
  CURRENCY: z
    .string()
    .regex(/^[A-Z]{3}$/, { abort: true })
    .refine(hasTwoDecimals, 'must be a currency with two decimals, because amounts are stored in cents')
    .default('USD'),
});

const configSchema = databaseConfigSchema.extend({
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_BASE_URL: z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/$/, '')),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  OPERATOR_API_KEY: z.string().min(32),
  RUN_WORKER: z.stringbool().default(true),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ...currencyConfigSchema.shape,
  STARTING_CREDIT_CENTS: z.coerce.number().int().min(0).default(0),
  SELLER_NAME: z.string(),
  SELLER_ADDRESS: z.string(),
  PAYMENT_INSTRUCTIONS: z.string(),
  // 040 is the GS1 range for use inside one company.
  GS1_COMPANY_PREFIX: z
    .string()
    .regex(/^\d{6,9}$/)
    .default('0400000'),
  TERMS_URL: z.url({ protocol: /^https?$/ }).optional(),
  PRIVACY_URL: z.url({ protocol: /^https?$/ }).optional(),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z.string().optional(),
});

export type Config = z.output<typeof configSchema>;

/** Validates environment variables. An empty variable counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  const setVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(setVariables, {
    error: issue => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map(issue => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new SetupError(`Invalid configuration (see server/.env.example):\n${problems.join('\n')}`);
  }
  return result.data;
}

export function readConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}
