import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { getDatabaseError } from '../database/database.js';
import { ApiError } from './apiError.js';

const UNSTORABLE_TEXT_SQLSTATES = ['22021', '22P05'];

function toApiError(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;

  // Express and its body parser put a 4xx `status` on the errors that a request causes.
  if (error instanceof Error && 'status' in error && typeof error.status === 'number' && error.status < 500) {
    return error.status === 413
      ? new ApiError(413, 'request_too_large', 'The request body is larger than 100 kB.')
      : new ApiError(422, 'invalid_input', 'The request is not valid JSON, or its URL is malformed.');
  }
  if (UNSTORABLE_TEXT_SQLSTATES.includes(getDatabaseError(error)?.code ?? '')) {
    return new ApiError(422, 'invalid_input', 'The text contains a character that cannot be stored.');
  }
  return undefined;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error, request, response, _next) => {
    const apiError = toApiError(error);
    if (!apiError) logger.error({ err: error, method: request.method, path: request.path }, 'Request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const { status, code, message, details } =
      apiError ?? new ApiError(500, 'internal_error', 'Something went wrong on our side. Please try again.');
    if (typeof details?.retryAfterSeconds === 'number') response.set('Retry-After', String(details.retryAfterSeconds));
    response.status(status).json({ code, message, details });
  };
}
