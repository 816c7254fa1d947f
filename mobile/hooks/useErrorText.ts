import { readFieldError } from '@debei/core/errors';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { isRequestError } from '@/api/errors';

/** Words any failure of a query or mutation in the user's language. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) =>
      // The server words this one, with the reason and whom to write to.
      (isRequestError(error) && error.code === 'account_suspended' && error.message) ||
      t(`errors.codes.${isRequestError(error) ? error.code : 'internal'}`),
    [t],
  );
}

/** Words a field's error, such as `too_long:80`, from a form's schema or from the server. */
export function useFieldErrorText(): (message: string | undefined) => string | undefined {
  const { t } = useTranslation();
  return useCallback(
    (message) => {
      if (message === undefined) return undefined;
      const { key, n } = readFieldError(message);
      return t(`errors.fields.${key}`, { n });
    },
    [t],
  );
}
