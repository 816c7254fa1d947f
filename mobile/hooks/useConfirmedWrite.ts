import { useConfirm } from '@/components/ui/Confirm';
import type { Question } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/Toasts';
import { selectOnline } from '@/store/connection';
import { useAppStore } from '@/store/hooks';
import { useWrite } from './useWrite';

interface ConfirmedWrite extends Question {
  send: () => { unwrap(): Promise<unknown> };
  /** What a toast says afterwards, where the screen does not show it. */
  done?: string;
  onSuccess?: () => void;
}

/** Asks, writes, and says that it is done. */
export function useConfirmedWrite(): (write: ConfirmedWrite) => Promise<void> {
  const confirm = useConfirm();
  const write = useWrite();
  const store = useAppStore();
  return async ({ send, done, onSuccess, ...question }) => {
    // Offline there is nothing to ask: `write` refuses and says why.
    if (selectOnline(store.getState()) && !(await confirm(question))) return;
    await write(send, {
      onSuccess() {
        if (done) showToast({ message: done, tone: 'positive' });
        onSuccess?.();
      },
    });
  };
}
