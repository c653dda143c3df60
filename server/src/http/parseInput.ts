import type { z } from 'zod';
import { ApiError } from './apiError.js';

/** Refuses invalid input with 422. `details.fields` maps each invalid field's path to its message. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const problems = result.error.issues.slice(0, 20).map(issue => [issue.path.join('.') || 'body', issue.message]);
  const message = problems.map(([field, problem]) => `${field}: ${problem}`).join(' ');
  throw new ApiError(422, 'invalid_input', message, { fields: Object.fromEntries(problems) });
}
