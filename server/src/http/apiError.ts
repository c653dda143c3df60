/** A refusal. The app branches on `code` and shows `message`, so write the message in the user's words. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }
}

export function createNotFoundError(subject: string): ApiError {
  return new ApiError(404, 'not_found', `We couldn't find that ${subject}.`);
}

/** A 422 that the app shows beside the form field named `field`. */
export function createFieldError(field: string, message: string): ApiError {
  return new ApiError(422, 'invalid_input', message, { fields: { [field]: message } });
}

/** Returns the first row, or refuses with 404. */
export function getRowOrNotFound<Row>(rows: Row[], subject: string): Row {
  const [row] = rows;
  if (row === undefined) throw createNotFoundError(subject);
  return row;
}

/** Refuses to add an item to a collection that already holds `maxCount` of them. */
export function assertBelowLimit(count: number, maxCount: number, pluralSubject: string): void {
  if (count >= maxCount) {
    throw new ApiError(409, 'limit_reached', `You can have at most ${maxCount} ${pluralSubject}. Remove one first.`);
  }
}
