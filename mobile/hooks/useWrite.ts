import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { isRequestError, isTransient, type RequestError } from '@/api/errors';
import { showToast } from '@/components/ui/Toasts';
import { selectOnline } from '@/store/connection';
import { useAppStore } from '@/store/hooks';
import { selectUser } from '@/store/session';
import { useErrorText } from './useErrorText';

interface Outcomes<Result> {
  /** Also runs when the toast's Retry succeeds, so what follows a write belongs here. */
  onSuccess?: (result: Result) => unknown;
  /** Return true once the screen shows the error itself, and no toast appears. */
  onError?: (error: RequestError) => boolean | void;
}

/** Never rejects; tells whether the first attempt succeeded. */
type Write = <Result>(
  send: () => { unwrap(): Promise<Result> },
  outcomes?: Outcomes<Result>,
) => Promise<boolean>;

/** Runs a mutation. Offline it refuses and says why; a failure becomes a toast with Retry. */
export function useWrite(): Write {
  const store = useAppStore();
  const { t } = useTranslation();
  const errorText = useErrorText();

  return useCallback<Write>(
    (send, { onSuccess, onError } = {}) => {
      const author = selectUser(store.getState())?.id;
      const hasAuthorLeft = (): boolean => selectUser(store.getState())?.id !== author;

      function report(error: unknown): false {
        if (hasAuthorLeft() || (isRequestError(error) && onError?.(error))) return false;
        const retry = { label: t('common.retry'), onPress: () => void attempt() };
        showToast({
          message: errorText(error),
          tone: 'danger',
          action: isTransient(error) ? retry : undefined,
        });
        return false;
      }

      async function attempt(): Promise<boolean> {
        if (hasAuthorLeft()) return false;
        if (!selectOnline(store.getState())) {
          showToast({ message: t('errors.offlineWrite') });
          return false;
        }
        return send()
          .unwrap()
          .then((result) => {
            onSuccess?.(result);
            return true;
          }, report);
      }

      return attempt();
    },
    [errorText, store, t],
  );
}
