import { useConfirm } from '@/components/ui/Confirm';
import type { Question } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/Toasts';
import { selectOnline } from '@/store/connection';
import { useAppStore } from '@/store/hooks';
import { useWrite } from './useWrite';

interface ConfirmedWrite<Result> extends Question {
  send: () => { unwrap(): Promise<Result> };
  /** What a toast says afterwards, where the screen does not show it. */
  done?: string | ((result: Result) => string);
  onSuccess?: () => void;
}

/** Asks, writes, and says that it is done. */
export function useConfirmedWrite(): <Result>(write: ConfirmedWrite<Result>) => Promise<void> {
  const confirm = useConfirm();
  const write = useWrite();
  const store = useAppStore();
  return async ({ send, done, onSuccess, ...question }) => {
    // Offline there is nothing to ask: `write` refuses and says why.
    if (selectOnline(store.getState()) && !(await confirm(question))) return;
    await write(send, {
      onSuccess(result) {
        if (done)
          showToast({ message: typeof done === 'string' ? done : done(result), tone: 'positive' });
        onSuccess?.();
      },
    });
  };
}
