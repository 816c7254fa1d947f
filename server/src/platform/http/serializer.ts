import fastJson, { type Schema } from 'fast-json-stringify';
import * as z from 'zod';

/** Ids, days, instants and our own keywords hold nobody's text, and so nothing to escape. */
function spareEscaping({ jsonSchema: field }: { jsonSchema: z.core.JSONSchema.BaseSchema }): void {
  const isOurs = field.enum ?? ['uuid', 'date', 'date-time'].includes(field.format ?? '');
  if (field.type === 'string' && isOurs) field.format = 'unsafe';
}

/** Writes a reply with the fields that its schema names, and no others. */
export function serializerFor(schema: z.ZodType): (reply: unknown) => string {
  let write: ((reply: unknown) => string) | undefined;
  // This dialect says `nullable`, where the others would have each such value validated.
  const options = { target: 'openapi-3.0', io: 'input', override: spareEscaping } as const;
  const ajv = { formats: { unsafe: true } } as const;
  return (reply) => (write ??= fastJson(z.toJSONSchema(schema, options) as Schema, { ajv }))(reply);
}
