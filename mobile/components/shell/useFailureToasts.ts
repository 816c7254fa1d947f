import { addListener, isRejectedWithValue, type UnknownAction } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshEverything } from '@/api/base';
import type { RequestOptions } from '@/api/baseQuery';
import { isTransient } from '@/api/errors';
import { showToast } from '@/components/ui/Toasts';
import { useErrorText } from '@/hooks/useErrorText';
import { selectOnline } from '@/store/connection';
import { useAppStore } from '@/store/hooks';
import { signedOut } from '@/store/session';

function isLoudQueryFailure(action: UnknownAction): boolean {
  if (!isRejectedWithValue(action)) return false;
  const meta = action.meta as { arg?: { type?: string }; baseQueryMeta?: RequestOptions };
  return meta.arg?.type === 'query' && !meta.baseQueryMeta?.quiet && isTransient(action.payload);
}

/** Says when a query fails or the session ends. While offline, the banner has said it all. */
export function useFailureToasts(): void {
  const { dispatch, getState } = useAppStore();
  const { t } = useTranslation();
  const errorText = useErrorText();

  useEffect(
    () =>
      dispatch(
        addListener({
          predicate: (action) => isLoudQueryFailure(action) && selectOnline(getState()),
          effect: ({ payload }) =>
            showToast({
              message: errorText(payload),
              tone: 'danger',
              action: { label: t('common.retry'), onPress: () => dispatch(refreshEverything()) },
            }),
        }),
      ),
    [dispatch, errorText, getState, t],
  );

  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: signedOut,
          effect({ payload: reason }) {
            if (reason === 'expired') showToast({ message: t('errors.codes.unauthorized') });
            if (reason === 'deleted') showToast({ message: t('account.deletion.done') });
          },
        }),
      ),
    [dispatch, t],
  );
}
