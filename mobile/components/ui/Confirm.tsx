import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { ConfirmDialog, type Question } from './ConfirmDialog';

type Confirm = (question: Question) => Promise<boolean>;

interface Asked {
  question: Question;
  resolve: (confirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [asked, setAsked] = useState<Asked | null>(null);

  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setAsked({ question, resolve })),
    [],
  );

  // A question that goes away unanswered counts as declined.
  useEffect(() => () => asked?.resolve(false), [asked]);

  function answer(confirmed: boolean): void {
    asked?.resolve(confirmed);
    setAsked(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && <ConfirmDialog {...asked.question} onAnswer={answer} />}
    </ConfirmContext>
  );
}

/** Asks before something is destroyed: `if (await confirm({ ... })) remove()`. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs a ConfirmProvider above it');
  return confirm;
}
