import {
  ERRORS,
  FIELD_ERRORS,
  readFieldError,
  type ApiError,
  type ErrorCode,
  type FieldError,
} from '@debei/core/errors';

interface Details {
  message?: string;
  fields?: Record<string, FieldError>;
  retryAfterMs?: number;
  endedBy?: ApiError['endedBy'];
}

/** A service's "no". Routes and sockets pass it on to the client as it is. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: Details = {},
  ) {
    super(details.message ?? ERRORS[code][1]);
  }
}

export function invalidInput(fields: Record<string, FieldError>): Refusal {
  const reasons = Object.entries(fields).map(([field, error]) => {
    const { key, n } = readFieldError(error);
    return `${field}: ${FIELD_ERRORS[key].replace('{n}', String(n))}`;
  });
  return new Refusal('invalid_input', { message: reasons.join('; '), fields });
}
