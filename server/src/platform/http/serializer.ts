import fastJson, { type Schema } from 'fast-json-stringify';
import * as z from 'zod';

/** Writes a reply with the fields that its schema names, and no others. */
export function serializerFor(schema: z.ZodType): (reply: unknown) => string {
  let write: ((reply: unknown) => string) | undefined;
  // This dialect says `nullable`, where the others would have each such value validated.
  const options = { target: 'openapi-3.0', io: 'input' } as const;
  return (reply) => (write ??= fastJson(z.toJSONSchema(schema, options) as Schema))(reply);
}
