import type { FieldValues, Resolver } from 'react-hook-form';
import type { ZodType } from 'zod';
import type * as schemas from './schemas';

export const loadSchemas = (): Promise<typeof schemas> => import('./schemas');

/** A form's `resolver`, as in `resolverFor((schemas) => schemas.groupInput)`. */
export function resolverFor<Input extends FieldValues, Output>(
  pick: (all: typeof schemas) => ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return async (values, context, options) => {
    const all = await loadSchemas();
    return all.zodResolver(pick(all))(values, context, options);
  };
}
