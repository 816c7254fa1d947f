import { ERRORS, readFieldError, type ApiError, type FieldError } from '@debei/core/errors';
import type { FastifyError, FastifyReply, FastifySchemaValidationError } from 'fastify';
import { isOutage } from '../db/pool';
import type { Log } from '../log';
import { invalidInput, Refusal } from '../refusal';

/** A foreign key, a unique key or a deadlock: someone else changed the same thing just now. */
const LOST_RACE = ['23503', '23505', '40P01'];

function fieldErrors(
  issues: FastifySchemaValidationError[],
  whole: string,
): Record<string, FieldError> {
  const fields: Record<string, FieldError> = {};
  for (const { instancePath, message = '' } of issues) {
    const { key, n } = readFieldError(message);
    fields[instancePath.split('/')[1] || whole] ??= n === undefined ? key : `${key}:${n}`;
  }
  return fields;
}

/** What to tell the client about anything thrown. Faults are logged under `where`. */
export function asRefusal(thrown: unknown, log: Log, where: string): Refusal {
  if (thrown instanceof Refusal) return thrown;
  const err = thrown as FastifyError;
  const { validation, validationContext = 'body', statusCode = 500 } = err;
  if (validation && validationContext === 'params') return new Refusal('not_found');
  if (validation) return invalidInput(fieldErrors(validation, validationContext));
  if (statusCode === 413) return new Refusal('body_too_large');
  if (statusCode < 500) return new Refusal('invalid_input', { message: err.message });
  if (LOST_RACE.includes(err.code)) return new Refusal('conflict');
  // The client left while its reply was being compressed.
  if (err.code === 'ERR_STREAM_PREMATURE_CLOSE') return new Refusal('unavailable');
  const outage = isOutage(err);
  log[outage ? 'warn' : 'error'](
    { err, where },
    outage ? 'The database is away' : 'Request failed',
  );
  return new Refusal(outage ? 'unavailable' : 'internal');
}

export function sendRefusal(
  reply: FastifyReply,
  { code, message, details }: Refusal,
): FastifyReply {
  if (details.retryAfterMs) reply.header('retry-after', Math.ceil(details.retryAfterMs / 1000));
  const body: ApiError = { code, message, fields: details.fields, endedBy: details.endedBy };
  return reply.code(ERRORS[code][0]).type('application/json').send(body);
}
