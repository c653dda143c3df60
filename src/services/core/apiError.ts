import { AxiosError } from 'axios';
import { z } from 'zod';

const OFFLINE_MESSAGE = "We can't reach Tallycrate. Check your connection and try again.";
const TIMEOUT_MESSAGE = 'This is taking longer than usual. Please try again.';
const UNEXPECTED_MESSAGE = 'Something went wrong. Please try again.';

const errorBodySchema = z.object({ code: z.string(), message: z.string(), details: z.unknown().optional() });

interface ApiErrorFields {
  code: string;
  message: string;
  status?: number;
  details?: unknown;
}

/** A failed request. `message` is always written for the user; `status` is undefined when no response arrived. */
export class ApiError extends Error {
  readonly code: string;
  readonly status: number | undefined;
  readonly details: unknown;

  constructor({ code, message, status, details }: ApiErrorFields) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

export function createOfflineError(): ApiError {
  return new ApiError({ code: 'offline', message: OFFLINE_MESSAGE });
}

export function convertToApiError({ code, response }: AxiosError): ApiError {
  if (!response) {
    const isTimeout = code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT;
    return isTimeout ? new ApiError({ code: 'timeout', message: TIMEOUT_MESSAGE }) : createOfflineError();
  }
  const body = errorBodySchema.safeParse(response.data).data;
  return new ApiError({ code: 'unexpected_response', message: UNEXPECTED_MESSAGE, ...body, status: response.status });
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** True when the server declined the request (4xx), so it had no effect. After any other failure the outcome is unknown. */
export function isRefusal(error: unknown): error is ApiError & { status: number } {
  return error instanceof ApiError && error.status !== undefined && error.status >= 400 && error.status < 500;
}

/** Returns text for the user. The message of any other error class is written for programmers and stays hidden. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_MESSAGE;
}
