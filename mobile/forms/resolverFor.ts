import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import type { ZodType } from 'zod';
import { showToast } from '@/components/ui/Toasts';
import { i18n } from '@/locales/i18n';
import type * as schemas from './schemas';

export const loadSchemas = (): Promise<typeof schemas> => import('./schemas');

/** A form's `resolver`, as in `resolverFor((schemas) => schemas.groupInput)`. */
export function resolverFor<Input extends FieldValues, Output>(
  pick: (all: typeof schemas) => ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return async (values, context, options) => {
    const all = await loadSchemas().catch(() => null);
    if (all) return all.zodResolver(pick(all))(values, context, options);
    // The browser lost its connection before it had fetched the schemas.
    showToast({ message: i18n.t('errors.codes.unreachable'), tone: 'danger' });
    return { values: {}, errors: { form: { type: 'unreachable' } } as FieldErrors<Input> };
  };
}
