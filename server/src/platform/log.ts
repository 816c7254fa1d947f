import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** Errors lose their extra fields, where drivers put the values of a failed query. */
export const createLog = (level = 'info', destination?: DestinationStream): Log =>
  pino(
    {
      level,
      serializers: {
        err: ({ name, code, message, stack }: NodeJS.ErrnoException) => ({
          name,
          code,
          message,
          stack,
        }),
      },
    },
    destination,
  );
